import { skillName, type SkillMetric } from "@rivalry/core/game";
import {
  amountToOvertake,
  closestToFlipping,
  progressToMax,
  type ComparedRow,
  type Side,
} from "@rivalry/core/rivalry";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Crown from "lucide-react-native/icons/crown";
import Flag from "lucide-react-native/icons/flag";
import Target from "lucide-react-native/icons/target";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { surfaces } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { gap, palette } from "@/constants/theme";
import { t } from "@/locales";
import { exact, short } from "@/locales/format";

import type { Duel } from "../utils/rivalryText";
import { FlipList } from "./FlipList";
import { RaceToMax, xpLeftText } from "./RaceToMax";

type Props = {
  skills: readonly ComparedRow<SkillMetric>[];
  duel: Duel;
  onOpenRow: (row: ComparedRow) => void;
  onRace: () => void;
};

/** What to do about it. Each part says its main point in a line, and unfolds for the rest. */
export function Prospects({ skills, duel, onOpenRow, onRace }: Props): ReactNode {
  const closest = closestToFlipping(skills);
  const left = (side: Side): string =>
    duel[side].stats ? xpLeftText(progressToMax(duel[side].stats), short) : "";
  return (
    <View style={[surfaces.card, styles.card]}>
      <Fold
        testID="closest-to-flipping"
        icon={Target}
        title={t("rivalry.flipping.title")}
        detail={flipTeaser(closest)}
      >
        <FlipList closest={closest} onOpenRow={onOpenRow} />
      </Fold>
      <Fold
        testID="race-to-max"
        icon={Crown}
        title={t("rivalry.max.title")}
        detail={t("rivalry.max.teaser", { mine: left("me"), theirs: left("rival") })}
      >
        <RaceToMax duel={duel} />
      </Fold>
      <ListRow
        testID="new-race"
        title={t("rivalry.newRace")}
        before={<Flag color={palette.gold} size={18} />}
        onPress={onRace}
        style={styles.last}
      />
    </View>
  );
}

function flipTeaser({
  take: [take],
  defend: [defend],
}: ReturnType<typeof closestToFlipping>): string {
  if (take)
    return t("rivalry.flipping.takeTeaser", {
      skill: skillName(take.key),
      amount: exact(amountToOvertake(take)),
    });
  if (defend)
    return t("rivalry.flipping.defendTeaser", {
      skill: skillName(defend.key),
      amount: exact(defend.gap),
    });
  return t("rivalry.flipping.none");
}

type FoldProps = {
  testID: string;
  icon: LucideIcon;
  title: string;
  detail: string;
  children: ReactNode;
};

function Fold({ icon: Icon, children, ...row }: FoldProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <View style={surfaces.ruled}>
      <ListRow
        {...row}
        aria-expanded={isOpen}
        before={<Icon color={palette.gold} size={18} />}
        after={<Chevron color={palette.quiet} size={18} />}
        onPress={() => setOpen(!isOpen)}
        style={styles.head}
      />
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: gap.ms },
  head: { borderBottomWidth: 0, paddingVertical: gap.sm },
  last: { borderBottomWidth: 0, minHeight: 48 },
  body: { paddingBottom: gap.ms },
});
