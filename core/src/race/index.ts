export * from "./judge.ts";
export * from "./race.ts";
export * from "./standing.ts";
export * from "./typedTerms.ts";
