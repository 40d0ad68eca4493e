import type { KnownSkill } from "@rivalry/core/game";
import { levelBands, type TrainingMethod } from "@rivalry/core/guide";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column, Row, spokenAs } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";
import { exact } from "@/locales/format";

type Props = { skill: KnownSkill; myLevel: number | null };

export function MethodBands({ skill, myLevel }: Props): ReactNode {
  return (
    <Column space="ms">
      <SectionTitle title={t("guide.methods")} />
      {levelBands(skill).map(({ from, to, methods }) => (
        <Card key={from}>
          <Txt kind="caps" tone="quiet">
            {t("guide.band", { from, to })}
          </Txt>
          {methods.map((method) => (
            <MethodRow
              key={method.name}
              method={method}
              isOpen={method.minLevel <= (myLevel ?? 0)}
            />
          ))}
        </Card>
      ))}
      <Txt kind="small" tone="quiet">
        {t("guide.approximate")}
      </Txt>
    </Column>
  );
}

function MethodRow({ method, isOpen }: { method: TrainingMethod; isOpen: boolean }): ReactNode {
  const rate = describeRate(method);
  const level = t("game.level", { level: method.minLevel });
  return (
    <Row space="ms" {...spokenAs([level, method.name, rate].filter(Boolean).join(", "))}>
      <Txt kind="figure" tone={isOpen ? "gold" : "quiet"} align="center" tight style={styles.level}>
        {method.minLevel}
      </Txt>
      <Column space="none" grow>
        <Txt kind="label">{method.name}</Txt>
        {rate && (
          <Txt kind="small" tone="quiet">
            {rate}
          </Txt>
        )}
      </Column>
    </Row>
  );
}

function describeRate({ xpPerHour, lowXpPerHour, isCeiling }: TrainingMethod): string | null {
  if (xpPerHour === null) return null;
  const figures = { top: exact(xpPerHour), low: exact(lowXpPerHour) };
  if (lowXpPerHour !== null) return t("guide.rate.range", figures);
  return t(isCeiling ? "guide.rate.upTo" : "guide.rate.about", figures);
}

const styles = StyleSheet.create({ level: { minWidth: 30 } });
