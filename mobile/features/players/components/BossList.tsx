import { figuresOf, metricsOf, slugOf, type Stats } from "@rivalry/core/game";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { rankText } from "@/components/game/labels";
import { surfaces } from "@/components/ui/Card";
import { spokenAs } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { t } from "@/locales";
import { exact, spoken } from "@/locales/format";

/** Bosses that the player has killed come first. */
export function BossList({ stats, limit }: { stats: Stats; limit: number }): ReactNode {
  const rows = metricsOf("boss", [stats]).map((boss) => ({
    name: boss.key,
    stat: figuresOf(stats, boss),
  }));
  const killed = rows.filter(({ stat }) => stat.value);
  return (
    <View>
      <SectionTitle
        title={t("game.bosses")}
        note={t("player.bossesKilled", { killed: killed.length, total: rows.length })}
      />
      {[...killed, ...rows.filter(({ stat }) => !stat.value)]
        .slice(0, limit)
        .map(({ name, stat }) => (
          <BossRow key={name} name={name} kills={stat.value} rank={stat.rank} />
        ))}
    </View>
  );
}

type RowProps = { name: string; kills: number | null; rank: number | null };

function BossRow({ name, kills, rank }: RowProps): ReactNode {
  const tone = kills ? "ink" : "quiet";
  return (
    <View
      testID={`boss-${slugOf(name)}`}
      style={[styles.row, surfaces.ruled]}
      {...spokenAs(t("player.bossSpoken", { name, kills: spoken(kills), rank: spoken(rank) }))}
    >
      <Txt kind="note" tone={tone} grow>
        {name}
      </Txt>
      {kills ? (
        <Txt kind="tiny" tone="quiet" tight>
          {rankText(rank)}
        </Txt>
      ) : null}
      <Txt kind="label" tone={tone} align="right" tight style={styles.kills}>
        {exact(kills)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: gap.sm, paddingVertical: 10 },
  kills: { minWidth: 48 },
});
