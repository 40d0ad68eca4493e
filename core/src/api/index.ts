export * from "./account.ts";
export * from "./challenges.ts";
export * from "./common.ts";
export * from "./errors.ts";
export * from "./events.ts";
export * from "./races.ts";
