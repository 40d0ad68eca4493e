import { levelProgress, skillName, slugOf } from "@rivalry/core/game";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { rankText } from "@/components/game/labels";
import { SkillPath, skillTint } from "@/components/game/SkillIcon";
import { surfaces } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { ICON_STROKE } from "@/components/ui/LightIcon";
import { Ring } from "@/components/ui/Ring";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useRowScale";
import { gap, textStyles, type Tone } from "@/constants/theme";
import { t } from "@/locales";
import { exact, short, signed, spoken } from "@/locales/format";

import { withGainSpoken, type StatRow } from "../utils/statRows";

/** The level, over room for a gain. */
const TOP_PT = textStyles.heading.lineHeight + textStyles.tiny.lineHeight;
const RING_PT = 36;
const ICON_PLACE = { x: 9.5, y: 9.5, size: 17 };

type Props = { rows: readonly StatRow<"skill">[]; limit: number; gainTone: Tone };

export function SkillGrid({ rows, limit, gainTone }: Props): ReactNode {
  const topPt = TOP_PT * useRowScale();
  return (
    <Grid columns={useIsNarrow() ? 2 : 3}>
      {rows.slice(0, limit).map((row) => (
        <SkillTile key={row.metric.key} row={row} gainTone={gainTone} topPt={topPt} />
      ))}
    </Grid>
  );
}

type TileProps = { row: StatRow<"skill">; gainTone: Tone; topPt: number };

function SkillTile({ row, gainTone, topPt }: TileProps): ReactNode {
  const { metric, value: xp, level, rank, gain } = row;
  const skill = metric.key;
  const name = skillName(skill);
  const progress = xp === null ? null : levelProgress(xp);
  const isMaxed = progress?.nextLevel === null;
  const label = progress
    ? t("player.skillSpoken", { name, level, xp: exact(xp), rank: spoken(rank) })
    : t("player.skillHidden", { name });
  return (
    <Touchable
      testID={`skill-${slugOf(skill)}`}
      label={withGainSpoken(label, gain)}
      onPress={row.open}
      style={[surfaces.card, styles.tile]}
    >
      <View style={[styles.top, { height: topPt }]}>
        <Ring
          size={RING_PT}
          fraction={isMaxed ? 1 : (progress?.fraction ?? 0)}
          color={skillTint(skill)}
        >
          <SkillPath skill={skill} {...ICON_PLACE} {...ICON_STROKE} />
        </Ring>
        <Txt kind="heading" tone={isMaxed ? "gold" : "ink"} tight>
          {exact(level)}
        </Txt>
        {gain && (
          <Txt kind="tiny" tone={gainTone} tight style={styles.gain}>
            {t("game.xp", { amount: signed(gain.amount, short) })}
          </Txt>
        )}
      </View>
      <Txt kind="label" tight>
        {name}
      </Txt>
      <Txt kind="tiny" tone="quiet" tight>
        {t("game.xp", { amount: exact(xp) })}
      </Txt>
      <Txt kind="tiny" tone="quiet" tight>
        {rankText(rank)}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: 10, paddingVertical: gap.ms },
  top: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
  },
  // Out of the flow, so that nothing moves when it arrives.
  gain: { position: "absolute", right: 0, bottom: 0 },
});
