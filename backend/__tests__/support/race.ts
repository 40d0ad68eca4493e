import { TABLE_PATHS } from "@rivalry/core/hiscores";
import { vi } from "vitest";

import { TERMS } from "./client.ts";
import { startWorld } from "./world.ts";

/** Two partners. Otter starts races and reads them, and Heron asks for verdicts. */
export async function startRacers(database, options?) {
  const world = await startWorld(database, options);
  const pair = await world.partners();
  const request = { ...TERMS, challengeId: pair.challengeId };
  return {
    ...world,
    ...pair,
    request,
    start: (more = {}) => pair.otter.ok("POST /races", { ...request, ...more }),
    judge: ({ id }) => pair.heron.ok(`POST /races/${id}/judge`),
    read: ({ id }) => pair.otter.ok(`GET /races/${id}`),
    rename: (user, playerName) =>
      user.call(`PUT /challenges/${pair.challengeId}/name`, { playerName }),
  };
}

export const gainsOf = (race) => race.participants.map((one) => one.currentXp - one.startXp);

export const relayed = (name) =>
  `GET /hiscores${TABLE_PATHS.main}?player=${encodeURIComponent(name)}`;

/** Keeps every request to the hiscores waiting until `release`. */
export function holdReplies(hiscores) {
  const answer = hiscores.get;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const held = vi
    .spyOn(hiscores, "get")
    .mockImplementation((url) => released.then(() => answer(url)));
  return {
    release,
    untilHeld: (count) => vi.waitUntil(() => held.mock.calls.length >= count, 30_000),
  };
}
