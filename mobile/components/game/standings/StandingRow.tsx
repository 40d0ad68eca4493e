import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";

import { surfaces } from "@/components/ui/Card";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useRowScale";
import { gap } from "@/constants/theme";

import { MedalMark } from "../MedalMark";
import type { OpenPlayer, StandingEntry } from "./entry";
import { PlacesMoved } from "./PlacesMoved";
import { StandingTarget } from "./StandingTarget";

export const STANDING_ROW_PT = 54;

type Props = { entry: StandingEntry; onOpen: OpenPlayer };

/** A sync words every row afresh for each batch of replies, and most come out the same. */
export const StandingRow = memo(
  Row,
  (before, after) => before.onOpen === after.onOpen && shallow(before.entry, after.entry),
);

function Row({ entry, onOpen }: Props): ReactNode {
  const { name, place, medal, figure, note, noteTone = "quiet", moved, isMe } = entry;
  const height = STANDING_ROW_PT * useRowScale();
  return (
    <StandingTarget entry={entry} onOpen={onOpen} style={[styles.row, surfaces.ruled, { height }]}>
      {medal && (
        <View style={styles.place}>
          <MedalMark medal={medal} size={26} />
        </View>
      )}
      {!medal && place !== null && (
        <Txt kind="label" tone="quiet" align="center" tight style={styles.place}>
          {place}
        </Txt>
      )}
      <View style={styles.who}>
        <Txt kind="strong" tone={isMe ? "gold" : "ink"} tight>
          {name}
        </Txt>
        {note ? (
          <Txt kind="small" tone={noteTone} tight>
            {note}
          </Txt>
        ) : null}
      </View>
      <PlacesMoved moved={moved} isMe={isMe} />
      <Txt kind="strong" align="right" tight style={styles.figure}>
        {figure}
      </Txt>
    </StandingTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: gap.sm },
  place: { minWidth: 30, alignItems: "center" },
  who: { flex: 1, minWidth: 0 },
  figure: { minWidth: 60 },
});
