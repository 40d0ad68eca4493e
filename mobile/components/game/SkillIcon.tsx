import { OVERALL, isKnownSkill, type KnownSkill, type SkillKey } from "@rivalry/core/game";
import type { LucideIconData } from "lucide-react-native";
import { __iconData as Anvil } from "lucide-react-native/icons/anvil";
import { __iconData as Axe } from "lucide-react-native/icons/axe";
import { __iconData as BicepsFlexed } from "lucide-react-native/icons/biceps-flexed";
import { __iconData as BowArrow } from "lucide-react-native/icons/bow-arrow";
import { __iconData as ChartNoAxesColumn } from "lucide-react-native/icons/chart-no-axes-column";
import { __iconData as CircleDot } from "lucide-react-native/icons/circle-dot";
import { __iconData as CookingPot } from "lucide-react-native/icons/cooking-pot";
import { __iconData as Feather } from "lucide-react-native/icons/feather";
import { __iconData as Fish } from "lucide-react-native/icons/fish";
import { __iconData as Flame } from "lucide-react-native/icons/flame";
import { __iconData as FlaskConical } from "lucide-react-native/icons/flask-conical";
import { __iconData as Footprints } from "lucide-react-native/icons/footprints";
import { __iconData as Gem } from "lucide-react-native/icons/gem";
import { __iconData as Hammer } from "lucide-react-native/icons/hammer";
import { __iconData as Heart } from "lucide-react-native/icons/heart";
import { __iconData as Orbit } from "lucide-react-native/icons/orbit";
import { __iconData as PawPrint } from "lucide-react-native/icons/paw-print";
import { __iconData as Pickaxe } from "lucide-react-native/icons/pickaxe";
import { __iconData as Sailboat } from "lucide-react-native/icons/sailboat";
import { __iconData as Shield } from "lucide-react-native/icons/shield";
import { __iconData as Skull } from "lucide-react-native/icons/skull";
import { __iconData as Sparkle } from "lucide-react-native/icons/sparkle";
import { __iconData as Sprout } from "lucide-react-native/icons/sprout";
import { __iconData as Sword } from "lucide-react-native/icons/sword";
import { __iconData as VenetianMask } from "lucide-react-native/icons/venetian-mask";
import { __iconData as WandSparkles } from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { ICON_GRID, LightIcon, outlineOf, type ICON_STROKE } from "@/components/ui/LightIcon";
import { palette, tints } from "@/constants/theme";

type Look = { icon: LucideIconData; tint: string };

const LOOKS: Record<KnownSkill, Look> = {
  attack: { icon: Sword, tint: tints.red },
  defence: { icon: Shield, tint: tints.blue },
  strength: { icon: BicepsFlexed, tint: tints.green },
  hitpoints: { icon: Heart, tint: tints.red },
  ranged: { icon: BowArrow, tint: tints.lime },
  prayer: { icon: Sparkle, tint: tints.yellow },
  magic: { icon: WandSparkles, tint: tints.sky },
  cooking: { icon: CookingPot, tint: tints.pink },
  woodcutting: { icon: Axe, tint: tints.sand },
  fletching: { icon: Feather, tint: tints.teal },
  fishing: { icon: Fish, tint: tints.sky },
  firemaking: { icon: Flame, tint: tints.orange },
  crafting: { icon: Gem, tint: tints.pink },
  smithing: { icon: Anvil, tint: tints.steel },
  mining: { icon: Pickaxe, tint: tints.teal },
  herblore: { icon: FlaskConical, tint: tints.green },
  agility: { icon: Footprints, tint: tints.blue },
  thieving: { icon: VenetianMask, tint: tints.pink },
  slayer: { icon: Skull, tint: tints.steel },
  farming: { icon: Sprout, tint: tints.lime },
  runecraft: { icon: Orbit, tint: tints.yellow },
  hunter: { icon: PawPrint, tint: tints.sand },
  construction: { icon: Hammer, tint: tints.orange },
  sailing: { icon: Sailboat, tint: tints.sky },
};

function lookOf(key: SkillKey): Look {
  if (key === OVERALL) return { icon: ChartNoAxesColumn, tint: palette.gold };
  return isKnownSkill(key) ? LOOKS[key] : { icon: CircleDot, tint: palette.quiet };
}

export function skillTint(key: SkillKey): string {
  return lookOf(key).tint;
}

export function SkillIcon({ skill, size = 18 }: { skill: SkillKey; size?: number }): ReactNode {
  const { icon, tint } = lookOf(skill);
  return <LightIcon icon={icon} color={tint} size={size} />;
}

type PlacedProps = Partial<typeof ICON_STROKE> & {
  skill: SkillKey;
  x: number;
  y: number;
  size: number;
};

/** The same as part of a larger drawing, with `ICON_STROKE` given to it or to a group around it. */
export function SkillPath({ skill, x, y, size, ...stroke }: PlacedProps): ReactNode {
  const { icon, tint } = lookOf(skill);
  const scale = size / ICON_GRID;
  return (
    <Path d={outlineOf(icon)} stroke={tint} transform={[scale, 0, 0, scale, x, y]} {...stroke} />
  );
}
