import { levelProgress } from "@rivalry/core/game";
import type { ReactNode } from "react";

import { Bar } from "@/components/ui/Bar";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";
import { exact } from "@/locales/format";

/** The way to the next level, or to 200M from 99. */
export function LevelProgress({ xp }: { xp: number }): ReactNode {
  const { level, nextLevel, remainingXp, fraction } = levelProgress(xp);
  const amount = exact(remainingXp);
  const toCap = remainingXp === 0 ? t("game.atCap") : t("game.toCap", { amount });
  const toGo = nextLevel === null ? toCap : t("game.toLevel", { amount, level: nextLevel });
  return (
    <Column>
      <Row wrap style={{ justifyContent: "space-between" }}>
        <Txt kind="label">{t("game.level", { level })}</Txt>
        <Txt kind="small" tone="quiet">
          {toGo}
        </Txt>
      </Row>
      <Bar label={toGo} parts={[{ fraction, tone: "gold" }]} />
    </Column>
  );
}
