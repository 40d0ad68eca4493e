import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import type { Change, Disk } from "../disk";
import type { Index } from "../records";
import { feedFromFormat1 } from "./feedFromFormat1";
import { playersFromFormat1 } from "./playersFromFormat1";
import { sharingFromFormat1 } from "./sharingFromFormat1";

const ids = z.array(z.string());
const indexSchema = z.object({
  players: z.array(z.tuple([z.string(), z.string()])),
  rivalries: ids,
  clans: ids,
  races: ids,
  feedPages: z.int(),
  departed: z.array(z.object({ id: z.string(), heirId: z.string().nullable() })),
});

const journalSchema = z.array(z.tuple([z.string(), z.boolean()]));

const settingsSchema = z
  .looseObject({ notify: z.record(z.string(), z.boolean()).default({}) })
  .transform(({ notify, ...settings }) => ({
    ...settings,
    mutedTypes: Object.keys(notify).filter((type) => !notify[type]),
  }));

const paceSchema = z
  .object({ pause: z.looseObject({}).nullable().default(null) })
  .transform(({ pause }) => ({ pause: pause && { ...pause, isRequired: true } }));

/** History stays where it is: a chunk of format 1 is one of format 2 that has no activities. */
export async function fromFormat1(disk: Disk): Promise<Change[]> {
  await finishJournal(disk);
  const index = await disk.readOne("index", indexSchema.parse);
  await feedFromFormat1(disk, index?.departed ?? []);

  const documents = {
    [storageKeys.index]: index && convertIndex(index),
    settings: await disk.readOne("settings", settingsSchema.parse),
    sync: await disk.readOne("pace", paceSchema.parse),
    pace: null,
  };
  return [
    ...Object.entries(documents).map(([key, json]): Change => [key, json && JSON.stringify(json)]),
    ...(await playersFromFormat1(disk)),
    ...(await sharingFromFormat1(disk)),
  ];
}

function convertIndex(index: z.infer<typeof indexSchema>): Index {
  const { players, rivalries, clans, races, feedPages, departed } = index;
  return {
    ids: { players: players.map(([id]) => id), rivalries, clans, races },
    names: players.map(([, name]) => name),
    feedPages,
    removedPlayers: departed.map(({ id }) => id),
  };
}

/** Format 1 staged each value under `journal/<n>`, and then listed the keys under `journal`. */
async function finishJournal(disk: Disk): Promise<void> {
  const journal = (await disk.readOne("journal", journalSchema.parse)) ?? [];
  const staged = await disk.readText(journal.map((_, position) => `journal/${position}`));
  await disk.apply(
    journal.flatMap(([key, hasValue], position): Change[] => {
      const value = hasValue ? (staged[position] ?? null) : null;
      // Staged values were only removed once everything was in place.
      return hasValue && value === null ? [] : [[key, value]];
    }),
  );
  await disk.remove((await disk.keys("journal")).sort());
}
