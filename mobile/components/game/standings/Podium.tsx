import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useRowScale";
import { corner, gap, palette } from "@/constants/theme";

import { MEDAL_TONES, MedalMark } from "../MedalMark";
import type { OpenPlayer, StandingEntry } from "./entry";
import { PlacesMoved } from "./PlacesMoved";
import { StandingTarget } from "./StandingTarget";

export const PODIUM_PT = 140;

const STEPS = {
  1: { dropPt: 0, medalPt: 42 },
  2: { dropPt: 12, medalPt: 34 },
  3: { dropPt: 20, medalPt: 30 },
};

type Props = {
  /** Best first. Only those with a medal are shown; a step that no one has earned stays empty. */
  entries: readonly StandingEntry[];
  onOpen: OpenPlayer;
};

/** The winner stands in the middle, and a screen reader still meets them first. */
export function Podium({ entries, onOpen }: Props): ReactNode {
  const height = PODIUM_PT * useRowScale();
  return (
    <View style={[styles.podium, { height }]}>
      <View style={styles.firstTwo}>
        <Step place={1} entry={entries[0]} onOpen={onOpen} />
        <Step place={2} entry={entries[1]} onOpen={onOpen} />
      </View>
      <Step place={3} entry={entries[2]} onOpen={onOpen} />
    </View>
  );
}

type StepProps = { place: keyof typeof STEPS; entry?: StandingEntry; onOpen: OpenPlayer };

function Step({ place, entry, onOpen }: StepProps): ReactNode {
  const isNarrow = useIsNarrow();
  const { dropPt, medalPt } = STEPS[place];
  const step = [styles.step, { marginTop: dropPt }];
  if (!entry?.medal) {
    return (
      <View style={step}>
        <View style={[styles.card, styles.vacant]} />
      </View>
    );
  }

  const { name, medal, figure, note, noteTone = "quiet", moved, isMe } = entry;
  const tone = MEDAL_TONES[medal];
  const wash = { borderColor: `${palette[tone]}66`, backgroundColor: `${palette[tone]}14` };
  const figureKind = place === 1 ? "heading" : "figure";
  return (
    <View testID={`podium-${place}`} style={step}>
      <StandingTarget entry={entry} onOpen={onOpen} style={[styles.card, wash]}>
        <MedalMark medal={medal} size={medalPt} />
        <PlacesMoved moved={moved} isMe={isMe} style={styles.moved} />
        <View style={styles.words}>
          <Txt kind={isNarrow ? "small" : "label"} tone={isMe ? "gold" : "ink"} {...FITTED}>
            {name}
          </Txt>
          <Txt kind={isNarrow ? "strong" : figureKind} tone={tone} {...FITTED}>
            {figure}
          </Txt>
          {note ? (
            <Txt kind="tiny" tone={noteTone} align="center" tight numberOfLines={2}>
              {note.replace(" · ", "\n")}
            </Txt>
          ) : null}
        </View>
      </StandingTarget>
    </View>
  );
}

const FITTED = { align: "center", tight: true, adjustsFontSizeToFit: true } as const;

const styles = StyleSheet.create({
  podium: { flexDirection: "row", marginHorizontal: -3, paddingBottom: gap.xs },
  firstTwo: { flex: 2, flexDirection: "row-reverse" },
  step: { flex: 1 },
  card: {
    flex: 1,
    alignItems: "center",
    marginHorizontal: 3,
    borderWidth: 1,
    borderRadius: corner.card,
    overflow: "hidden",
  },
  vacant: { borderColor: palette.raised, borderStyle: "dashed" },
  moved: { position: "absolute", top: gap.xs, right: 6 },
  words: { flex: 1, alignSelf: "stretch", justifyContent: "center", paddingHorizontal: 2 },
});
