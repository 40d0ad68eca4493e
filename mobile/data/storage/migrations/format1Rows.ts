/** Format 1 named the rows in a player's record by their position in this list, which is final. */
export const CODED_ROWS = [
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
