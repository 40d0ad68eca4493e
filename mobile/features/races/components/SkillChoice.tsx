import { skillName, slugOf, type SkillKey } from "@rivalry/core/game";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SkillIcon } from "@/components/game/SkillIcon";
import { surfaces } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { Column } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { corner } from "@/constants/theme";
import { t } from "@/locales";

type Choose = (skill: SkillKey) => void;
type Props = { skills: readonly SkillKey[]; value: SkillKey; onChange: Choose };

export function SkillChoice({ skills, value, onChange }: Props): ReactNode {
  return (
    <Column>
      <Txt kind="caps" tone="quiet" aria-hidden>
        {t("raceSetup.skill")}
      </Txt>
      <Grid columns={useIsNarrow() ? 3 : 4} role="radiogroup" aria-label={t("raceSetup.skill")}>
        {skills.map((skill) => (
          <Tile key={skill} skill={skill} isChosen={skill === value} onChoose={onChange} />
        ))}
      </Grid>
    </Column>
  );
}

type TileProps = { skill: SkillKey; isChosen: boolean; onChoose: Choose };

function Tile({ skill, isChosen, onChoose }: TileProps): ReactNode {
  return (
    <Touchable
      testID={`race-skill-${slugOf(skill)}`}
      role="radio"
      aria-checked={isChosen}
      label={skillName(skill)}
      onPress={() => onChoose(skill)}
      style={[surfaces.card, styles.tile, isChosen && surfaces.chosen]}
    >
      <SkillIcon skill={skill} />
      <Txt kind="tiny" tone={isChosen ? "ink" : "quiet"} tight adjustsFontSizeToFit>
        {skillName(skill)}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: 2, paddingVertical: 5, borderRadius: corner.small },
});
