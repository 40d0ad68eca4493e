export * from "./csv.ts";
export * from "./lastProgress.ts";
export * from "./leaderboard.ts";
export * from "./measure.ts";
export * from "./placesMoved.ts";
export * from "./standings.ts";
export * from "./totals.ts";
