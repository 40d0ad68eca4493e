import { metricName, totalLevel, totalXp, type Stats } from "@rivalry/core/game";
import type { Doubt, Reading, TrackedPlayer } from "@rivalry/core/player";
import { compareStats } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { combatText } from "@/components/game/labels";
import { Column, Row, spokenAs } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";
import { day, exact } from "@/locales/format";

const SKILLS_SHOWN = 2;

type Props = { player: TrackedPlayer; reading: Reading; doubt: Doubt };

/** The saved account beside the new one: their totals, and the skills that raised the doubt. */
export function AccountsCompared({ player, reading, doubt }: Props): ReactNode {
  const both = (label: string, show: (stats: Stats | null) => string): Line => ({
    label,
    saved: show(player.stats),
    new: show(reading.stats),
  });
  const kind = useIsNarrow() ? "tiny" : "small";
  const sign = doubt === "lessXp" ? 1 : -1;
  const skills = compareStats(player.stats, reading.stats)
    .skills.filter((row) => sign * row.gap > 0 && !row.isApproximate)
    .sort((one, other) => sign * (other.gap - one.gap))
    .slice(0, SKILLS_SHOWN);
  const lines = [
    both(t("game.totalLevel"), (stats) => exact(totalLevel(stats))),
    both(t("game.combat"), combatText),
    both(t("game.totalXp"), (stats) => exact(totalXp(stats))),
    ...skills.map((row) => ({
      label: metricName(row),
      saved: exact(row.me.value),
      new: exact(row.rival.value),
    })),
  ];
  return (
    <Column space="xs" style={styles.table}>
      <Row space="xs">
        <Column style={styles.label} />
        <Heading title={t("doubt.saved")} at={player.lastSyncedAt ?? reading.readAt} />
        <Heading title={t("doubt.new")} at={reading.readAt} />
      </Row>
      {lines.map((line) => (
        <Row key={line.label} space="xs" {...spokenAs(t("doubt.spoken", line))}>
          <Txt kind="tiny" tone="quiet" tight style={styles.label}>
            {line.label}
          </Txt>
          <Txt kind={kind} align="right" tight grow>
            {line.saved}
          </Txt>
          <Txt kind={kind} align="right" tight grow>
            {line.new}
          </Txt>
        </Row>
      ))}
    </Column>
  );
}

type Line = { label: string; saved: string; new: string };

function Heading({ title, at }: { title: string; at: number }): ReactNode {
  return (
    <Column space="none" grow>
      <Txt kind="caps" align="right" tight>
        {title}
      </Txt>
      <Txt kind="tiny" tone="quiet" align="right" tight>
        {day(at)}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { padding: gap.sm, borderRadius: corner.small, backgroundColor: palette.page },
  label: { width: "29%" },
});
