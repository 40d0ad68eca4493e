/**
 * Short codes for the names of rows, which would otherwise be half of every player's record. A code is
 * a position in this list, so it is part of the stored format: add to its end, and never reorder it.
 * A row that is not here is stored by name.
 */
const CODED_ROWS = [
  "overall|attack|defence|strength|hitpoints|ranged|prayer|magic|cooking|woodcutting|fletching|",
  "fishing|firemaking|crafting|smithing|mining|herblore|agility|thieving|slayer|farming|",
  "runecraft|hunter|construction|sailing|Abyssal Sire|Alchemical Hydra|Amoxliatl|Araxxor|Artio|",
  "Barrows Chests|Brutus|Bryophyta|Callisto|Calvar'ion|Cerberus|Chambers of Xeric|",
  "Chambers of Xeric: Challenge Mode|Chaos Elemental|Chaos Fanatic|Commander Zilyana|",
  "Corporeal Beast|Crazy Archaeologist|Dagannoth Prime|Dagannoth Rex|Dagannoth Supreme|",
  "Deranged Archaeologist|Doom of Mokhaiotl|Duke Sucellus|General Graardor|Giant Mole|",
  "Grotesque Guardians|Hespori|Kalphite Queen|King Black Dragon|Kraken|Kree'Arra|",
  "K'ril Tsutsaroth|Lunar Chests|Mad Angel|Maggot King|Mimic|Nex|Nightmare|Phosani's Nightmare|",
  "Obor|Phantom Muspah|Sarachnis|Scorpia|Scurrius|Shellbane Gryphon|Skotizo|Sol Heredit|Spindel|",
  "Tempoross|The Gauntlet|The Corrupted Gauntlet|The Hueycoatl|The Leviathan|The Royal Titans|",
  "The Whisperer|Theatre of Blood|Theatre of Blood: Hard Mode|The Fractured Archive|",
  "Thermonuclear Smoke Devil|Tombs of Amascut|Tombs of Amascut: Expert Mode|TzKal-Zuk|TzTok-Jad|",
  "Vardorvis|Venenatis|Vet'ion|Vorkath|Wintertodt|Yama|Zalcano|Zulrah",
]
  .join("")
  .split("|");

const codes = new Map(CODED_ROWS.map((name, code) => [name, code]));

export type RowCode = number | string;

export function codeOfRow(name: string): RowCode {
  return codes.get(name) ?? name;
}

/** Throws for anything that is not a row's code or name. */
export function rowOfCode(code: unknown): string {
  const name = typeof code === "number" ? CODED_ROWS[code] : code;
  if (typeof name !== "string" || name === "__proto__") throw new Error("Not the code of a row");
  return name;
}
