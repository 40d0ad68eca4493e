import { useMemo, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { Gesture, GestureDetector, PointerType } from "react-native-gesture-handler";

const SLOP_PT = 8;
const STEPS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
// iOS gives its adjustable trait only for the older name of the role.
const ADJUSTABLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: "adjustable" },
  default: { role: "slider" },
});

type Props = {
  /** The chart in a sentence. */
  label: string;
  /** The chosen snapshot in a sentence. */
  valueText: string;
  index: number;
  count: number;
  /** Leaves the axis labels, and with them the screen's edge, to the back gesture. */
  left: number;
  /** Gets the distance from the chart's left side. */
  onPoint: (x: number) => void;
  onStep: (by: number) => void;
};

/** Lies over the plot and turns a finger, a mouse, arrow keys or a screen reader into a choice of point. */
export function Scrubber({
  label,
  valueText,
  index,
  count,
  left,
  onPoint,
  onStep,
}: Props): ReactNode {
  const gesture = useMemo(() => {
    const point = ({ x }: { x: number }): void => onPoint(left + x);
    // A browser reports a finger as hovering too, even one that is only scrolling.
    const hover = (event: { x: number; pointerType: PointerType }): void => {
      if (event.pointerType !== PointerType.TOUCH) point(event);
    };
    // A drag that starts up or down is the page's scroll.
    const drag = Gesture.Pan().activeOffsetX([-SLOP_PT, SLOP_PT]).failOffsetY([-SLOP_PT, SLOP_PT]);
    return Gesture.Simultaneous(
      drag.runOnJS(true).withTestId("chart-drag").onStart(point).onUpdate(point),
      Gesture.Tap().maxDistance(SLOP_PT).runOnJS(true).onEnd(point),
      Gesture.Hover().runOnJS(true).onBegin(hover).onUpdate(hover),
    );
  }, [left, onPoint]);

  const step = (name: string): void => onStep(STEPS[name] ?? 0);
  const keyboard = Platform.select({ web: { onKeyDown: ({ key }: { key: string }) => step(key) } });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        testID="chart-scrubber"
        {...ADJUSTABLE}
        tabIndex={0}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        style={[styles.cover, { left }]}
        {...keyboard}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ cover: { position: "absolute", top: 0, right: 0, bottom: 0 } });
