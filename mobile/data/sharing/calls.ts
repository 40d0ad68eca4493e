import {
  challengePageSchema,
  challengeSchema,
  challengeViewSchema,
  eventReceiptSchema,
  providerOfferSchema,
  sessionSchema,
  sharedEventPageSchema,
  sharedRacePageSchema,
  sharedRaceSchema,
  sharedStateSchema,
  type NewChallenge,
  type NewRace,
  type UploadedEvent,
} from "@rivalry/core/api";
import { z } from "zod";

import type { Call } from "@/lib/server";

const anyReply = z.unknown();

function get<Reply>(path: string, reply: z.ZodType<Reply>, query = {}): Call<Reply> {
  return { method: "GET", path, query, reply };
}

/** It always has a body: Android gives an empty POST a content type that the server refuses. */
function post<Reply>(path: string, reply: z.ZodType<Reply>, body = {}): Call<Reply> {
  return { method: "POST", path, body, reply };
}

function put<Reply>(path: string, reply: z.ZodType<Reply>, body: object): Call<Reply> {
  return { method: "PUT", path, body, reply };
}

function remove(path: string, query = {}): Call<unknown> {
  return { method: "DELETE", path, query, reply: anyReply };
}

/** Every call that the app makes to its server. */
export const calls = {
  requestCode: (email: string) => post("/auth/otp/request", anyReply, { email }),
  verifyCode: (email: string, code: string) =>
    post("/auth/otp/verify", sessionSchema, { email, code }),
  providerOffer: () => get("/auth/provider", providerOfferSchema),
  verifyIdToken: (idToken: string) => post("/auth/provider", sessionSchema, { idToken }),
  signOut: () => post("/auth/sign-out", anyReply),
  deleteAccount: () => remove("/me"),

  sharedState: () => get("/me/shared", sharedStateSchema),
  challenges: (cursor: string) => get("/challenges", challengePageSchema, { cursor }),
  challenge: (id: string) => get(`/challenges/${id}`, challengeViewSchema),
  newChallenge: (challenge: NewChallenge) => post("/challenges", challengeSchema, challenge),
  accept: (id: string, playerName: string) =>
    post(`/challenges/${id}/accept`, challengeSchema, { playerName }),
  rename: (id: string, playerName: string) =>
    put(`/challenges/${id}/name`, challengeSchema, { playerName }),
  endChallenge: (id: string, onlyIfOpen = false) => remove(`/challenges/${id}`, { onlyIfOpen }),

  races: (cursor: string) => get("/races", sharedRacePageSchema, { cursor }),
  race: (id: string) => get(`/races/${id}`, sharedRaceSchema),
  newRace: (race: NewRace) => post("/races", sharedRaceSchema, race),
  judge: (id: string) => post(`/races/${id}/judge`, sharedRaceSchema),

  events: (cursor?: string) => get("/events", sharedEventPageSchema, { scope: "everyone", cursor }),
  uploadEvents: (events: UploadedEvent[]) => post("/events", eventReceiptSchema, { events }),
};
