import { OVERALL, isKnownSkill, type KnownSkill, type SkillKey } from "@rivalry/core/game";
import type { LucideIcon } from "lucide-react-native";
import Anvil from "lucide-react-native/icons/anvil";
import Axe from "lucide-react-native/icons/axe";
import BicepsFlexed from "lucide-react-native/icons/biceps-flexed";
import BowArrow from "lucide-react-native/icons/bow-arrow";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Feather from "lucide-react-native/icons/feather";
import Fish from "lucide-react-native/icons/fish";
import Flame from "lucide-react-native/icons/flame";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Footprints from "lucide-react-native/icons/footprints";
import Gem from "lucide-react-native/icons/gem";
import Hammer from "lucide-react-native/icons/hammer";
import Heart from "lucide-react-native/icons/heart";
import Orbit from "lucide-react-native/icons/orbit";
import PawPrint from "lucide-react-native/icons/paw-print";
import Pickaxe from "lucide-react-native/icons/pickaxe";
import Sailboat from "lucide-react-native/icons/sailboat";
import Shield from "lucide-react-native/icons/shield";
import Skull from "lucide-react-native/icons/skull";
import Sparkle from "lucide-react-native/icons/sparkle";
import Sprout from "lucide-react-native/icons/sprout";
import Sword from "lucide-react-native/icons/sword";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";

import { palette, tints } from "@/constants/theme";

type Look = { Icon: LucideIcon; tint: string };

const LOOKS: Record<KnownSkill, Look> = {
  attack: { Icon: Sword, tint: tints.red },
  defence: { Icon: Shield, tint: tints.blue },
  strength: { Icon: BicepsFlexed, tint: tints.green },
  hitpoints: { Icon: Heart, tint: tints.red },
  ranged: { Icon: BowArrow, tint: tints.lime },
  prayer: { Icon: Sparkle, tint: tints.yellow },
  magic: { Icon: WandSparkles, tint: tints.sky },
  cooking: { Icon: CookingPot, tint: tints.pink },
  woodcutting: { Icon: Axe, tint: tints.sand },
  fletching: { Icon: Feather, tint: tints.teal },
  fishing: { Icon: Fish, tint: tints.sky },
  firemaking: { Icon: Flame, tint: tints.orange },
  crafting: { Icon: Gem, tint: tints.pink },
  smithing: { Icon: Anvil, tint: tints.steel },
  mining: { Icon: Pickaxe, tint: tints.teal },
  herblore: { Icon: FlaskConical, tint: tints.green },
  agility: { Icon: Footprints, tint: tints.blue },
  thieving: { Icon: VenetianMask, tint: tints.pink },
  slayer: { Icon: Skull, tint: tints.steel },
  farming: { Icon: Sprout, tint: tints.lime },
  runecraft: { Icon: Orbit, tint: tints.yellow },
  hunter: { Icon: PawPrint, tint: tints.sand },
  construction: { Icon: Hammer, tint: tints.orange },
  sailing: { Icon: Sailboat, tint: tints.sky },
};

function lookOf(key: SkillKey): Look {
  if (key === OVERALL) return { Icon: ChartNoAxesColumn, tint: palette.gold };
  return isKnownSkill(key) ? LOOKS[key] : { Icon: CircleDot, tint: palette.quiet };
}

export function skillTint(key: SkillKey): string {
  return lookOf(key).tint;
}

export function SkillIcon({ skill, size = 18 }: { skill: SkillKey; size?: number }): ReactNode {
  const { Icon, tint } = lookOf(skill);
  return <Icon color={tint} size={size} />;
}
