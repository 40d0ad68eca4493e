export * from "./arrange.ts";
export * from "./compare.ts";
export * from "./gains.ts";
export * from "./leads.ts";
export * from "./prospects.ts";
export * from "./rivalry.ts";
export * from "./scoreOverTime.ts";
export * from "./trend.ts";
