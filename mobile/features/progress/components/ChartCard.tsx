import { OVERALL, skillName, type SkillKey } from "@rivalry/core/game";
import { rangeStart } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useMemo, type ReactNode } from "react";

import { XpChart } from "@/components/game/chart/XpChart";
import { SkillIcon } from "@/components/game/SkillIcon";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { gap } from "@/constants/theme";
import type { LoadedHistory } from "@/data/history/useHistory";

import { coveredDates, summarise, traceOf, type Scale } from "../utils/traces";
import { FirstDay } from "./FirstDay";
import { Headline, PaceNote } from "./Headline";
import { Legend } from "./Legend";

const HEIGHT_PT = { line: 220, dot: 110 };
/** The card's padding and border, on both sides. */
const CARD_INSET_PT = 2 * (gap.md + 1);

type Props = {
  player: TrackedPlayer;
  skill: SkillKey;
  history: LoadedHistory;
  rivalName: string | undefined;
  rivalHistory: LoadedHistory | null;
  scale: Scale;
  scope: string;
  onShowAll: () => void;
};

export function ChartCard({
  player,
  skill,
  history,
  rivalName,
  rivalHistory,
  scale,
  scope,
  onShowAll,
}: Props): ReactNode {
  const width = usePageWidth() - CARD_INSET_PT;
  const traces = useMemo(() => {
    const mine = traceOf(history, skill, { name: player.name, tone: "gold" }, scale);
    return rivalName && rivalHistory
      ? ([mine, traceOf(rivalHistory, skill, { name: rivalName, tone: "rival" }, scale)] as const)
      : ([mine] as const);
  }, [history, skill, player.name, scale, rivalName, rivalHistory]);

  const [{ line, points }] = traces;
  const { gain, dots, previous } = line;
  const isIdle =
    dots.length === 0 &&
    previous !== null &&
    previous.confirmedAt >= rangeStart(history.range, history.now);
  const hasOlder = history.range !== "all" && previous !== null && player.snapshotCount > 1;
  return (
    <Card>
      <Row wrap>
        <SkillIcon skill={skill} size={20} />
        <Txt kind="figure" role="heading" aria-level={2} style={{ flexGrow: 1 }}>
          {skillName(skill)}
        </Txt>
        {gain && (
          <Txt kind="small" tone="quiet">
            {coveredDates(gain)}
          </Txt>
        )}
      </Row>
      {gain && <Headline skill={skill} gain={gain} />}
      {dots.length > 0 && (
        <XpChart
          traces={traces}
          width={width}
          height={traces.some((trace) => trace.line.gain) ? HEIGHT_PT.line : HEIGHT_PT.dot}
          showsLevels={skill !== OVERALL && scale === "total"}
          summary={summarise(skillName(skill), traces)}
        />
      )}
      {traces.length > 1 && <Legend traces={traces} />}
      {gain ? (
        <PaceNote skill={skill} points={points} gain={gain} />
      ) : (
        <FirstDay
          player={player}
          skill={skill}
          scope={scope}
          unchangedSince={isIdle ? previous.takenAt : null}
          onShowAll={hasOlder ? onShowAll : null}
        />
      )}
    </Card>
  );
}
