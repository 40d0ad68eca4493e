import { HOUR_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { expect, test } from "vitest";

import { readFeedSlice } from "@/data/feed/readFeed";
import { currentDatabase } from "@/data/database";
import { useTracker } from "@/data/store";

import { openPhone, skip } from "./phone";

const [OTTER, HERON] = [idOf("Moss Otter"), idOf("Tin Heron")];

function feedOf(count, isMine) {
  const events = Array.from({ length: count }, (_, i) => ({
    playerId: isMine(i) ? OTTER : HERON,
    playerName: "Someone",
    type: "levelUp",
    skillKey: "mining",
    level: i,
    occurredAt: i,
  }));
  return { players: [], events };
}

async function readAll(filter) {
  const events = [];
  for (let unread = useTracker.getState().feedPages; unread > 0;) {
    const slice = await readFeedSlice(currentDatabase().disk, unread, filter, OTTER);
    events.push(...slice.events);
    unread = slice.unreadPages;
  }
  return events;
}

test("reading slice by slice gives each event of a filter once, newest first", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(1_500), fc.integer({ min: 1, max: 400 }), async (count, every) => {
      await openPhone(feedOf(count, (i) => i % every === 0));
      const all = Array.from({ length: count }, (_, i) => count - 1 - i);
      const values = async (filter) => (await readAll(filter)).map(({ level }) => level);
      expect(await values("everyone")).toEqual(all);
      expect(await values("mine")).toEqual(all.filter((i) => i % every === 0));
    }),
    { numRuns: 25 },
  );
});

test("the first slice of 50,000 events reads only the pages that it shows", async () => {
  const { storage } = await openPhone(feedOf(50_000, (i) => i % 20_000 === 0));
  for (const [filter, pagesRead] of [
    ["everyone", 1],
    ["mine", 3],
  ]) {
    storage.keysRead.length = 0;
    await readFeedSlice(currentDatabase().disk, 500, filter, OTTER);
    expect(storage.keysRead.filter((key) => key.includes("events/"))).toHaveLength(pagesRead);
  }
});

test("an event of a later release's type is skipped, and kept when its page is written again", async () => {
  const history = [
    { stats: buildStats({ levels: { fishing: 69 } }), takenAt: Date.now() - HOUR_MS },
  ];
  const phone = await openPhone({
    ...feedOf(2, () => true),
    players: [{ name: "Moss Otter", history }],
  });
  const key = "rivalry/1/events/0";
  const page = [
    ...JSON.parse(phone.storage.values.get(key)),
    { id: "x", type: "petDrop", occurredAt: 5 },
  ];
  await phone.restart(new Map(phone.storage.values).set(key, JSON.stringify(page)));

  await phone.play("Moss Otter", buildStats({ levels: { fishing: 70 } }));
  expect((await readAll("everyone")).map(({ level }) => level)).toEqual([70, 1, 0]);
  expect([useTracker.getState().problem, phone.storage.values.get(key)]).toEqual([
    null,
    expect.stringContaining("petDrop"),
  ]);
});

test("a kill after any write of a sync neither loses its events nor doubles them", async () => {
  const names = ["Moss Otter", "Tin Heron"];
  const players = names.map((name, i) => ({
    name,
    history: [
      { stats: buildStats({ levels: { fishing: 69 + i } }), takenAt: Date.now() - HOUR_MS },
    ],
  }));
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const phone = await openPhone({ players, rivalries: [names] });
    phone.hiscores.set("Moss Otter", buildStats({ levels: { fishing: 71 } }));
    phone.storage.maxWrites = writes;
    await phone.pull(...names);
    wasKilled = phone.storage.writeCount === writes;

    skip(HOUR_MS);
    await phone.restart();
    await phone.pull(...names);
    expect(
      (await readAll("everyone")).map(({ type, level, leadXp }) => `${type} ${level ?? leadXp}`),
    ).toEqual(["leadChange 76818", "levelUp 71", "levelUp 70"]);
  }
});
