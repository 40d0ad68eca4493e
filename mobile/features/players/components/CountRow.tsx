import { slugOf } from "@rivalry/core/game";
import type { Gain } from "@rivalry/core/history";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { rankText } from "@/components/game/labels";
import { surfaces } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, type Tone } from "@/constants/theme";
import { t } from "@/locales";
import { day, exact, signed, spoken } from "@/locales/format";

import { withGainSpoken, type StatRow } from "../utils/statRows";

/** A boss or an activity. */
export type Count = StatRow & { monthGain: Gain | null };

export function CountRow({ row, gainTone }: { row: Count; gainTone: Tone }): ReactNode {
  const { metric, value, rank, gain, monthGain } = row;
  const earlier = !gain && monthGain?.amount ? monthGain : undefined;
  const tone = value ? "ink" : "quiet";
  const figures = { name: metric.key, value: spoken(value), rank: spoken(rank) };
  const label = t(metric.kind === "boss" ? "player.bossSpoken" : "player.activitySpoken", figures);
  return (
    <Touchable
      testID={`${metric.kind}-${slugOf(metric.key)}`}
      label={withGainSpoken(label, gain ?? earlier)}
      onPress={row.open}
      style={[styles.row, surfaces.ruled]}
    >
      <Txt kind="note" tone={tone} grow>
        {metric.key}
        {gain && <Txt kind="label" tone={gainTone}>{`  ${signed(gain.amount)}`}</Txt>}
        {earlier && (
          <Txt
            kind="tiny"
            tone="quiet"
          >{`\n${t("player.gainSince", { amount: signed(earlier.amount), day: day(earlier.from) })}`}</Txt>
        )}
      </Txt>
      {value ? (
        <Txt kind="tiny" tone="quiet" tight>
          {rankText(rank)}
        </Txt>
      ) : null}
      <Txt kind="label" tone={tone} align="right" tight style={styles.count}>
        {exact(value)}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: gap.sm, paddingVertical: gap.xs },
  count: { minWidth: 48 },
});
