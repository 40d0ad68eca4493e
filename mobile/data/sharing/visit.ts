import type { Session } from "../session";
import type { Sender } from "./account";

/** One exchange with the server: the data that it began with, and the account that it speaks for. */
export type Visit = { session: Session; send: Sender; userId: string };
