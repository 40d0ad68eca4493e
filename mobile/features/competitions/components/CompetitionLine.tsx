import type { Competition } from "@rivalry/core/competition";
import { DAY_MS, HOUR_MS } from "@rivalry/core/time";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { surfaces } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { gap, palette } from "@/constants/theme";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

import { useSummary } from "../hooks/useSummary";

/** For this long, a result is still news. */
const RESULT_SHOWN_MS = 3 * DAY_MS;

/** With a clan, one line for its current competitions. Without, a line for each of every clan's. */
export function CompetitionLine({ clanId }: { clanId?: string }): ReactNode {
  const competitions = useTracker((state) => state.competitions);
  const now = useNow(HOUR_MS);
  const own = [...competitions.values()].filter((one) => !clanId || one.clanId === clanId);
  const unfinished = own
    .filter(({ result }) => !result)
    .sort((one, other) => one.endAt - other.endAt);
  const recent = own
    .filter(({ result }) => result && now - result.closedAt < RESULT_SHOWN_MS)
    .reverse();
  const moreCount = clanId ? Math.max(0, unfinished.length - 1) : 0;
  return [...unfinished, ...recent]
    .slice(0, clanId ? 1 : undefined)
    .map((competition) => (
      <Line key={competition.id} competition={competition} moreCount={moreCount} />
    ));
}

function Line({
  competition,
  moreCount,
}: {
  competition: Competition;
  moreCount: number;
}): ReactNode {
  const { id, clanId, name } = competition;
  const summary = useSummary(competition);
  const line = t("competitions.line", { name, summary });
  return (
    <Touchable
      testID="competition-status"
      label={moreCount > 0 ? `${line}, ${t("common.andMore", { count: moreCount })}` : line}
      onPress={() =>
        router.navigate(moreCount > 0 ? `/competitions?clan=${clanId}` : `/competition/${id}`)
      }
      style={[surfaces.card, styles.line]}
    >
      <Trophy color={palette.gold} size={16} />
      <Txt kind="small" tone="quiet" numberOfLines={2} grow>
        <Txt kind="small">{name}: </Txt>
        {summary}
      </Txt>
      {moreCount > 0 && (
        <Txt kind="small" tone="gold">
          {t("competitions.more", { count: moreCount })}
        </Txt>
      )}
      <ChevronRight color={palette.quiet} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.sm,
    paddingLeft: gap.ms,
    paddingRight: gap.sm,
  },
});
