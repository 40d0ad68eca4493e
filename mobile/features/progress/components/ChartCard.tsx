import type { Metric } from "@rivalry/core/game";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { gap } from "@/constants/theme";
import { StaleNote } from "@/features/sync";

import type { ChartView, OneOrTwo, Trace } from "../utils/traces";
import { FewSnapshots, LineNotes } from "./ChartNotes";
import { Headline } from "./Headline";
import { Plot } from "./Plot";
import { ViewPicker } from "./ViewPicker";

const HEIGHT_PT = { line: 220, dot: 80 };
/** The card's padding and border, on both sides. */
const CARD_INSET_PT = 2 * (gap.md + 1);

type Props = {
  traces: OneOrTwo<Trace>;
  metric: Metric;
  view: ChartView;
  onView: (view: ChartView) => void;
};

export function ChartCard({ traces, metric, view, onView }: Props): ReactNode {
  const width = usePageWidth() - CARD_INSET_PT;
  const height = HEIGHT_PT[traces.some(({ gain }) => gain) ? "line" : "dot"];
  return (
    <Card>
      <Headline traces={traces} kind={metric.kind} width={width} />
      <ViewPicker traces={traces} view={view} onChange={onView} />
      <Plot canDelete {...{ traces, metric, view, width, height }} />
      <StaleNote players={traces.map(({ player }) => player)} />
      <LineNotes traces={traces} metric={metric} />
      {traces[0].dots.length < 2 && <FewSnapshots trace={traces[0]} metric={metric} />}
    </Card>
  );
}
