// Checks the rules and the storage against real captures, which are not part of this repository.
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";

import { checkHistories } from "./histories.ts";
import { checkRosters } from "./rosters.ts";
import { checkOracles, checkReplies } from "./rules.ts";
import { report } from "./tally.ts";

const folder = resolve(process.env.INIT_CWD ?? ".", process.argv[2] ?? "");
if (!existsSync(join(folder, "hiscores"))) {
  console.error(
    "Usage: npm run test:real -- DIR, where DIR holds hiscores/, rosters/ and more-rosters/ (see docs/development.md)",
  );
  process.exit(2);
}

checkReplies(join(folder, "hiscores"));
checkOracles(join(folder, "hiscores"));
checkRosters(folder);
await checkHistories(join(folder, "hiscores/histories"));
process.exit(report());
