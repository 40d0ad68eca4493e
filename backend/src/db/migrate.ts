import { Migrator } from "kysely";

import * as first from "./migrations/0001_first.ts";
import * as raceSchedule from "./migrations/0002_race_schedule.ts";
import type { Db } from "./schema.ts";

/** Add to this list; never change a migration that has been released. */
const MIGRATIONS = { "0001_first": first, "0002_race_schedule": raceSchedule };

/** All or nothing, and under a lock, so that several processes may start together. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error("The database was written by a newer release of the server", { cause: error });
  }
  if (error) throw error;
}
