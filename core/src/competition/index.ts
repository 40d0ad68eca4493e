export * from "./competition.ts";
export * from "./entrants.ts";
export * from "./lastClanSync.ts";
export * from "./result.ts";
export * from "./scores.ts";
