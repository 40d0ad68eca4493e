import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { openPhone, state } from "./phone";

const SAMPLE = JSON.parse(
  readFileSync(new URL("../formats/storage-1.0.0.json", import.meta.url), "utf8"),
);

/** Opens 1.0.0's data with a change to the value whose key has this part. */
async function openWith(part, change) {
  const key = Object.keys(SAMPLE).find((one) => one.includes(part));
  const value = JSON.parse(SAMPLE[key]);
  const entries = { ...SAMPLE, [key]: JSON.stringify({ ...value, ...change(value) }) };
  await (await openPhone()).restart(new Map(Object.entries(entries)));
  expect(state().problem).toBeNull();
}

test("1.0.0's links and partnerships open as challenges", async () => {
  const link = { id: "link", url: "https://rivalry.test/challenge/link", expiresAt: 9 };
  const names = { myName: "Moss Otter", partnerName: "Tin Heron" };
  const partnership = {
    id: "pair",
    userId: "u",
    rivalryId: "r",
    mySide: "rival",
    since: 5,
    ...names,
  };
  const kept = { account: "signedIn", feedCursor: { page: 0, eventId: "e" } };
  const invitation = { id: "offer", name: "Moss Otter" };
  await openWith("/sharing", () => ({
    ...kept,
    partnerships: [partnership],
    waiting: [{ ...link, partnerName: null }],
    endedRaceIds: ["gone"],
    invitation,
  }));

  expect(state().sharing).toEqual({
    ...kept,
    userIds: ["u"],
    challenges: [
      { ...link, status: "open" },
      { ...partnership, status: "accepted" },
    ],
    deletedRaceIds: ["gone"],
    pendingAccept: invitation,
    unseenUpdates: [],
  });
});

test.each([
  ["was never sent", ({ id }) => ({ remoteId: id }), { remoteId: null }],
  [
    "came from the rival",
    ({ id }) => ({ remoteId: id, isMine: false }),
    { remoteId: expect.any(String) },
  ],
  ["ran out", () => ({ status: "expired" }), { calledOff: null }],
  [
    "was cut short",
    ({ endAt }) => ({ status: "expired", endAt: endAt - 1 }),
    { calledOff: "unknown" },
  ],
  [
    "never started",
    () => ({ status: "expired", startAt: null, endAt: null }),
    { calledOff: "unknown" },
  ],
])("1.0.0's race that %s opens as such", async (_, change, expected) => {
  await openWith("/races/", change);
  expect([...state().races.values()]).toMatchObject([expected]);
});
