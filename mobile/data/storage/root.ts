import { z } from "zod";

import {
  KEY_PREFIX,
  ROOT_KEY,
  STORAGE_VERSION,
  spacePrefix,
  storageKeys,
} from "@/constants/storageKeys";

import type { Disk } from "./disk";

const versionSchema = z.looseObject({ version: z.int().positive() });
const rootSchema = z.object({
  version: z.int().positive(),
  space: z.int().positive(),
  /** Another space may hold data that is no longer wanted. */
  hasStaleSpace: z.boolean(),
});
type Root = z.infer<typeof rootSchema>;

// In this file `disk` is the whole store, with no prefix.

/** "newer" means that a later release wrote the data, which is then left untouched. */
export async function readRoot(disk: Disk): Promise<Root | "newer"> {
  const root = await disk.readOne(ROOT_KEY, (json) =>
    versionSchema.parse(json).version > STORAGE_VERSION ? "newer" : rootSchema.parse(json),
  );
  return root ?? { version: 1, space: await likeliestSpace(disk), hasStaleSpace: false };
}

/** Call it once the live space has been migrated. */
export async function updateRoot(disk: Disk, root: Root): Promise<void> {
  if (root.hasStaleSpace) await clearAllBut(disk, root.space);
  else if (root.version < STORAGE_VERSION) await writeRoot(disk, root.space, false);
}

/** Fills a new space and switches to it in one write. Until then, the live space is untouched. */
export async function switchSpace(
  disk: Disk,
  liveSpace: number,
  fill: (space: number) => Promise<void>,
): Promise<void> {
  const nextSpace = liveSpace + 1;
  let survivor = liveSpace;
  try {
    await clearAllBut(disk, liveSpace);
    await writeRoot(disk, liveSpace, true);
    await fill(nextSpace);
    await writeRoot(disk, nextSpace, true);
    survivor = nextSpace;
  } finally {
    // If this fails, the mark in the root has it done at the next launch.
    await clearAllBut(disk, survivor).catch(disk.onError);
  }
}

function writeRoot(disk: Disk, space: number, hasStaleSpace: boolean): Promise<void> {
  const root: Root = { version: STORAGE_VERSION, space, hasStaleSpace };
  return disk.apply([[ROOT_KEY, JSON.stringify(root)]]);
}

async function clearAllBut(disk: Disk, space: number): Promise<void> {
  const keys = await disk.keys(KEY_PREFIX);
  await disk.remove(keys.filter((key) => key !== ROOT_KEY && !key.startsWith(spacePrefix(space))));
  await writeRoot(disk, space, false);
}

/** With no root to go by: the newest space that has an index, or failing that the oldest. */
async function likeliestSpace(disk: Disk): Promise<number> {
  const keys = await disk.keys(KEY_PREFIX);
  const numbers = keys.map((key) => Number.parseInt(key.slice(KEY_PREFIX.length), 10));
  const spaces = [...new Set(numbers)].filter((space) => space > 0).sort((a, b) => b - a);
  const indexed = spaces.find((space) => keys.includes(spacePrefix(space) + storageKeys.index));
  return indexed ?? spaces.at(-1) ?? 1;
}
