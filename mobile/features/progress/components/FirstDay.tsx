import { OVERALL, visibleSkill, type SkillKey } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";

import { LevelProgress } from "@/components/game/LevelProgress";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { TakeSnapshotButton } from "@/features/players";
import { t } from "@/locales";
import { day } from "@/locales/format";

type Props = {
  player: TrackedPlayer;
  skill: SkillKey;
  /** Given where syncs in the range have found the XP as it was before it. */
  unchangedSince: number | null;
  /** Given where older snapshots lie outside the range. */
  onShowAll: (() => void) | null;
};

/** What a chart with fewer than two snapshots offers in place of a line. */
export function FirstDay({ player, skill, unchangedSince, onShowAll }: Props): ReactNode {
  const stat = visibleSkill(player.stats, skill);
  const reason =
    unchangedSince === null
      ? t("sync.whenHiscoresMove")
      : t("chart.unchanged", { day: day(unchangedSince) });
  return (
    <Column space="ms">
      <Column space="xs">
        <Txt kind="strong" align="center">
          {t("chart.takeAnother")}
        </Txt>
        <Txt kind="small" tone="quiet" align="center">
          {player.stats && !stat ? t("chart.hidden") : reason}
        </Txt>
      </Column>
      <Row wrap>
        <TakeSnapshotButton player={player} />
        {onShowAll && <Button grow label={t("chart.showAll")} onPress={onShowAll} />}
      </Row>
      {stat && skill !== OVERALL && <LevelProgress xp={stat.xp} />}
    </Column>
  );
}
