import { KNOWN_ACTIVITIES, type ActivityKey } from "./activities.ts";
import { KNOWN_BOSSES, type BossKey } from "./bosses.ts";
import { KNOWN_SKILLS, OVERALL, skillName, type SkillKey } from "./skills.ts";
import { findRow, isSameRow, plainSpelling } from "./spelling.ts";
import { visibleSkill, type Stats } from "./stats.ts";

export type SkillMetric = { kind: "skill"; key: SkillKey };
export type BossMetric = { kind: "boss"; key: BossKey };
export type ActivityMetric = { kind: "activity"; key: ActivityKey };

/** One row of the hiscores. Each kind has its own type of key, so one cannot pass for another. */
export type Metric = SkillMetric | BossMetric | ActivityMetric;
export type MetricKind = Metric["kind"];

export const METRIC_KINDS: readonly MetricKind[] = ["skill", "boss", "activity"];
export const OVERALL_METRIC: SkillMetric = { kind: "skill", key: OVERALL };

/** Where `Stats` keeps each kind. */
export const STATS_FIELDS = { skill: "skills", boss: "bosses", activity: "activities" } as const;

const CATALOGUES: Record<MetricKind, readonly string[]> = {
  skill: KNOWN_SKILLS,
  boss: KNOWN_BOSSES,
  activity: KNOWN_ACTIVITIES,
};

export function metricName(metric: Metric): string {
  return metric.kind === "skill" ? skillName(metric.key) : metric.key;
}

export function isSameMetric(one: Metric, other: Metric): boolean {
  return one.kind === other.kind && isSameRow(one.key, other.key);
}

/** `value` is XP or a count. Null is a figure that the hiscores do not give. */
export type Figures = { value: number | null; level: number | null; rank: number | null };

export function figuresOf(stats: Stats | null, metric: Metric): Figures {
  const ranked = (rank: number): number | null => (rank > 0 ? rank : null);
  if (metric.kind === "skill") {
    const skill = visibleSkill(stats, metric.key);
    if (skill) return { value: skill.xp, level: skill.level, rank: ranked(skill.rank) };
  } else {
    const row = stats && findRow(stats[STATS_FIELDS[metric.kind]], metric.key);
    if (row && row.count >= 0) return { value: row.count, level: null, rank: ranked(row.rank) };
  }
  return { value: null, level: null, rank: null };
}

/** Every metric of a kind that any of the readings lists, without Overall, in the game's order. */
export function metricsOf<Kind extends MetricKind>(
  kind: Kind,
  readings: readonly (Stats | null)[],
): Extract<Metric, { kind: Kind }>[] {
  const order = [...CATALOGUES[kind]];
  const catalogued = new Set(order.map(plainSpelling));
  const listed = new Set<string>();
  for (const stats of readings) {
    const keys = Object.keys(stats?.[STATS_FIELDS[kind]] ?? {}).reverse();
    keys.forEach((key, index) => {
      if (key === OVERALL || listed.has(plainSpelling(key))) return;
      listed.add(plainSpelling(key));
      if (catalogued.has(plainSpelling(key))) return;
      // A row that the catalogue lacks goes before the row that followed it in its own reading.
      const follower = order.findIndex((other) => isSameRow(other, keys[index - 1] ?? ""));
      order.splice(follower === -1 ? order.length : follower, 0, key);
    });
  }
  return order
    .filter((key) => listed.has(plainSpelling(key)))
    .map((key) => ({ kind, key }) as Extract<Metric, { kind: Kind }>);
}
