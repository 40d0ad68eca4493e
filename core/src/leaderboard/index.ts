export * from "./measure.ts";
export * from "./standings.ts";
export * from "./totals.ts";
