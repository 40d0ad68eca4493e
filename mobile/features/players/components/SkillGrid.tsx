import {
  levelProgress,
  metricsOf,
  skillName,
  slugOf,
  visibleSkill,
  type SkillStat,
  type Stats,
} from "@rivalry/core/game";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SkillIcon, skillTint } from "@/components/game/SkillIcon";
import { surfaces } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { Ring } from "@/components/ui/Ring";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { t } from "@/locales";
import { exact, spoken } from "@/locales/format";

import { rankText } from "@/components/game/labels";
import { openProgress } from "../utils/navigation";

type Props = { playerId: string; stats: Stats; limit?: number };

export function SkillGrid({ playerId, stats, limit }: Props): ReactNode {
  return (
    <Grid columns={useIsNarrow() ? 2 : 3}>
      {metricsOf("skill", [stats])
        .map(({ key }) => key)
        .slice(0, limit)
        .map((key) => (
          <SkillTile key={key} playerId={playerId} skill={key} stat={visibleSkill(stats, key)} />
        ))}
    </Grid>
  );
}

type TileProps = { playerId: string; skill: string; stat: SkillStat | null };

function SkillTile({ playerId, skill, stat }: TileProps): ReactNode {
  const name = skillName(skill);
  const rank = stat && stat.rank > 0 ? stat.rank : null;
  const progress = stat && levelProgress(stat.xp);
  const isMaxed = progress?.nextLevel === null;
  const label = stat
    ? t("player.skillSpoken", { name, level: stat.level, xp: exact(stat.xp), rank: spoken(rank) })
    : t("player.skillHidden", { name });
  return (
    <Touchable
      testID={`skill-${slugOf(skill)}`}
      label={label}
      onPress={() => openProgress(playerId, skill)}
      style={[surfaces.card, styles.tile]}
    >
      <View style={styles.top}>
        <Ring size={36} fraction={isMaxed ? 1 : (progress?.fraction ?? 0)} color={skillTint(skill)}>
          <SkillIcon skill={skill} size={17} />
        </Ring>
        <Txt kind="heading" tone={isMaxed ? "gold" : "ink"} tight>
          {exact(stat?.level)}
        </Txt>
      </View>
      <Txt kind="label" tight>
        {name}
      </Txt>
      <Txt kind="tiny" tone="quiet" tight>
        {t("game.xp", { amount: exact(stat?.xp) })}
      </Txt>
      <Txt kind="tiny" tone="quiet" tight>
        {rankText(rank)}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 10 },
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: gap.sm,
  },
});
