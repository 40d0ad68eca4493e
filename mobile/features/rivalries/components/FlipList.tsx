import { skillName, type Metric } from "@rivalry/core/game";
import { amountToOvertake, type ClosestSkills } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SkillIcon } from "@/components/game/SkillIcon";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import type { Duel } from "@/features/scores";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { overtakeText } from "../utils/rowText";

const CHASERS = { take: "me", defend: "rival" } as const;

type Props = { duel: Duel; closest: ClosestSkills; onOpenRow: (row: Metric) => void };

export function FlipList({ duel, closest, onOpenRow }: Props): ReactNode {
  return (
    <Column testID="closest-to-flipping">
      <Txt kind="strong" role="heading" aria-level={2}>
        {t("rivalry.flipping.title")}
      </Txt>
      <Row style={styles.columns}>
        {(["take", "defend"] as const).map((aim) => (
          <Column key={aim} space="none" grow>
            <Txt kind="caps" tone="quiet">
              {duel.isMine
                ? t(`rivalry.flipping.${aim}`)
                : t("rivalry.flipping.for", { name: duel[CHASERS[aim]].name })}
            </Txt>
            {closest[aim].length === 0 && (
              <Txt kind="small" tone="quiet" style={styles.none}>
                {t("rivalry.flipping.nothing")}
              </Txt>
            )}
            {closest[aim].map((row) => (
              <Touchable
                key={row.key}
                label={`${skillName(row.key)}: ${overtakeText(duel, row)}`}
                onPress={() => onOpenRow(row)}
                style={styles.skill}
              >
                <SkillIcon skill={row.key} />
                <Column space="none" grow>
                  <Txt kind="label" tight>
                    {skillName(row.key)}
                  </Txt>
                  <Txt kind="tiny" tone="quiet" tight>
                    {t("game.xp", { amount: exact(amountToOvertake(row)) })}
                  </Txt>
                </Column>
              </Touchable>
            ))}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  skill: { flexDirection: "row", alignItems: "center", gap: gap.sm },
  none: { paddingTop: gap.sm },
});
