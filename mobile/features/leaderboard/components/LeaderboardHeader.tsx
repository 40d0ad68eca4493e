import { sumOfStandings } from "@rivalry/core/clan";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";

import { EmptyCard, ErrorCard } from "@/components/states/StateCard";
import { Card } from "@/components/ui/Card";
import { FigureStrip } from "@/components/ui/FigureStrip";
import { t } from "@/locales";
import { signed } from "@/locales/format";

import type { Board } from "../hooks/useLeaderboard";
import { Podium } from "./Podium";

/** The podium or, where there is none, the reason. A gains board also gives its total. */
export function LeaderboardHeader({
  board,
  isSyncing,
}: {
  board: Board;
  isSyncing: boolean;
}): ReactNode {
  const { standings, measure, hasFailed, retry } = board;
  if (hasFailed) return <ErrorCard title={t("chart.unreadable")} onRetry={retry} />;

  const counted = standings.filter(({ value }) => value !== null).length;
  const hasPodium = Boolean(standings[0]?.medal);
  if (measure.kind !== "gain")
    return (hasPodium || isSyncing) && <Podium standings={standings} measure={measure} />;
  if (counted === 0)
    return (
      <EmptyCard
        icon={Trophy}
        title={t("board.noGainsTitle")}
        message={t("board.noGainsMessage")}
      />
    );

  return (
    <>
      {hasPodium && <Podium standings={standings} measure={measure} />}
      <Card>
        <FigureStrip
          kind="strong"
          figures={[
            {
              testID: "gains-total",
              label: t("board.gainedTogether"),
              value: signed(sumOfStandings(standings)),
              tone: "lead",
            },
            {
              label: t("board.withHistory"),
              value: t("board.countOf", { counted, total: standings.length }),
            },
          ]}
        />
      </Card>
    </>
  );
}
