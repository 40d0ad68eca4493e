import type { ReactNode } from "react";

import { amountText } from "@/components/game/labels";
import { Row, spokenAs } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { t } from "@/locales";

import type { Contest } from "../utils/contest";
import { describeGap, marked } from "../utils/rowText";
import { Gap } from "./Gap";
import { ScoreChart } from "./ScoreChart";
import { SideBySide } from "./SideBySide";

type Props = { contest: Contest; onClose: () => void };

export function ScoreSheet({ contest, onClose }: Props): ReactNode {
  const { duel } = contest;
  const { overall } = duel.totals;
  return (
    <Sheet title={t("rivalry.history.title")} onClose={onClose}>
      <SideBySide contest={contest} row={overall}>
        <Row
          testID="total-xp-gap"
          {...spokenAs(`${t("game.totalXp")}: ${describeGap(duel, overall, "totals")}`)}
        >
          <Gap duel={duel} gap={overall.gap} kind="figure">
            {marked(overall, amountText("skill", Math.abs(overall.gap)))}
          </Gap>
        </Row>
      </SideBySide>
      <ScoreChart duel={duel} firstRange={contest.range ?? "30d"} />
    </Sheet>
  );
}
