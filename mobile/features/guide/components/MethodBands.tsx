import type { KnownSkill } from "@rivalry/core/game";
import { bandsAround, type LevelBand, type TrainingMethod } from "@rivalry/core/guide";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column, Row, spokenAs } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Txt } from "@/components/ui/Txt";
import { palette } from "@/constants/theme";
import { t } from "@/locales";
import { exact } from "@/locales/format";

type Props = { skill: KnownSkill; myLevel: number | null };

export function MethodBands({ skill, myLevel }: Props): ReactNode {
  const { onward, earlier } = bandsAround(skill, myLevel ?? 0);
  return (
    <Column space="ms">
      <SectionTitle title={t("guide.methods")} />
      {onward.map((band, index) => (
        <Band
          key={band.from}
          band={band}
          myLevel={myLevel}
          isMine={index === 0 && myLevel !== null}
        />
      ))}
      {earlier.length > 0 && <SectionTitle title={t("guide.earlier")} />}
      {earlier.map((band) => (
        <Band key={band.from} band={band} myLevel={myLevel} />
      ))}
      <Txt kind="small" tone="quiet">
        {t("guide.approximate")}
      </Txt>
    </Column>
  );
}

type BandProps = { band: LevelBand; myLevel: number | null; isMine?: boolean };

function Band({ band: { from, to, methods }, myLevel, isMine }: BandProps): ReactNode {
  return (
    <Card style={isMine && styles.mine}>
      <Row>
        <Txt kind="caps" tone="quiet" grow>
          {t("guide.band", { from, to })}
        </Txt>
        {isMine && (
          <Txt kind="caps" tone="gold" tight>
            {t("guide.current")}
          </Txt>
        )}
      </Row>
      {methods.map((method) => (
        <MethodRow key={method.name} method={method} myLevel={myLevel} />
      ))}
    </Card>
  );
}

type RowProps = { method: TrainingMethod; myLevel: number | null };

function MethodRow({ method, myLevel }: RowProps): ReactNode {
  const rate = describeRate(method);
  const level = t("game.level", { level: method.minLevel });
  const isOpen = myLevel !== null && method.minLevel <= myLevel;
  const toGo =
    myLevel !== null && !isOpen && t("guide.locked", { count: method.minLevel - myLevel });
  const label = [level, method.name, rate, isOpen ? t("guide.open") : toGo]
    .filter(Boolean)
    .join(", ");
  const detail = [toGo, rate].filter(Boolean).join(" · ");
  return (
    <Row space="ms" {...spokenAs(label)}>
      <Txt kind="figure" tone={isOpen ? "gold" : "quiet"} align="center" tight style={styles.level}>
        {method.minLevel}
      </Txt>
      <Column space="none" grow>
        <Txt kind="label" tone={toGo ? "quiet" : "ink"}>
          {method.name}
        </Txt>
        {detail ? (
          <Txt kind="small" tone="quiet">
            {detail}
          </Txt>
        ) : null}
      </Column>
      {isOpen && <Check color={palette.lead} size={18} />}
      {toGo && <Lock color={palette.quiet} size={16} />}
    </Row>
  );
}

function describeRate({ xpPerHour, lowXpPerHour, isCeiling }: TrainingMethod): string | null {
  if (xpPerHour === null) return null;
  const figures = { top: exact(xpPerHour), low: exact(lowXpPerHour) };
  if (lowXpPerHour !== null) return t("guide.rate.range", figures);
  return t(isCeiling ? "guide.rate.upTo" : "guide.rate.about", figures);
}

const styles = StyleSheet.create({
  mine: { borderColor: palette.goldDeep },
  level: { minWidth: 30 },
});
