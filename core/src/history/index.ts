export * from "./gain.ts";
export * from "./snapshot.ts";
