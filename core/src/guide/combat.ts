import { about, between, method, upTo } from "./method.ts";

const EARLY_MELEE = [
  method(1, "Cows and chickens"),
  method(1, "Gemstone Crab", upTo(100)),
  method(1, "Sand or ammonite crabs", upTo(100)),
];
const LATE_MELEE = [
  method(60, "Nightmare Zone", upTo(105)),
  method(70, "Vyrewatch Sentinels", upTo(54)),
];

export const COMBAT_METHODS = {
  attack: [
    method(1, "Starter quests, such as Waterfall Quest"),
    ...EARLY_MELEE,
    method(40, "Melee on Slayer tasks", upTo(55)),
    ...LATE_MELEE,
  ],
  strength: [
    ...EARLY_MELEE,
    method(30, "Working the Blast Furnace pump", about(12)),
    method(40, "Melee on Slayer tasks", upTo(38)),
    ...LATE_MELEE,
  ],
  defence: [
    ...EARLY_MELEE,
    method(1, "Chinchompas on long range (needs Ranged)", upTo(420)),
    ...LATE_MELEE,
  ],
  hitpoints: [
    method(10, "Any fight, at about a third of its combat XP"),
    method(10, "Sand or ammonite crabs", upTo(33)),
    method(10, "Gemstone Crab", upTo(33)),
    method(10, "Nightmare Zone", upTo(35)),
    method(10, "Slayer tasks"),
    method(10, "Spending Pest Control or Soul Wars points"),
  ],
  ranged: [
    method(1, "Sand or ammonite crabs", upTo(100)),
    method(1, "Gemstone Crab", upTo(100)),
    method(1, "Firing a dwarf cannon"),
    method(45, "Throwing chinchompas at maniacal monkeys", between(290, 740)),
    method(70, "Pest Control", between(77, 113)),
    method(70, "Nightmare Zone", upTo(150)),
  ],
  prayer: [
    method(1, "Starter quests, as far as level 37"),
    method(1, "Dragon bones at a gilded altar"),
    method(1, "Dragon bones at the Chaos Altar", between(500, 860)),
    method(1, "Dragon bones at the Ectofuntus", about(52)),
    method(1, "Reanimating ensouled heads (16 Magic)", between(29, 343)),
    method(30, "Bone shards at the libation bowl", between(670, 1100)),
    method(70, "Superior dragon bones at the Chaos Altar", upTo(2000)),
  ],
  magic: [
    method(1, "Splashing with strike spells", between(7, 14)),
    method(4, "Bolt enchantments", between(50, 534)),
    method(7, "Jewellery enchantments", between(33, 126)),
    method(25, "Casting teleports", between(53, 72)),
    method(55, "High Level Alchemy", about(78)),
    method(80, "String Jewellery", about(150)),
    method(86, "Plank Make", about(166)),
    method(94, "Barraging maniacal monkeys at an easy pace", upTo(200)),
  ],
};
