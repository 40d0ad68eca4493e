import { leaderOf } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Txt, type TextKind } from "@/components/ui/Txt";
import { palette } from "@/constants/theme";
import { favourTone, type Duel } from "@/features/scores";

type Props = { duel: Duel; gap: number; kind?: TextKind; children: string };

/** An arrow and a figure, to be put in a row. The arrow is a view, which is far cheaper than an icon. */
export function Gap({ duel, gap, kind = "label", children }: Props): ReactNode {
  const tone = favourTone(duel, leaderOf(gap));
  const look = {
    borderBottomColor: palette[tone],
    transform: `rotate(${arrowDegrees(duel, gap)}deg)`,
  };
  return (
    <>
      {gap !== 0 && <View style={[styles.arrow, look]} />}
      <Txt kind={kind} tone={tone} tight>
        {children}
      </Txt>
    </>
  );
}

/** Up where I lead and down where I trail. Between two others it points to the leader's side. */
export function arrowDegrees({ isMine }: Duel, gap: number): number {
  return (gap > 0 ? 0 : 180) - (isMine ? 0 : 90);
}

const styles = StyleSheet.create({
  arrow: {
    borderColor: "transparent",
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderBottomWidth: 7,
  },
});
