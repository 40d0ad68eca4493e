import { progressToMax, type MaxProgress } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";

import { Bar } from "@/components/ui/Bar";
import { Column, Row, spokenAs } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { SIDES, SIDE_TONES, type Duel } from "../utils/rivalryText";

export function xpLeftText(
  { xpLeft, isUpperBound }: MaxProgress,
  show: (value: number) => string,
): string {
  return isUpperBound ? t("rivalry.max.upTo", { amount: show(xpLeft) }) : show(xpLeft);
}

export function RaceToMax({ duel }: { duel: Duel }): ReactNode {
  return (
    <Column space="ms">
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
            : t("rivalry.max.left", { amount: xpLeftText(progress, exact) });
        return (
          <Column key={side} space="xs" {...spokenAs(`${name}: ${held}, ${left}`)}>
            <Row>
              <Txt kind="label" tone={SIDE_TONES[side]} tight grow>
                {name}
              </Txt>
              <Txt kind="small" tight>
                {held}
              </Txt>
            </Row>
            <Bar parts={[{ fraction: progress.fraction, tone: SIDE_TONES[side] }]} />
            <Txt kind="small" tone="quiet">
              {left}
            </Txt>
          </Column>
        );
      })}
    </Column>
  );
}
