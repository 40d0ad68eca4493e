import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Trace } from "@/components/game/chart/geometry";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { corner, palette } from "@/constants/theme";
import { t } from "@/locales";
import { day, signed } from "@/locales/format";

/** Whose line is which, with each one's gain. The two histories need not start together. */
export function Legend({ traces }: { traces: readonly Trace[] }): ReactNode {
  return (
    <Column space="xs">
      {traces.map(({ name, tone, line: { gain } }) => (
        <Row key={tone}>
          <View style={[styles.swatch, { backgroundColor: palette[tone] }]} />
          <Txt kind="small" tone={tone} tight>
            {name}
          </Txt>
          <Txt kind="small" tone="quiet" align="right" grow>
            {gain
              ? t("chart.gainSince", { amount: signed(gain.amount), day: day(gain.from) })
              : t("chart.notEnough")}
          </Txt>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ swatch: { width: 14, height: 4, borderRadius: corner.pill } });
