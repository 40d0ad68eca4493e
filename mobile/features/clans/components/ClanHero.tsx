import { fillsRange } from "@rivalry/core/history";
import { clanTotals, type ClanGain } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { datesText } from "@/components/game/periodText";
import { Hero } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Column, Row, spokenAs } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, palette, type Tone } from "@/constants/theme";
import { t } from "@/locales";
import { exact, short, signed, spoken } from "@/locales/format";

import { useClanGain } from "../hooks/useClanGain";
import { ClanGainSheet } from "./ClanGainSheet";

type Props = { name: string; members: readonly TrackedPlayer[] };

export function ClanHero({ name, members }: Props): ReactNode {
  const { level, xp, averageLevel, counted } = clanTotals(members);
  const { gain, histories } = useClanGain(members, "7d");
  const [showsChart, setShowsChart] = useState(false);
  const total = members.length;
  const [headline, detail] = weekLines(gain, short);
  return (
    <Hero style={styles.hero}>
      <Row style={styles.totals}>
        <Column space="none">
          <Total
            testID="clan-total-level"
            label={t("clanTotals.level")}
            value={level}
            tone="gold"
          />
          <Txt kind="tiny" tone="quiet" tight>
            {t("clanTotals.levels", { average: spoken(averageLevel) })}
          </Txt>
        </Column>
        <Column space="none" style={styles.xp}>
          <Total testID="clan-total-xp" label={t("clanTotals.xp")} value={xp} tone="ink" />
          <Txt kind="tiny" tone="quiet" tight>
            {t("clanTotals.xpUnit")}
            <Txt kind="tiny" tone={counted < total ? "ink" : "quiet"}>
              {counted < total
                ? t("leaderboard.counted", { counted, total })
                : t("clanTotals.members", { count: total })}
            </Txt>
          </Txt>
        </Column>
      </Row>
      <Touchable
        testID="clan-week"
        label={[...weekLines(gain, exact), t("clanTotals.chart")].join(". ")}
        onPress={() => setShowsChart(true)}
        style={styles.week}
      >
        <Column space="none" grow>
          <Txt kind="label">{histories ? headline : " "}</Txt>
          <Txt kind="small" tone="quiet">
            {histories ? detail : " "}
          </Txt>
        </Column>
        <Icon icon={ChartLine} color={palette.gold} size={20} />
      </Touchable>
      {showsChart && (
        <ClanGainSheet name={name} members={members} onClose={() => setShowsChart(false)} />
      )}
    </Hero>
  );
}

type TotalProps = { testID: string; label: string; value: number; tone: Tone };

function Total({ testID, label, value, tone }: TotalProps): ReactNode {
  return (
    <Column testID={testID} {...spokenAs(`${label}: ${exact(value)}`)}>
      <Txt kind={useIsNarrow() ? "strong" : "heading"} tone={tone} tight adjustsFontSizeToFit>
        {exact(value)}
      </Txt>
    </Column>
  );
}

function weekLines(gain: ClanGain | null, show: (value: number) => string): [string, string] {
  if (!gain) return [t("clanTotals.noWeek"), t("clanTotals.noWeekDetail")];
  const { levels, xp, played, counted } = gain;
  const when = fillsRange(gain, "7d") ? t("clanTotals.thisWeek") : datesText(gain);
  return [
    t("clanTotals.gained", { count: levels, levels: signed(levels), xp: signed(xp, show) }),
    t("clanTotals.played", { when, played, counted }),
  ];
}

const styles = StyleSheet.create({
  hero: { gap: gap.sm, paddingTop: gap.ms, paddingBottom: 0 },
  totals: { justifyContent: "space-between" },
  xp: { flexShrink: 1, alignItems: "flex-end" },
  week: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.sm,
    paddingVertical: gap.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
