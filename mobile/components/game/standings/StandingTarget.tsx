import { nameKeyOf, slugOf } from "@rivalry/core/game";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { spokenAs } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/locales";
import { ordinal } from "@/locales/format";

import type { OpenPlayer, StandingEntry } from "./entry";

type Props = {
  entry: StandingEntry;
  onOpen: OpenPlayer;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** What a podium's card and a row share: a screen reader says it as one sentence, and a tap opens it. */
export function StandingTarget({ entry, onOpen, ...rest }: Props): ReactNode {
  const { playerId: id, name } = entry;
  const testID = `standing-${slugOf(nameKeyOf(name))}`;
  const label = describe(entry);
  if (id === null) return <View testID={testID} {...spokenAs(label)} {...rest} />;
  return <Touchable testID={testID} label={label} onPress={() => onOpen({ id })} {...rest} />;
}

function describe({ name, place, medal, spokenFigure, note, moved, isMe }: StandingEntry): string {
  return [
    place && ordinal(place),
    medal && t(`leaderboard.medals.${medal}`),
    name,
    spokenFigure,
    isMe && t("leaderboard.you"),
    moved && t(moved > 0 ? "leaderboard.up" : "leaderboard.down", { count: Math.abs(moved) }),
    note,
  ]
    .filter(Boolean)
    .join(", ");
}
