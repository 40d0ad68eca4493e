import type { SharedEvent } from "@rivalry/core/api";
import type { Kysely } from "kysely";

/** Moments are epoch milliseconds. A `…Hash` is keyed with the server's secret. */
export type Tables = {
  accounts: { id: string; identityHash: string; pushToken: string | null; createdAt: number };
  sessions: { tokenHash: string; userId: string; expiresAt: number };
  codes: { identityHash: string; clientHash: string; codeHash: string; expiresAt: number };
  nonces: { nonceHash: string; expiresAt: number };
  counters: { subjectHash: string; count: number; expiresAt: number };
  challenges: ChallengeRow;
  races: RaceRow;
  racers: RacerRow;
  events: EventRow;
};

export type ChallengeRow = {
  id: string;
  clientId: string | null;
  /** "expired" is never stored: it is an open challenge past `expiresAt`. */
  status: "open" | "accepted" | "revoked";
  challengerUserId: string;
  challengerPlayerName: string;
  createdAt: number;
  expiresAt: number;
  acceptedByUserId: string | null;
  acceptedPlayerName: string | null;
  acceptedAt: number | null;
  endedAt: number | null;
};

export type RaceRow = {
  id: string;
  clientId: string | null;
  challengeId: string;
  creatorId: string;
  opponentId: string;
  /** A `RaceState` as JSON. */
  state: string;
  createdAt: number;
  /** When it closed or, while it is open, when it will expire. */
  closesAt: number;
  /** When it is to be read next. Null once it has ended. */
  dueAt: number | null;
  /** Since when a start, a verdict or a phone has been waiting for a reading. */
  requestedAt: number | null;
  /** No process may claim it before this. */
  nextJudgeAt: number;
};

export type RacerRow = {
  raceId: string;
  /** The racer's index in the race's `participants`. */
  place: number;
  nameKey: string;
  /** The rest of a `RacerAccount` as JSON. */
  account: string;
  expiresAt: number;
};

export type EventRow = Omit<SharedEvent, "isMine"> & { userId: string; nameKey: string };

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Database = { db: Db; dialect: "sqlite" | "postgres" };
