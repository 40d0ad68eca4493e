export * from "./judge.ts";
export * from "./race.ts";
export * from "./racerChanges.ts";
export * from "./reading.ts";
export * from "./recount.ts";
export * from "./standing.ts";
export * from "./typedTerms.ts";
