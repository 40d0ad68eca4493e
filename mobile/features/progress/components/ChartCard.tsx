import { OVERALL, skillName, type SkillKey } from "@rivalry/core/game";
import { pointAt, type History, type TimeWindow } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useMemo, type ReactNode } from "react";

import { XpChart } from "@/components/game/chart/XpChart";
import { SkillIcon } from "@/components/game/SkillIcon";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { gap } from "@/constants/theme";

import { coveredDates, summarise, traceOf, type Scale } from "../utils/traces";
import { FirstDay } from "./FirstDay";
import { Headline, ForecastNote } from "./Headline";
import { Legend } from "./Legend";

const HEIGHT_PT = { line: 220, dot: 110 };
/** The card's padding and border, on both sides. */
const CARD_INSET_PT = 2 * (gap.md + 1);

type Props = {
  player: TrackedPlayer;
  skill: SkillKey;
  history: History;
  rivalName: string | undefined;
  rivalHistory: History | null;
  scale: Scale;
  window: TimeWindow;
  onShowAll: () => void;
};

export function ChartCard({
  player,
  skill,
  history,
  rivalName,
  rivalHistory,
  scale,
  window,
  onShowAll,
}: Props): ReactNode {
  const width = usePageWidth() - CARD_INSET_PT;
  const traces = useMemo(() => {
    const mine = traceOf(history, window, skill, { name: player.name, tone: "gold" }, scale);
    return rivalName && rivalHistory
      ? ([
          mine,
          traceOf(rivalHistory, window, skill, { name: rivalName, tone: "rival" }, scale),
        ] as const)
      : ([mine] as const);
  }, [history, window, skill, player.name, scale, rivalName, rivalHistory]);

  const [{ line, points }] = traces;
  const { gain, dots } = line;
  const series = history.series({ kind: "skill", key: skill });
  const previous = pointAt(series, window.from - 1);
  const isIdle = dots.length === 0 && previous !== null && gain !== null;
  const hasOlder = previous !== null && player.snapshotCount > 1;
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
      {points.length > 0 && (
        <XpChart
          traces={traces}
          width={width}
          height={traces.some((trace) => trace.line.gain) ? HEIGHT_PT.line : HEIGHT_PT.dot}
          showsLevels={skill !== OVERALL && scale === "total"}
          summary={summarise(skillName(skill), traces)}
        />
      )}
      {traces.length > 1 && <Legend traces={traces} />}
      {gain && <ForecastNote skill={skill} points={series} gain={gain} />}
      {dots.length < 2 && (
        <FirstDay
          player={player}
          skill={skill}
          unchangedSince={isIdle ? previous.takenAt : null}
          onShowAll={hasOlder ? onShowAll : null}
        />
      )}
    </Card>
  );
}
