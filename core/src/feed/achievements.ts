import { z } from "zod";

import { MAX_LEVEL, OVERALL, XP_MILESTONES, type SkillKey, type SkillStat } from "../game/index.ts";

const TOTAL_LEVEL_STEP = 100;

/** `playerId` is null on an event that a partner shared. */
const achiever = z.object({ playerId: z.string().nullable(), playerName: z.string() });
type Achiever = z.infer<typeof achiever>;

const levelUp = achiever.extend({ type: z.literal("levelUp"), skillKey: z.string() });
const milestone = achiever.extend({ type: z.literal("milestone"), skillKey: z.string() });

export const achievementSchema = z.discriminatedUnion("type", [
  levelUp.extend({ level: z.int() }),
  z.discriminatedUnion("kind", [
    milestone.extend({ kind: z.enum(["maxLevel", "totalLevel"]), level: z.int() }),
    milestone.extend({ kind: z.literal("xp"), xp: z.int() }),
  ]),
]);
export type Achievement = z.infer<typeof achievementSchema>;

/** An achievement as the server carries it, with its level or XP as `value`. */
export type CompactAchievement = { type: Achievement["type"]; skillKey: SkillKey; value: number };

export function compactAchievement(achievement: Achievement): CompactAchievement {
  const { type, skillKey } = achievement;
  return { type, skillKey, value: "xp" in achievement ? achievement.xp : achievement.level };
}

export function expandAchievement(
  { type, skillKey, value }: CompactAchievement,
  { playerId, playerName }: Achiever,
): Achievement {
  const common = { playerId, playerName, skillKey };
  if (type === "levelUp") return { ...common, type, level: value };
  if (skillKey === OVERALL) return { ...common, type, kind: "totalLevel", level: value };
  if (value === MAX_LEVEL) return { ...common, type, kind: "maxLevel", level: value };
  return { ...common, type, kind: "xp", xp: value };
}

type Progress = Pick<SkillStat, "level" | "xp">;

/** The level-ups and milestones between two real values of one skill, or of Overall. */
export function achievementsBetween(
  skillKey: SkillKey,
  from: Progress,
  to: Progress,
  player: Achiever,
): Achievement[] {
  const reached = (type: Achievement["type"], values: readonly number[]): Achievement[] =>
    values.map((value) => expandAchievement({ type, skillKey, value }, player));
  const levels = countUp(from.level, to.level);
  if (skillKey === OVERALL) {
    const hundreds = levels.filter((level) => level % TOTAL_LEVEL_STEP === 0);
    return reached("milestone", hundreds);
  }

  const realLevels = levels.filter((level) => level <= MAX_LEVEL);
  const xpMarks = XP_MILESTONES.filter((xp) => from.xp < xp && xp <= to.xp);
  return [
    ...reached("levelUp", realLevels),
    ...reached("milestone", levels.includes(MAX_LEVEL) ? [MAX_LEVEL, ...xpMarks] : xpMarks),
  ];
}

/** The whole numbers above `from`, up to and including `to`. */
function countUp(from: number, to: number): number[] {
  return Array.from({ length: Math.max(0, to - from) }, (_, index) => from + 1 + index);
}
