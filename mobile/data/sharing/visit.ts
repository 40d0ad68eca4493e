import type { Database } from "../database";
import type { Sender } from "./account";

/** One exchange with the server: the data that it began with, and the account that it speaks for. */
export type Visit = { db: Database; send: Sender; userId: string };
