export * from "./bosses.ts";
export * from "./combat.ts";
export * from "./experience.ts";
export * from "./names.ts";
export * from "./skills.ts";
export * from "./stats.ts";
