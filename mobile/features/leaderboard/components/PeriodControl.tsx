import { GAIN_RANGES, type Period } from "@rivalry/core/leaderboard";
import { useState, type ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { PeriodButton } from "@/components/game/PeriodPicker";
import { surfaces } from "@/components/ui/Card";
import { t } from "@/locales";

import { DatesSheet } from "./DatesSheet";

const PERIODS = ["total", ...GAIN_RANGES, "dates"] as const;

type Props = {
  period: Period;
  text: string | undefined;
  onChange: (period: Period) => void;
  style: ViewStyle;
};

export function PeriodControl({ period, text, onChange, style }: Props): ReactNode {
  const [isPickingDates, setPickingDates] = useState(false);
  return (
    <>
      <PeriodButton
        periods={PERIODS}
        value={typeof period === "object" ? "dates" : period}
        names={{ total: t("leaderboard.now") }}
        text={text}
        onChange={(next) => (next === "dates" ? setPickingDates(true) : onChange(next))}
        style={[style, period !== "total" && surfaces.chosen]}
      />
      {isPickingDates && (
        <DatesSheet
          chosen={typeof period === "object" ? period : null}
          onChoose={onChange}
          onClose={() => setPickingDates(false)}
        />
      )}
    </>
  );
}
