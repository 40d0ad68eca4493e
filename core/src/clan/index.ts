export * from "./clan.ts";
