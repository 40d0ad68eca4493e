export * from "./guide.ts";
export type { TrainingMethod } from "./method.ts";
