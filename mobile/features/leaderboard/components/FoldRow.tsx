import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { STANDING_ROW_PT } from "@/components/game/standings/StandingRow";
import { surfaces } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useRowScale";
import { palette } from "@/constants/theme";
import { t } from "@/locales";

import type { Fold } from "../utils/listing";

type Props = { fold: Fold; count: number; isOpen: boolean; onPress: () => void };

export function FoldRow({ fold, count, isOpen, onPress }: Props): ReactNode {
  const text = t(`leaderboard.folds.${fold}`);
  const height = STANDING_ROW_PT * useRowScale();
  return (
    <Touchable
      label={`${text}, ${count}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.row, surfaces.ruled, { height }]}
    >
      <Txt kind="label" tone="quiet" tight grow>
        {text}
      </Txt>
      <Txt kind="label" tone="quiet" tight>
        {count}
      </Txt>
      <Icon icon={isOpen ? ChevronUp : ChevronDown} color={palette.quiet} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center", gap: 6 } });
