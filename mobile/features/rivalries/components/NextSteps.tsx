import { progressToMax, skillName, type Metric } from "@rivalry/core/game";
import {
  SIDES,
  amountToOvertake,
  closestToFlipping,
  isLopsided,
  type ClosestSkills,
} from "@rivalry/core/rivalry";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Flag from "lucide-react-native/icons/flag";
import Target from "lucide-react-native/icons/target";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { surfaces } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { corner, gap, palette } from "@/constants/theme";
import type { Basis, Duel } from "@/features/scores";
import { t } from "@/locales";
import { exact, short } from "@/locales/format";

import { FlipList } from "./FlipList";
import { RaceToMax } from "./RaceToMax";

type Props = {
  duel: Duel;
  basis: Basis;
  onOpenRow: (row: Metric) => void;
  onWeek: () => void;
  onRace: () => void;
};

/** What to do about the score. Its advice is on totals, so beside gains it offers only a race. */
export function NextSteps({ duel, basis, onOpenRow, onWeek, onRace }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const closest = closestToFlipping(duel.totals.skills);
  const hasClosest = closest.take.length + closest.defend.length > 0;
  const areBothMaxed = SIDES.every(
    (side) => duel[side].stats && progressToMax(duel[side].stats).xpLeft === 0,
  );
  const hasAdvice = basis === "totals" && (hasClosest || !areBothMaxed);
  return (
    <Column space="xs">
      {basis === "totals" && isLopsided(duel.totals.skillTally, closest) && (
        <Step
          testID="offer-week"
          icon={CalendarDays}
          label={t("rivalry.next.week")}
          onPress={onWeek}
        />
      )}
      <Row space="xs" style={styles.line}>
        {hasAdvice && (
          <Step
            testID="rivalry-next"
            icon={Target}
            label={adviceText(duel, closest, exact)}
            text={adviceText(duel, closest, short)}
            onPress={() => setOpen(true)}
            style={styles.grow}
          />
        )}
        <Chip
          testID="new-race"
          label={t("rivalry.newRace")}
          text={hasAdvice ? t("rivalry.next.race") : undefined}
          before={<Flag color={palette.gold} size={16} />}
          onPress={onRace}
          style={[styles.race, !hasAdvice && styles.grow]}
        />
      </Row>
      {isOpen && (
        <Sheet title={t("rivalry.next.title")} onClose={() => setOpen(false)}>
          {hasClosest && (
            <FlipList
              duel={duel}
              closest={closest}
              onOpenRow={(row) => {
                setOpen(false);
                onOpenRow(row);
              }}
            />
          )}
          {!areBothMaxed && <RaceToMax duel={duel} />}
        </Sheet>
      )}
    </Column>
  );
}

function adviceText(duel: Duel, closest: ClosestSkills, format: typeof exact): string {
  const row = closest.take[0] ?? closest.defend[0];
  if (!row) return t("rivalry.max.title");
  if (!duel.isMine) return t("rivalry.flipping.title");
  const skill = skillName(row.key);
  return row.gap < 0
    ? t("rivalry.next.take", { skill, amount: format(amountToOvertake(row)) })
    : t("rivalry.next.defend", { skill, amount: format(row.gap) });
}

type StepProps = TouchableProps & { icon: LucideIcon; text?: string };

function Step({ icon, text, style, ...rest }: StepProps): ReactNode {
  return (
    <Touchable style={[surfaces.card, styles.step, style]} {...rest}>
      <Icon icon={icon} color={palette.gold} size={16} />
      <Txt kind="small" grow>
        {text ?? rest.label}
      </Txt>
      <ChevronRight color={palette.quiet} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "stretch" },
  grow: { flex: 1 },
  race: { borderRadius: corner.small },
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: gap.xs,
    borderRadius: corner.small,
  },
});
