import type { Measure, Standing } from "@rivalry/core/clan";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MEDAL_TONES, MedalMark } from "@/components/game/MedalMark";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useFixedRows";
import { corner, gap, palette } from "@/constants/theme";
import { openPlayer } from "@/features/players";
import { short } from "@/locales/format";

import { describeStanding, valueText } from "../utils/measureText";

/** Second, first, third: the winner stands in the middle, and highest. */
const STEPS = [
  { place: 2, height: 124, medalPt: 36 },
  { place: 1, height: 148, medalPt: 48 },
  { place: 3, height: 112, medalPt: 32 },
];

/** A step that no one has earned stays empty, so the podium keeps its shape as a clan fills in. */
export function Podium({
  standings,
  measure,
}: {
  standings: readonly Standing[];
  measure: Measure;
}): ReactNode {
  const scale = useRowScale();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.podium}>
      {STEPS.map(({ place, height, medalPt }) => {
        const standing = standings[place - 1];
        const size = { height: height * scale };
        if (!standing?.medal)
          return <View key={place} style={[styles.step, styles.vacant, size]} />;

        const tone = MEDAL_TONES[standing.medal];
        return (
          <Touchable
            key={place}
            testID={`podium-${place}`}
            label={describeStanding(standing, measure)}
            onPress={() => openPlayer(standing.player)}
            style={[
              styles.step,
              size,
              { borderColor: `${palette[tone]}66`, backgroundColor: `${palette[tone]}14` },
            ]}
          >
            <MedalMark medal={standing.medal} size={medalPt} />
            <View style={styles.words}>
              <Txt kind={isNarrow ? "small" : "label"} align="center" tight adjustsFontSizeToFit>
                {standing.player.name}
              </Txt>
              <Txt
                kind={place === 1 && !isNarrow ? "heading" : "figure"}
                tone={tone}
                align="center"
                tight
                adjustsFontSizeToFit
              >
                {valueText(standing, measure, short)}
              </Txt>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: "row", alignItems: "flex-end", gap: 6, paddingTop: gap.sm },
  step: {
    flex: 1,
    alignItems: "center",
    justifyContent: "space-between",
    paddingBottom: gap.ms,
    borderWidth: 1,
    borderRadius: corner.card,
    overflow: "hidden",
  },
  vacant: { borderColor: palette.raised, borderStyle: "dashed" },
  words: { alignSelf: "stretch", paddingHorizontal: 2 },
});
