export * from "./clan.ts";
export * from "./limits.ts";
export * from "./roster.ts";
export * from "./rosterRenames.ts";
