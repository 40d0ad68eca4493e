import { z } from "zod";

import {
  KEY_PREFIX,
  ROOT_KEY,
  STORAGE_VERSION,
  spacePrefix,
  storageKeys,
} from "@/constants/storageKeys";
import type { KeyValueStore } from "@/lib/keyValueStore";

import { Disk } from "./disk";

const versionSchema = z.looseObject({ version: z.int().positive() });
const rootSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  space: z.int().positive(),
  /** Another space may hold data that is no longer wanted. */
  hasStaleSpace: z.boolean(),
});
type Root = z.infer<typeof rootSchema>;

/** The live space, or "newer" where a later release wrote the data, which is then left untouched. */
export async function findSpace(
  store: KeyValueStore,
  onDamage: () => void,
): Promise<number | "newer"> {
  const json = await new Disk(store, "", onDamage).readOne(ROOT_KEY, (value) =>
    versionSchema.parse(value).version > STORAGE_VERSION ? "newer" : rootSchema.parse(value),
  );
  if (json === "newer") return json;

  const space = json?.space ?? (await likeliestSpace(store));
  // Neither write is needed to show the data, so a full disk must not stop the launch.
  if (!json) await writeRoot(store, space, false).catch(() => undefined);
  else if (json.hasStaleSpace) await clearAllBut(store, space).catch(() => undefined);
  return space;
}

/** Fills a new space and switches to it in one write. Until then, the live space is untouched. */
export async function switchSpace(
  store: KeyValueStore,
  liveSpace: number,
  fill: (disk: Disk) => Promise<void>,
): Promise<void> {
  const nextSpace = liveSpace + 1;
  let survivor = liveSpace;
  try {
    await clearAllBut(store, liveSpace);
    await writeRoot(store, liveSpace, true);
    await fill(new Disk(store, spacePrefix(nextSpace), () => undefined));
    await writeRoot(store, nextSpace, true);
    survivor = nextSpace;
  } finally {
    // If this fails, the mark in the root has it done at the next launch.
    await clearAllBut(store, survivor).catch(() => undefined);
  }
}

function writeRoot(store: KeyValueStore, space: number, hasStaleSpace: boolean): Promise<void> {
  const root: Root = { version: STORAGE_VERSION, space, hasStaleSpace };
  return store.write([[ROOT_KEY, JSON.stringify(root)]]);
}

async function clearAllBut(store: KeyValueStore, space: number): Promise<void> {
  const stale = (await store.keys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && key !== ROOT_KEY && !key.startsWith(spacePrefix(space)),
  );
  if (stale.length > 0) await store.remove(stale);
  await writeRoot(store, space, false);
}

/** With no root to go by: the newest space that has an index, or failing that the oldest. */
async function likeliestSpace(store: KeyValueStore): Promise<number> {
  const keys = new Set(await store.keys());
  const numbers = [...keys].map((key) => Number.parseInt(key.slice(KEY_PREFIX.length), 10));
  const spaces = [...new Set(numbers)].filter((space) => space > 0).sort((a, b) => b - a);
  const indexed = spaces.find((space) => keys.has(spacePrefix(space) + storageKeys.index));
  return indexed ?? spaces.at(-1) ?? 1;
}
