import { judgeRace, scheduleRace } from "@rivalry/core/race";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";

const NAMES = ["Moss Otter", "Tin Heron"];
export const NEW_RACE_PAGE = `/race/new?rivalry=${idOf(...NAMES)}`;

export const miner = (mining, more = {}) => buildStats({ baseLevel: 50, xp: { mining }, ...more });

/** Saved data in which I am Moss Otter, and Tin Heron is my rival. */
export function savedRivals(mine, theirs, takenAt = Date.now()) {
  const players = [mine, theirs].map((stats, i) => ({
    name: NAMES[i],
    history: [{ stats, takenAt }],
  }));
  return { me: NAMES[0], players, rivalries: [NAMES] };
}

/** Their Mining race to 10,000 XP, which has just started from these amounts and lasts a day. */
export function savedRace(id, startXps, more = {}) {
  const now = Date.now();
  const scheduled = scheduleRace({ skillKey: "mining", targetXp: 10_000, durationDays: 1 }, NAMES);
  return {
    ...judgeRace(
      { ...scheduled, createdAt: now },
      startXps.map((xp) => ({ xp, askedAt: now, readAt: now })),
      now,
    ),
    id,
    playerIds: NAMES.map((name) => idOf(name)),
    remoteId: null,
    isMine: true,
    ...more,
  };
}

const skilled = (fishing, more) => buildStats({ baseLevel: 50, levels: { fishing }, ...more });

/** Readings in a row that change something, but in which nobody has achieved anything. */
export const UNEVENTFUL = [
  ["a new boss", [skilled(69), skilled(69, { kills: { "Mire Drake": 40 } })]],
  [
    "a new skill",
    [
      miner(500_000, { without: ["sailing"], overall: { level: 1_210, xp: 3e6 } }),
      miner(500_000, { overall: { level: 1_260, xp: 4e6 } }),
    ],
  ],
  ["a rollback that is undone", [miner(500_000), miner(450_000), miner(500_000)]],
  [
    "a skill that is hidden for a while",
    [miner(583_000), miner(583_000, { hidden: ["mining"] }), miner(590_000)],
  ],
];
