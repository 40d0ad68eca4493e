import { metricName, type Metric } from "@rivalry/core/game";
import { rowOf } from "@rivalry/core/rivalry";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { DuelChart } from "@/features/progress";
import { t } from "@/locales";

import type { Contest } from "../utils/contest";
import { overtakeText } from "../utils/rowText";
import { SideBySide } from "./SideBySide";

type Props = { contest: Contest; metric: Metric; onRace: () => void; onClose: () => void };

export function RowSheet({ contest, metric, onRace, onClose }: Props): ReactNode {
  const { duel } = contest;
  const row = rowOf(duel.totals, metric);
  if (!row) return null;
  return (
    <Sheet title={metricName(row)} onClose={onClose}>
      <SideBySide contest={contest} row={row}>
        <Txt kind="label" align="center">
          {overtakeText(duel, row)}
        </Txt>
      </SideBySide>
      <DuelChart
        me={duel.me}
        rival={duel.rival}
        metric={metric}
        range={contest.range ?? undefined}
      />
      {row.kind === "skill" && (
        <Button
          testID="race-this-skill"
          kind="main"
          icon={Flag}
          label={t("rivalry.raceSkill")}
          onPress={onRace}
        />
      )}
    </Sheet>
  );
}
