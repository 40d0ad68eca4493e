export * from "./doubt.ts";
export * from "./lookUp.ts";
export * from "./player.ts";
export * from "./reading.ts";
export * from "./schedule.ts";
