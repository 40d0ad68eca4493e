import type { TrackedPlayer } from "@rivalry/core/player";
import type { Week } from "@rivalry/core/week";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SectionTitle } from "@/components/ui/SectionTitle";
import { useGrowingLimit } from "@/components/ui/useGrowingLimit";
import type { Tone } from "@/constants/theme";
import { useHistory, useRangeWindow } from "@/data/history/useHistory";
import { t } from "@/locales";

import { gainsNote, statRows } from "../utils/statRows";
import { CountRow, type Count } from "./CountRow";

const ROWS_PER_STEP = 8;

type Props = { player: TrackedPlayer; week: Week | null; gainTone: Tone };

/** Bosses and activities: this week's first, then this month's, and the rest in the game's order. */
export function CountLists({ player, week, gainTone }: Props): ReactNode {
  const month = useRangeWindow("30d");
  const { history, hasFailed } = useHistory(player, month.from);
  if (!history && !hasFailed) return null;

  const countsOf = (kind: "boss" | "activity"): Count[] =>
    statRows(kind, player, week)
      .map((row) => ({
        ...row,
        monthGain: history && history.gain(row.metric, month),
      }))
      .sort(byRecency);
  const bosses = countsOf("boss");
  const killed = bosses.filter(({ value }) => value);
  const done = countsOf("activity").filter(({ value }) => value);
  const tally = t("player.bossesKilled", { killed: killed.length, total: bosses.length });
  const lists = [
    { title: t("game.bosses"), rows: killed, note: gainsNote(killed, week) ?? tally, above: 0 },
    { title: t("game.activities"), rows: done, note: gainsNote(done, week), above: killed.length },
    {
      title: t("player.noKills"),
      rows: bosses.filter(({ value }) => !value),
      above: killed.length + done.length,
    },
  ];
  return <GrowingLists lists={lists} total={bosses.length + done.length} gainTone={gainTone} />;
}

type ListsProps = {
  /** `above` counts the rows of the lists before it. */
  lists: readonly { title: string; note?: string; rows: readonly Count[]; above: number }[];
  total: number;
  gainTone: Tone;
};

/** Apart from working the rows out, so that each step draws only its new ones. */
function GrowingLists({ lists, total, gainTone }: ListsProps): ReactNode {
  const limit = useGrowingLimit(0, ROWS_PER_STEP, total);
  return lists
    .filter(({ rows, above }) => rows.length > 0 && above < limit)
    .map(({ title, note, rows, above }) => (
      <View key={title}>
        <SectionTitle title={title} note={note} />
        {rows.slice(0, limit - above).map((row) => (
          <CountRow key={row.metric.key} row={row} gainTone={gainTone} />
        ))}
      </View>
    ));
}

function byRecency(one: Count, other: Count): number {
  const more = (period: "gain" | "monthGain"): number =>
    (other[period]?.amount ?? 0) - (one[period]?.amount ?? 0);
  return more("gain") || more("monthGain");
}
