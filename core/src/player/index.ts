export * from "./manualSnapshot.ts";
export * from "./player.ts";
export * from "./reading.ts";
export * from "./schedule.ts";
