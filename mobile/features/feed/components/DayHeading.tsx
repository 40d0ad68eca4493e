import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { t } from "@/locales";
import { day } from "@/locales/format";

type Props = { at: number; after: number | undefined; now: number };

/** Names an event's day, unless the event that it comes after was on the same one. */
export function DayHeading({ at, after, now }: Props): ReactNode {
  if (after !== undefined && isSameDay(at, after)) return null;

  const name = (["feed.today", "feed.yesterday"] as const)[differenceInCalendarDays(now, at)];
  return (
    <Txt
      testID="feed-day"
      kind="caps"
      tone="quiet"
      role="heading"
      aria-level={2}
      style={styles.day}
    >
      {name ? t(name) : `${format(at, "EEEE")} ${day(at)}`}
    </Txt>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: gap.sm } });
