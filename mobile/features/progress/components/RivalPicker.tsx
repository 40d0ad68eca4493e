import { slugOf } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { palette } from "@/constants/theme";
import type { Records } from "@/data/storage/records";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

type Props = {
  playerId: string;
  rival: TrackedPlayer | undefined;
  onChange: (id: string | undefined) => void;
  style?: StyleProp<ViewStyle>;
};

/** Puts one of the player's rivals, or me, on the chart. */
export function RivalPicker({ playerId, rival, onChange, style }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const rivals = useTracker(useShallow((state) => rivalsOf(state, playerId)));
  if (rivals.length === 0 && !rival) return null;
  return (
    <>
      <Chip
        testID="rival-picker"
        label={rival ? t("chart.versus", { name: rival.name }) : t("chart.compare")}
        after={<ChevronDown color={palette.quiet} size={16} />}
        onPress={() => setOpen(true)}
        style={style}
      />
      {isOpen && (
        <Sheet title={t("chart.compareWith")} onClose={() => setOpen(false)}>
          <Column role="radiogroup" aria-label={t("chart.compareWith")}>
            {[undefined, ...rivals].map((other) => (
              <Chip
                key={other?.id ?? ""}
                testID={other ? `chart-rival-${slugOf(other.nameKey)}` : "chart-alone"}
                label={other?.name ?? t("chart.nobody")}
                chosen={other?.id === rival?.id}
                onPress={() => {
                  setOpen(false);
                  onChange(other?.id);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

function rivalsOf({ rivalries, players, settings }: Records, playerId: string): TrackedPlayer[] {
  const pairs = [...rivalries.values()].map(({ meId, rivalId }) => [meId, rivalId]);
  const ids = new Set([settings.meId, ...pairs.filter((pair) => pair.includes(playerId)).flat()]);
  ids.delete(playerId);
  return [...ids].flatMap((id) => players.get(id ?? "") ?? []);
}
