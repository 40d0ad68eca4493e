import type { ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";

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
  /** The readout in a sentence. */
  valueText: string;
  index: number;
  count: number;
  onStep: (by: number) => void;
  children: ReactNode;
};

/** Makes the chart one control, which a screen reader or the arrow keys step through point by point. */
export function Stepper({ label, valueText, index, count, onStep, children }: Props): ReactNode {
  const step = (name: string): void => onStep(STEPS[name] ?? 0);
  const keyboard = Platform.select({ web: { onKeyDown: ({ key }: { key: string }) => step(key) } });
  return (
    <View
      accessible
      testID="chart-scrubber"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...ADJUSTABLE}
      {...keyboard}
    >
      {children}
    </View>
  );
}
