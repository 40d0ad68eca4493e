import { slugOf } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { Chip } from "@/components/ui/Chip";
import { ChipStrip } from "@/components/ui/ChipStrip";
import { Column } from "@/components/ui/layout";
import { Segments } from "@/components/ui/Segments";
import type { Records } from "@/data/storage/records";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

import type { Scale } from "../utils/traces";

type Props = {
  playerId: string;
  rivalId: string | null;
  scale: Scale;
  onRival: (id: string | null) => void;
  onScale: (scale: Scale) => void;
};

/** Puts one of the player's rivals on the chart. */
export function RivalPicker({ playerId, rivalId, scale, onRival, onScale }: Props): ReactNode {
  const rivals = useTracker(useShallow((state) => rivalsOf(state, playerId)));
  if (rivals.length === 0) return null;
  return (
    <Column>
      <ChipStrip label={t("chart.compare")}>
        <Chip label={t("chart.alone")} chosen={rivalId === null} onPress={() => onRival(null)} />
        {rivals.map(({ id, name, nameKey }) => (
          <Chip
            key={id}
            testID={`chart-rival-${slugOf(nameKey)}`}
            label={t("chart.versus", { name })}
            chosen={id === rivalId}
            onPress={() => onRival(id)}
          />
        ))}
      </ChipStrip>
      {rivalId !== null && <ScalePicker scale={scale} onScale={onScale} />}
    </Column>
  );
}

export function ScalePicker({ scale, onScale }: Pick<Props, "scale" | "onScale">): ReactNode {
  const segments = (["total", "gain"] as const).map((value) => ({
    value,
    label: t(`chart.scales.${value}`),
    testID: `scale-${value}`,
  }));
  return <Segments label={t("chart.scale")} segments={segments} value={scale} onChange={onScale} />;
}

function rivalsOf({ rivalries, players }: Records, id: string): TrackedPlayer[] {
  return [...rivalries.values()].flatMap(({ meId, rivalId }) => {
    if (meId !== id && rivalId !== id) return [];
    return players.get(meId === id ? rivalId : meId) ?? [];
  });
}
