export * from "./httpSource.ts";
export * from "./reply.ts";
export * from "./source.ts";
