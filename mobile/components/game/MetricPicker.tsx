import { metricName } from "@rivalry/core/game";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { surfaces } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { palette } from "@/constants/theme";
import { t } from "@/locales";

import { MetricIcon } from "./MetricIcon";
import { MetricSheet, type MetricChoices } from "./MetricSheet";

type Props = MetricChoices & {
  /** Shown in place of the metric's name. */
  text?: string;
  /** Drawn as a chosen pill, for a picker that stands beside other choices. */
  isActive?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A button that names a skill, boss or activity, and opens a sheet to choose another. */
export function MetricPicker({ text, isActive, style, ...choices }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { value } = choices;
  const shown = text ?? (value ? metricName(value) : t("metricPicker.title"));
  return (
    <>
      <Chip
        testID="metric-picker"
        label={t("metricPicker.button", { chosen: shown })}
        text={shown}
        before={value && <MetricIcon metric={value} />}
        after={<ChevronDown color={palette.quiet} size={16} />}
        onPress={() => setOpen(true)}
        style={[isActive && surfaces.chosen, style]}
      />
      {isOpen && <MetricSheet {...choices} onClose={() => setOpen(false)} />}
    </>
  );
}
