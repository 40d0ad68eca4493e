import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/ui/RoundButton";
import { hapticTick } from "@/lib/haptics";
import { t } from "@/locales";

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
  /** Offers to delete the snapshot at a stop. There is none before `from`. */
  deletion?: { from: number; onDelete: (stop: number) => void };
  /** The plot, which is not drawn again as the cursor moves. */
  children: ReactNode;
};

/** Lets a finger, the arrows or a screen reader choose a moment of a plot, and reads it out. */
export function Inspector(props: Props): ReactNode {
  const { label, stops, left, momentAt, read, drawCursor, deletion, children } = props;
  // A moment and not an index, so that the choice outlasts a change of metric, range or history.
  const [chosen, setChosen] = useState<number>();
  const index = indexOf(stops, chosen);
  const stop = stops[index] ?? 0;
  const step = (by: number): void => setChosen((at) => stops[indexOf(stops, at) + by] ?? at);
  const point = (x: number): void => setChosen(stops[indexOf(stops, momentAt(x), 0)]);

  useEffect(() => {
    if (chosen !== undefined) hapticTick();
  }, [chosen]);

  const text = read(stop);
  const spoken = text.rows.flatMap(({ name, value, detail }) => [name, value, detail]);
  return (
    <View>
      <Readout {...text}>
        {deletion && (
          <RoundButton
            testID="delete-snapshot"
            icon={Trash}
            label={t("snapshot.delete")}
            disabled={stop < deletion.from}
            onPress={() => deletion.onDelete(stop)}
            style={styles.rare}
          />
        )}
        <RoundButton
          testID="chart-earlier"
          icon={ChevronLeft}
          label={t("chart.earlier")}
          disabled={index === 0}
          onPress={() => step(-1)}
        />
        <RoundButton
          testID="chart-later"
          icon={ChevronRight}
          label={t("chart.later")}
          disabled={index === stops.length - 1}
          onPress={() => step(1)}
        />
      </Readout>
      <Stepper
        label={label}
        valueText={[text.title, ...spoken].filter(Boolean).join(", ")}
        index={index}
        count={stops.length}
        onStep={step}
      >
        {children}
        {drawCursor(stop)}
        <Scrubber left={left} onPoint={point} />
      </Stepper>
    </View>
  );
}

/** The last stop up to a moment, and never a later one. */
function indexOf(stops: readonly number[], moment = Infinity, ifNone = stops.length - 1): number {
  const index = stops.findLastIndex((at) => at <= moment);
  return index === -1 ? ifNone : index;
}

const styles = StyleSheet.create({ rare: { opacity: 0.65 } });
