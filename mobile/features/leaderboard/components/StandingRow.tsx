import type { Measure, Standing } from "@rivalry/core/clan";
import { slugOf } from "@rivalry/core/game";
import type { Gain } from "@rivalry/core/history";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MedalMark } from "@/components/game/MedalMark";
import { surfaces } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { openPlayer } from "@/features/players";
import { t } from "@/locales";
import { exact } from "@/locales/format";
import { useStaleness } from "@/features/sync";

import { describeStanding, detailText, valueText } from "../utils/measureText";

type Props = {
  standing: Standing;
  measure: Measure;
  gain: Gain | undefined;
  isMe: boolean;
  height: number;
};

export function StandingRow({ standing, measure, gain, isMe, height }: Props): ReactNode {
  const { player, place, medal } = standing;
  const trouble = useStaleness()(player)?.text;
  const label = [describeStanding(standing, measure), isMe && t("board.you"), trouble]
    .filter(Boolean)
    .join(", ");
  return (
    <Touchable
      testID={`standing-${slugOf(player.nameKey)}`}
      label={label}
      onPress={() => openPlayer(player)}
      style={[styles.row, surfaces.ruled, { height }]}
    >
      {medal ? (
        <View style={styles.place}>
          <MedalMark medal={medal} size={26} />
        </View>
      ) : (
        <Txt kind="label" tone="quiet" align="center" tight style={styles.place}>
          {exact(place)}
        </Txt>
      )}
      <View style={styles.who}>
        <Txt kind="strong" tone={isMe ? "gold" : "ink"} tight>
          {player.name}
        </Txt>
        <Txt kind="small" tone={trouble ? "trail" : "quiet"} tight>
          {trouble ?? detailText(standing, measure, gain)}
        </Txt>
      </View>
      <Txt kind="strong" tone={place === null ? "quiet" : "ink"} tight>
        {valueText(standing, measure)}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: gap.sm },
  place: { minWidth: 32, alignItems: "center" },
  who: { flex: 1, minWidth: 0 },
});
