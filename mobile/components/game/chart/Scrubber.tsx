import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, PointerType } from "react-native-gesture-handler";

const SLOP_PT = 8;

type Props = {
  /** Where the plot starts. The axis labels, and with them the screen's edge, stay the back gesture's. */
  left: number;
  /** Gets the distance from the chart's left side. */
  onPoint: (x: number) => void;
};

/** Lies over the plot, and reports where a finger or a mouse is pointing. */
export function Scrubber({ left: plotLeft, onPoint }: Props): ReactNode {
  const left = plotLeft - SLOP_PT;
  const point = ({ x }: { x: number }): void => onPoint(left + x);
  // A browser reports a finger as hovering too, even one that is only scrolling.
  const hover = (event: { x: number; pointerType: PointerType }): void => {
    if (event.pointerType !== PointerType.TOUCH) point(event);
  };
  // A drag that starts up or down is the page's scroll.
  const drag = Gesture.Pan().activeOffsetX([-SLOP_PT, SLOP_PT]).failOffsetY([-SLOP_PT, SLOP_PT]);
  const gesture = Gesture.Simultaneous(
    drag.runOnJS(true).withTestId("chart-drag").onStart(point).onUpdate(point),
    Gesture.Tap().maxDistance(SLOP_PT).runOnJS(true).onEnd(point),
    Gesture.Hover().runOnJS(true).onBegin(hover).onUpdate(hover),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.cover, { left }]} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ cover: { position: "absolute", top: 0, right: 0, bottom: 0 } });
