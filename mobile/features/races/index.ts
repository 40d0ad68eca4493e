import type { Rivalry } from "@rivalry/core/rivalry";

export function RaceList(_props: { rivalry?: Rivalry }): null {
  return null;
}
