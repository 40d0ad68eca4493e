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
  return (
    <>
      {tone !== "quiet" && <View style={arrows[tone]} />}
      <Txt kind={kind} tone={tone} tight>
        {children}
      </Txt>
    </>
  );
}

const UPRIGHT = { borderColor: "transparent", borderLeftWidth: 4, borderRightWidth: 4 };
const SIDEWAYS = { borderColor: "transparent", borderTopWidth: 4, borderBottomWidth: 4 };

/** Up where I lead and down where I trail. Between two others it points to the leader's side. */
const arrows = StyleSheet.create({
  lead: { ...UPRIGHT, borderBottomWidth: 7, borderBottomColor: palette.lead },
  trail: { ...UPRIGHT, borderTopWidth: 7, borderTopColor: palette.trail },
  ink: { ...SIDEWAYS, borderRightWidth: 7, borderRightColor: palette.ink },
  rival: { ...SIDEWAYS, borderLeftWidth: 7, borderLeftColor: palette.rival },
});
