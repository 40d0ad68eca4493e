import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SectionTitle } from "@/components/ui/SectionTitle";
import { Txt } from "@/components/ui/Txt";
import { useGrowingLimit } from "@/components/ui/useGrowingLimit";
import { useWeek } from "@/data/history/useWeek";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

import { gainsNote, statRows } from "../utils/statRows";
import { CountLists } from "./CountLists";
import { SkillGrid } from "./SkillGrid";

/** A screenful. */
const TILES_PER_STEP = 12;

export function PlayerStats({ player }: { player: TrackedPlayer }): ReactNode {
  const { week, history, hasFailed } = useWeek(player);
  // Green is only for what is good for me.
  const gainTone = useTracker(({ settings }) => (settings.meId === player.id ? "lead" : "ink"));
  const skillCount = Object.keys(player.stats?.skills ?? {}).length;
  // What is below the fold waits until the first screenful has its gains.
  const limit = useGrowingLimit(
    TILES_PER_STEP,
    TILES_PER_STEP,
    history || hasFailed ? skillCount : 0,
  );
  const skills = statRows("skill", player, week);
  const note = gainsNote(skills, week);
  return (
    <>
      <View>
        <SectionTitle title={t("game.skills")} note={note} />
        {player.table === "ironman" && (
          <Txt kind="small" tone="quiet">
            {t("player.ironmanRanks")}
          </Txt>
        )}
      </View>
      <SkillGrid rows={skills} limit={limit} gainTone={gainTone} />
      {limit >= skillCount && <CountLists player={player} week={week} gainTone={gainTone} />}
    </>
  );
}
