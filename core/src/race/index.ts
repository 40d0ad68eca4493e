export * from "./judge.ts";
export * from "./race.ts";
