import type { SkillKey } from "@rivalry/core/game";
import { router } from "expo-router";

export function openPlayer({ id }: { id: string }): void {
  router.navigate(`/player/${id}`);
}

export function openProgress(id: string, skill: SkillKey): void {
  router.navigate({ pathname: "/player/[id]/progress", params: { id, skill } });
}
