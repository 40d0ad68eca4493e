import { z } from "zod";

import { STORAGE_VERSION, storageKeys } from "@/constants/storageKeys";

import type { Change, Disk } from "../disk";
import { fromFormat1 } from "./fromFormat1";

/**
 * In order, from format 1 on. A step gives the changes that complete it, which are committed together
 * with the new version. Whatever it writes by itself before that must be safe to do again.
 */
const STEPS: readonly ((disk: Disk) => Promise<Change[]>)[] = [fromFormat1];

/** Brings a space up to date, for a launch and a restore alike. `version` is the least that it is at. */
export async function migrate(disk: Disk, version: number): Promise<void> {
  if (version === STORAGE_VERSION) return;
  const reached = Math.max(version, (await disk.readOne(storageKeys.version, z.int().parse)) ?? 1);
  for (const [done, step] of STEPS.slice(reached - 1).entries()) {
    await disk.commit([...(await step(disk)), [storageKeys.version, String(reached + done + 1)]]);
  }
}
