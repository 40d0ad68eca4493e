export * from "./achievements.ts";
export * from "./event.ts";
export * from "./raceResult.ts";
export * from "./rows.ts";
