import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { hapticTick } from "@/lib/haptics";

import { Readout, type ReadoutText } from "./Readout";
import { Scrubber } from "./Scrubber";
import { Stepper } from "./Stepper";

type Props = {
  /** The chart in a sentence, for a screen reader. */
  label: string;
  /** The moments that can be chosen, in order. */
  stops: readonly number[];
  /** Where the plot starts, and the moment under a point of it. */
  left: number;
  momentAt: (x: number) => number;
  read: (stop: number) => ReadoutText;
  drawCursor: (stop: number) => ReactNode;
  onDelete?: (stop: number) => void;
  /** The plot, which is not drawn again as the cursor moves. */
  children: ReactNode;
};

/** Lets a finger, the arrows or a screen reader choose a moment of a plot, and reads it out. */
export function Inspector(props: Props): ReactNode {
  const { label, stops, left, momentAt, read, drawCursor, onDelete, children } = props;
  // A moment and not an index, so that the choice outlasts a change of metric, range or history.
  const [chosen, setChosen] = useState<number>();
  const stopAt = (moment: number): number | undefined => stops.findLast((at) => at <= moment);
  const stop = stopAt(chosen ?? Infinity) ?? stops.at(-1) ?? 0;
  const index = stops.indexOf(stop);
  const step = (by: number): void => setChosen(stops[index + by] ?? stop);

  useEffect(() => {
    if (chosen !== undefined) hapticTick();
  }, [chosen]);

  const text = read(stop);
  const spoken = text.rows.flatMap(({ name, value, detail }) => [name, value, detail]);
  return (
    <View>
      <Readout
        {...text}
        canGoBack={index > 0}
        canGoOn={index < stops.length - 1}
        onStep={step}
        onDelete={onDelete && (() => onDelete(stop))}
      />
      <Stepper
        label={label}
        valueText={[text.title, ...spoken].filter(Boolean).join(", ")}
        index={index}
        count={stops.length}
        onStep={step}
      >
        {children}
        {drawCursor(stop)}
        <Scrubber left={left} onPoint={(x) => setChosen(stopAt(momentAt(x)) ?? stops[0])} />
      </Stepper>
    </View>
  );
}
