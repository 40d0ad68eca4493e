import { nameKeyOf } from "@rivalry/core/game";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Txt } from "@/components/ui/Txt";
import { corner, palette, type Tone } from "@/constants/theme";

/** A player's initials, in place of a picture. */
export function Monogram({ name, tone = "quiet" }: { name: string; tone?: Tone }): ReactNode {
  const words = nameKeyOf(name).split(/ +/).slice(0, 2);
  return (
    <View aria-hidden style={styles.disc}>
      <Txt kind="label" tone={tone} tight>
        {words.map((word) => [...word][0]?.toUpperCase()).join("")}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.raised,
  },
});
