export * from "./leads.ts";
export * from "./rivalry.ts";
