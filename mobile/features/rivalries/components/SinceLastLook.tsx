import { metricName } from "@rivalry/core/game";
import { SIDES, leaderOf, type ComparedRow } from "@rivalry/core/rivalry";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { sinceText } from "@/components/game/periodText";
import { Column, spokenAs } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { useMinute } from "@/data/history/useHistory";
import { favourTone, useGains, type Duel } from "@/features/scores";
import { t } from "@/locales";
import { exact, short } from "@/locales/format";

import { subjectOf, valueText } from "../utils/rowText";

const MAX_NAMED_ROWS = 2;

type Props = { duel: Duel; seenAt: number; flipped: readonly ComparedRow[] };

/** What each player has gained since the user last looked, and who took which leads. */
export function SinceLastLook({ duel, seenAt, flipped }: Props): ReactNode {
  const { gains } = useGains(duel, seenAt);
  const now = useMinute();
  const gained = (show: (value: number) => string): string | null =>
    gains && SIDES.some((side) => gains.overall[side].value)
      ? t("rivalry.lastLook.gains", {
          since: recentText(gains.covered.from, now),
          mine: valueText(gains.overall.me.value, "gains", show),
          theirs: valueText(gains.overall.rival.value, "gains", show),
        })
      : null;
  const takings = SIDES.flatMap((side) => {
    const names = flipped.filter((row) => leaderOf(row.gap) === side).map(metricName);
    if (names.length === 0) return [];
    return {
      side,
      text: t("rivalry.lastLook.took", { name: subjectOf(duel, side), rows: listText(names) }),
    };
  });
  const spoken = [gained(exact), ...takings.map(({ text }) => text)].filter(Boolean);
  if (spoken.length === 0) return null;

  const shown = gained(short);
  return (
    <Column
      testID="since-last-look"
      space="none"
      style={styles.news}
      {...spokenAs(spoken.join(". "))}
    >
      {shown && <Txt kind="small">{shown}</Txt>}
      {takings.map(({ side, text }) => (
        <Txt key={side} kind="small" tone={favourTone(duel, side)}>
          {text}
        </Txt>
      ))}
    </Column>
  );
}

function recentText(moment: number, now: number): string {
  const days = differenceInCalendarDays(now, moment);
  if (days === 0) return t("rivalry.lastLook.today", { time: format(moment, "HH:mm") });
  return days === 1 ? t("rivalry.lastLook.yesterday") : sinceText(moment);
}

/** "Cooking", "Cooking and Mining", "Cooking, Mining and 3 more". */
function listText(names: readonly string[]): string {
  const [first = "", second] = names;
  const count = names.length - MAX_NAMED_ROWS;
  if (count > 0) return `${first}, ${second} ${t("common.andMore", { count })}`;
  return second ? t("common.and", { first, second }) : first;
}

const styles = StyleSheet.create({
  news: {
    paddingTop: gap.sm,
    paddingBottom: 2,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
