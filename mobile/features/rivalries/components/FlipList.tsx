import { skillName, type SkillMetric } from "@rivalry/core/game";
import { amountToOvertake, type ComparedRow } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SkillIcon } from "@/components/game/SkillIcon";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { t } from "@/locales";
import { exact } from "@/locales/format";

type Props = {
  closest: Record<"take" | "defend", readonly ComparedRow<SkillMetric>[]>;
  onOpenRow: (row: ComparedRow) => void;
};

export function FlipList({ closest, onOpenRow }: Props): ReactNode {
  return (
    <Row style={styles.columns}>
      {(["take", "defend"] as const).map((aim) => (
        <Column key={aim} space="none" grow>
          <Txt kind="caps" tone="quiet">
            {t(`rivalry.flipping.${aim}`)}
          </Txt>
          {closest[aim].length === 0 && (
            <Txt kind="small" tone="quiet" style={styles.none}>
              {t("rivalry.flipping.nothing")}
            </Txt>
          )}
          {closest[aim].map((row) => {
            const skill = skillName(row.key);
            const amount = exact(aim === "take" ? amountToOvertake(row) : row.gap);
            return (
              <Touchable
                key={row.key}
                label={t(`rivalry.flipping.${aim}Teaser`, { skill, amount })}
                onPress={() => onOpenRow(row)}
                style={styles.skill}
              >
                <SkillIcon skill={row.key} />
                <Column space="none" grow>
                  <Txt kind="label" tight>
                    {skill}
                  </Txt>
                  <Txt kind="tiny" tone="quiet" tight>
                    {t("game.xp", { amount })}
                  </Txt>
                </Column>
              </Touchable>
            );
          })}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  skill: { flexDirection: "row", alignItems: "center", gap: gap.sm },
  none: { paddingTop: gap.sm },
});
