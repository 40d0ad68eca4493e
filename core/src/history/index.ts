export * from "./axes.ts";
export * from "./gain.ts";
export * from "./line.ts";
export * from "./pace.ts";
export * from "./snapshot.ts";
