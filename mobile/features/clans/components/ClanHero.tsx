import { clanTotals } from "@rivalry/core/clan";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Hero } from "@/components/ui/Card";
import { FigureStrip } from "@/components/ui/FigureStrip";
import { Column, spokenAs } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { gap, palette } from "@/constants/theme";
import { AGE_REFRESH_MS } from "@/features/sync";
import { t } from "@/locales";
import { ago, exact, spoken } from "@/locales/format";

export function ClanHero({ members }: { members: readonly TrackedPlayer[] }): ReactNode {
  const { level, xp, maxedCount, averageLevel, counted, oldestReadingAt } = clanTotals(members);
  const now = useNow(AGE_REFRESH_MS);
  const isNarrow = useIsNarrow();
  const total = members.length;
  return (
    <Hero>
      <Column space="xs">
        <Column
          space="none"
          testID="clan-total-level"
          {...spokenAs(`${t("clans.combinedLevel")}: ${exact(level)}`)}
        >
          <Txt kind="caps" tone="quiet" align="center">
            {t("clans.combinedLevel")}
          </Txt>
          <Txt kind="score" tone="gold" align="center" tight adjustsFontSizeToFit>
            {exact(level)}
          </Txt>
        </Column>
        <Column
          space="none"
          testID="clan-total-xp"
          {...spokenAs(`${t("clans.combinedXp")}: ${exact(xp)}`)}
        >
          <Txt kind="caps" tone="quiet" align="center">
            {t("clans.combinedXp")}
          </Txt>
          <Txt kind={isNarrow ? "figure" : "heading"} align="center" tight adjustsFontSizeToFit>
            {exact(xp)}
          </Txt>
        </Column>
      </Column>
      <Column style={styles.foot}>
        <FigureStrip
          kind="figure"
          figures={[
            { label: t("clans.members"), value: exact(total) },
            {
              label: t("clans.averageLevel"),
              value: exact(averageLevel),
              spoken: spoken(averageLevel),
            },
            { label: t("clans.maxed"), value: exact(maxedCount) },
          ]}
        />
        <Txt kind="tiny" tone="quiet" align="center">
          {counted < total && <Txt kind="tiny">{t("clans.counted", { counted, total })}</Txt>}
          {counted < total && oldestReadingAt !== null && " · "}
          {oldestReadingAt !== null && t("clans.oldest", { ago: ago(oldestReadingAt, now) })}
        </Txt>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  foot: { paddingTop: gap.ms, borderTopWidth: 1, borderTopColor: palette.hairline },
});
