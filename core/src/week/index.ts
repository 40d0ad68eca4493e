export * from "./week.ts";
