import { router } from "expo-router";

export function openPlayer({ id }: { id: string }): void {
  router.navigate(`/player/${id}`);
}
