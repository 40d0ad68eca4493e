import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { fireEvent } from "expo-router/testing-library";
import { ScrollView } from "react-native";

import { savedPlayer, screen, settle } from "./app";

export const otter = (cooking = 13_034_431) =>
  buildStats({ xp: { attack: 1_986_068, cooking, magic: 5_000 } });
export const HERON = buildStats({
  xp: { attack: 1_210_421, cooking: 13_500_000, magic: 5_000 },
  kills: { Zulrah: 12 },
});
export const RIVALRY = `/rivalry/${idOf("Moss Otter", "Tin Heron")}`;

export const rivals = (
  players = [savedPlayer("Moss Otter", otter()), savedPlayer("Tin Heron", HERON)],
) => ({
  me: "Moss Otter",
  players,
  rivalries: [["Moss Otter", "Tin Heron"]],
});

export const rowKeys = () =>
  screen
    .queryAllByTestId(/^rivalry-row-/)
    .map((row) => row.props.testID.replace("rivalry-row-", ""));

/** A list draws only its first rows until it has been laid out. */
export async function showRows() {
  const list = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  fireEvent(list, "layout", { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(list, "contentSizeChange", 390, 2_000);
  await settle();
}
