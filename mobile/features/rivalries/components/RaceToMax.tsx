import { progressToMax } from "@rivalry/core/game";
import { SIDES } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";

import { Bar } from "@/components/ui/Bar";
import { Column, Row, spokenAs } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { sideTone, type Duel } from "@/features/scores";
import { t } from "@/locales";
import { exact } from "@/locales/format";

export function RaceToMax({ duel }: { duel: Duel }): ReactNode {
  return (
    <Column testID="race-to-max" space="ms">
      <Txt kind="strong" role="heading" aria-level={2}>
        {t("rivalry.max.title")}
      </Txt>
      {SIDES.map((side) => {
        const { name, stats } = duel[side];
        if (!stats) return null;
        const progress = progressToMax(stats);
        const held = t("rivalry.max.held", {
          held: progress.maxedCount,
          total: progress.skillCount,
        });
        const left =
          progress.xpLeft === 0
            ? t("rivalry.max.done")
            : t(progress.isUpperBound ? "rivalry.max.upTo" : "rivalry.max.left", {
                amount: exact(progress.xpLeft),
              });
        return (
          <Column key={side} space="xs" {...spokenAs(`${name}: ${held}, ${left}`)}>
            <Row>
              <Txt kind="label" tone={sideTone(duel, side)} tight grow>
                {name}
              </Txt>
              <Txt kind="small" tight>
                {held}
              </Txt>
            </Row>
            <Bar parts={[{ fraction: progress.fraction, tone: sideTone(duel, side) }]} />
            <Txt kind="small" tone="quiet">
              {left}
            </Txt>
          </Column>
        );
      })}
    </Column>
  );
}
