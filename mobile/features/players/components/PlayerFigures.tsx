import { totalLevel, totalXp, type Stats } from "@rivalry/core/game";
import type { ReactNode } from "react";

import { combatText } from "@/components/game/labels";
import { FigureStrip } from "@/components/ui/FigureStrip";
import type { TextKind } from "@/components/ui/Txt";
import { t } from "@/locales";
import { exact, short, spoken } from "@/locales/format";

type Props = { stats: Stats | null; kind?: TextKind };

export function PlayerFigures({ stats, kind }: Props): ReactNode {
  const [level, xp] = [totalLevel(stats), totalXp(stats)];
  return (
    <FigureStrip
      kind={kind}
      figures={[
        { label: t("game.totalLevel"), value: exact(level), spoken: spoken(level), tone: "gold" },
        { label: t("game.totalXp"), value: short(xp), spoken: spoken(xp) },
        { label: t("game.combat"), value: combatText(stats) },
      ]}
    />
  );
}
