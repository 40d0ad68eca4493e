import { OVERALL, visibleSkill, type SkillKey } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";

import { LevelProgress } from "@/components/game/LevelProgress";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { TakeSnapshotButton } from "@/features/players";
import { t } from "@/locales";

type Props = {
  player: TrackedPlayer;
  skill: SkillKey;
  scope: string;
  /** Given where older snapshots lie outside the range. */
  onShowAll: (() => void) | null;
};

/** What a chart with fewer than two snapshots offers in place of a line. */
export function FirstDay({ player, skill, scope, onShowAll }: Props): ReactNode {
  const stat = visibleSkill(player.stats, skill);
  return (
    <Column space="ms">
      <Column space="xs">
        <Txt kind="strong" align="center">
          {t("chart.takeAnother")}
        </Txt>
        <Txt kind="small" tone="quiet" align="center">
          {t(player.stats && !stat ? "chart.hidden" : "sync.whenHiscoresMove")}
        </Txt>
      </Column>
      <Row wrap>
        <TakeSnapshotButton playerId={player.id} scope={scope} />
        {onShowAll && <Button grow label={t("chart.showAll")} onPress={onShowAll} />}
      </Row>
      {stat && skill !== OVERALL && <LevelProgress xp={stat.xp} />}
    </Column>
  );
}
