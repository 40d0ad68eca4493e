import { readFileSync } from "node:fs";

import { BackupError, MAX_BACKUP_BYTES, checksumAfter } from "@rivalry/core/backup";
import { scheduleRace } from "@rivalry/core/race";
import { inventHistory, inventNames } from "@rivalry/testing/histories";
import { idOf, savedEntries } from "@rivalry/testing/savedData";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { ROOT_KEY, spacePrefix } from "@/constants/storageKeys";
import { restoreBackup } from "@/data/backup/restoreBackup";
import { writeBackup } from "@/data/backup/writeBackup";
import { readFeedSlice } from "@/data/feed/readFeed";
import { replaceAllData } from "@/data/open";
import { currentDatabase } from "@/data/database";
import { readSnapshots } from "@/data/storage/archive";
import { defaultDocuments } from "@/data/storage/documents";
import { useTracker } from "@/data/store";
import { transact } from "@/data/transact";

import { openPhone } from "./phone";

const END = Date.UTC(2027, 0, 6);
const OTTER = idOf("Moss Otter");
const CHUNK_KEY = `history/${OTTER}/0`;
const player = (name, count, seed = count) => ({
  name,
  history: inventHistory({ seed, count, endAt: END }),
});

const SAVED = savedEntries({
  me: "Moss Otter",
  players: [player("Moss Otter", 5), player("Tin Heron", 2)],
  rivalries: [["Moss Otter", "Tin Heron"]],
  clans: [{ name: "Bog Länterns 🏮", members: ["Moss Otter", "Tin Heron"] }],
  races: [
    {
      ...scheduleRace({ skillKey: "mining", targetXp: 1_000, durationDays: 1 }, [
        "Moss Otter",
        "Tin Heron",
      ]),
      id: "race",
      createdAt: END,
      playerIds: [OTTER, idOf("Tin Heron")],
      remoteId: null,
      isMine: true,
    },
  ],
  events: "earned",
});
const OTHER_PHONE = savedEntries({ players: [player("Reed Pike", 3)] });

/** Opens a phone that has stored these entries. */
async function openStorage(entries = []) {
  const phone = await openPhone();
  await phone.restart(entries);
  return phone.storage;
}

async function exported() {
  const pieces = [];
  await writeBackup((text) => pieces.push(text));
  return pieces.join("");
}

async function backupOf(entries) {
  await openStorage(entries);
  return exported();
}

function fileOf(content) {
  const bytes = Buffer.from(content);
  const file = {
    size: bytes.length,
    largestRead: 0,
    async read(start, length) {
      file.largestRead = Math.max(file.largestRead, length);
      return bytes.subarray(start, start + length);
    },
  };
  return file;
}

/** The stored values by key, whichever space holds them. */
function contentOf(entries) {
  const defaults = Object.entries(defaultDocuments()).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  const values = [...defaults, ...entries].filter(([key]) => key !== ROOT_KEY);
  return new Map(values.map(([key, value]) => [key.replace(/^rivalry\/\d+\//, ""), value]));
}

function expectSameValues(entries, expected) {
  const [found, wanted] = [contentOf(entries), contentOf(expected)];
  expect([...found.keys()].sort()).toEqual([...wanted.keys()].sort());
  for (const [key, text] of wanted) {
    if (found.get(key) !== text) expect(JSON.parse(found.get(key))).toEqual(JSON.parse(text));
  }
}

/** Changes a backup's values and closes it anew, so that its count and checksum are right. */
function edited(backup, edit) {
  const [header, ...values] = backup.split("\n").slice(0, -2);
  const lines = [
    header,
    ...edit(values.map((line) => JSON.parse(line))).map((value) => JSON.stringify(value)),
  ];
  const checksum = lines.reduce((sum, line) => checksumAfter(line, sum), undefined);
  return [...lines, JSON.stringify({ count: lines.length - 1, checksum }), ""].join("\n");
}

const withValue = (key, change) => (values) =>
  values.map(([own, value]) => [own, own === key ? change(value) : value]);

describe("export, delete all, restore", () => {
  async function expectRoundTrip(entries) {
    const storage = await openStorage(entries);
    const { feedRevision, ...before } = useTracker.getState();
    const file = fileOf(await exported());
    await replaceAllData(async () => undefined);
    expect(useTracker.getState().players.size).toBe(0);

    await restoreBackup(file);
    expectSameValues(storage.values, entries);
    expect(useTracker.getState()).toEqual({ ...before, feedRevision });
    return file;
  }

  test("gives back every stored value", () => expectRoundTrip(SAVED));

  test("gives back 200 players with two years of history, a small piece at a time", async () => {
    // One history is packed, and copied for everyone.
    const names = inventNames(200);
    const model = savedEntries({ players: [player("Moss Otter", 730)] }).filter(([key]) =>
      key.includes(OTTER),
    );
    const entries = new Map(
      savedEntries({ players: names.map((name) => ({ name, history: [] })) }),
    );
    for (const name of names) {
      const rename = (text) => text.replaceAll(OTTER, idOf(name)).replace("Moss Otter", name);
      model.forEach(([key, value]) => entries.set(rename(key), rename(value)));
    }

    const file = await expectRoundTrip(entries);
    expect(file.size).toBeGreaterThan(25e6);
    expect(file.largestRead).toBeLessThan(1e6);
  });

  test("leaves out a damaged value, so that the rest can still be restored", async () => {
    const damaged = [CHUNK_KEY, "events/0"].map((key) => [spacePrefix(1) + key, "{broken"]);
    const backup = await backupOf([...SAVED, ...damaged]);
    expect(useTracker.getState().problem).toBe("damaged");

    await openStorage();
    await restoreBackup(fileOf(backup));
    expect(useTracker.getState()).toMatchObject({ problem: null, settings: { meId: OTTER } });
  });

  test("takes nothing from outside the tracker's own data", async () => {
    const strangers = [
      ["token", "secret"],
      [`${spacePrefix(1)}history/gone/0`, '"secret"'],
    ];
    expect(await backupOf([...SAVED, ...strangers])).not.toContain("secret");
  });
});

describe("a restore refuses, and keeps the old data whole", () => {
  async function expectRefusal(file, fault) {
    const storage = await openStorage(OTHER_PHONE);
    await expect(restoreBackup(file)).rejects.toMatchObject({ fault });
    expect(storage.values).toEqual(new Map(OTHER_PHONE));
    expect(useTracker.getState().status).toBe("ready");
  }

  test.each([
    ["an empty file", "notBackup", () => ""],
    ["other JSON", "notBackup", () => '{"format":"other","version":1}\n'],
    ["a newer version", "newer", () => '{"format":"rivalry-tracker-backup","version":3}\n'],
    ["a file with no closing line", "damaged", (text) => text.replace(/[^\n]+\n$/, "")],
    ["a changed digit", "damaged", (text) => text.replace('"targetXp":1000', '"targetXp":2000')],
    ["two backups in one file", "damaged", (text) => text + text],
    ["an endless line", "damaged", (text) => `${text.split("\n")[0]}\n${"[".repeat(3e6)}`],
  ])("%s", async (_, fault, change) => expectRefusal(fileOf(change(await backupOf(SAVED))), fault));

  test.each([
    ["a key that is not ours", (values) => [...values, ["../root", {}]]],
    [
      "a journal",
      (values) => [...values, ["changes/0", { partCount: 1, changes: [["index", null]] }]],
    ],
    [
      "a stranger's history",
      (values) => [...values, ["history/x/0", new Map(values).get(CHUNK_KEY)]],
    ],
    ["a value twice", (values) => [...values, values.at(-1)]],
    ["no index", (values) => values.slice(1)],
    ["a missing record", (values) => values.filter(([key]) => key !== "races/race")],
    ["a record under another's key", withValue("races/race", (race) => ({ ...race, id: "x" }))],
    ["history of the wrong shape", withValue(CHUNK_KEY, (chunk) => ({ ...chunk, stats: {} }))],
    ["a feed that is not there", withValue("index", (index) => ({ ...index, feedPages: 400_000 }))],
  ])("%s, though the checksum is right", async (_, edit) =>
    expectRefusal(fileOf(edited(await backupOf(SAVED), edit)), "damaged"),
  );

  test("an oversized file, without reading it", async () => {
    const file = Object.assign(fileOf(await backupOf(SAVED)), { size: MAX_BACKUP_BYTES + 1 });
    await expectRefusal(file, "tooLarge");
    expect(file.largestRead).toBeLessThanOrEqual(1_024);
  });
});

test.each(["maxWrites", "fullAfterWrites"])(
  "a restore that stops after any write (%s) leaves the old data or the new",
  async (limit) => {
    const file = fileOf(await backupOf(SAVED));
    for (let writes = 0, isRestored = false; !isRestored; writes++) {
      const storage = await openStorage(OTHER_PHONE);
      storage[limit] = writes;
      isRestored = await restoreBackup(file).then(
        () => true,
        () => false,
      );
      expectSameValues(
        (await openStorage(storage.values)).values,
        isRestored ? SAVED : OTHER_PHONE,
      );
    }
  },
);

describe("any file is restored in working order or refused with a cause", () => {
  /** True where the file was taken. */
  async function tryRestore(content) {
    const storage = await openStorage(OTHER_PHONE);
    const error = await restoreBackup(fileOf(content)).catch((refusal) => refusal);
    if (error) {
      expect(error).toBeInstanceOf(BackupError);
      expect(storage.values).toEqual(new Map(OTHER_PHONE));
    }
    const { disk } = currentDatabase();
    const { players, feedPages } = useTracker.getState();
    for (const restored of players.values()) await readSnapshots(disk, restored);
    await readFeedSlice(disk, feedPages, "everyone", null);
    expect(useTracker.getState()).toMatchObject({ status: "ready", problem: null });
    return !error;
  }

  test("with bytes cut out or put in", async () => {
    const bytes = Buffer.from(await backupOf(SAVED));
    const place = fc.oneof(fc.nat(200), fc.nat(bytes.length - 100));
    await fc.assert(
      fc.asyncProperty(place, fc.nat(40), fc.uint8Array(), async (start, cut, put) => {
        const changed = Buffer.concat([bytes.subarray(0, start), put, bytes.subarray(start + cut)]);
        expect(await tryRestore(changed)).toBe(changed.equals(bytes));
      }),
      { numRuns: 200 },
    );
  });

  test("with any part of a value replaced, under a checksum that is right", async () => {
    const backup = await backupOf(SAVED);
    const replaced = (json, [step, ...path], value) => {
      const keys = json && typeof json === "object" ? Object.keys(json) : [];
      if (step === undefined || keys.length === 0) return value;
      const key = keys[step % keys.length];
      return Object.assign(json, { [key]: replaced(json[key], path, value) });
    };
    const path = fc.array(fc.nat(), { minLength: 3, maxLength: 6 });
    const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.integer(), fc.string());
    await fc.assert(
      fc.asyncProperty(path, value, async (steps, json) => {
        await tryRestore(edited(backup, (values) => replaced(values, steps, json)));
      }),
      { numRuns: 300 },
    );
  });
});

test("a restore does not forget that this phone has signed in since", async () => {
  await openStorage();
  await transact((draft) => void (draft.sharing = { ...draft.sharing, account: "signedOut" }));
  await restoreBackup(
    fileOf(readFileSync(new URL("../formats/backup-1.0.0.jsonl", import.meta.url))),
  );
  expect(useTracker.getState().sharing.account).toBe("signedOut");
});

test("a backup made by release 1.0.0 restores", async () => {
  await openStorage();
  await restoreBackup(
    fileOf(readFileSync(new URL("../formats/backup-1.0.0.jsonl", import.meta.url))),
  );

  const { players, rivalries, clans, races, settings, feedPages, problem } = useTracker.getState();
  const { disk } = currentDatabase();
  const me = players.get(settings.meId);
  const snapshots = await readSnapshots(disk, me);
  expect(problem).toBeNull();
  expect([me.name, players.size, rivalries.size]).toEqual(["Moss Otter", 2, 1]);
  expect(snapshots.map(({ skills }) => skills.fishing.xp)).toEqual([700_000, 710_000, 750_000]);
  expect([...clans.values()]).toMatchObject([{ name: "Bog Lanterns" }]);
  expect([...races.values()]).toMatchObject([{ status: "finished", winnerName: "Moss Otter" }]);
  expect(settings.mutedTypes).toEqual(["milestone"]);
  const { events } = await readFeedSlice(disk, feedPages, "everyone", null);
  expect(events.map(({ type }) => type)).toEqual(["leadChange", "raceResult", "levelUp"]);
});
