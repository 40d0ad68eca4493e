import { raceSchema, type Race } from "@rivalry/core/race";
import { DAY_MS } from "@rivalry/core/time";
import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import type { Change, Disk } from "../disk";

const sharingSchema = z
  .looseObject({
    partnerships: z.array(z.looseObject({ userId: z.string() })).default([]),
    waiting: z.array(z.object({ id: z.string(), url: z.string(), expiresAt: z.int() })).default([]),
    endedRaceIds: z.array(z.string()).default([]),
    invitation: z.looseObject({}).nullable().default(null),
  })
  .transform(({ partnerships, waiting, endedRaceIds, invitation, ...rest }) => ({
    ...rest,
    userIds: [...new Set(partnerships.map(({ userId }) => userId))],
    challenges: [
      ...waiting.map((challenge) => ({ ...challenge, status: "open" })),
      ...partnerships.map((challenge) => ({ ...challenge, status: "accepted" })),
    ],
    deletedRaceIds: endedRaceIds,
    pendingAccept: invitation,
  }));

export async function sharingFromFormat1(disk: Disk): Promise<Change[]> {
  const sharing = await disk.readOne("sharing", sharingSchema.parse);
  const races = await disk.read(await disk.keys(storageKeys.record("races", "")), raceSchema.parse);
  return [
    ["sharing", sharing && JSON.stringify(sharing)],
    ...races
      .filter((race) => race !== null)
      .map((race): Change => [
        storageKeys.record("races", race.id),
        JSON.stringify(convertRace(race)),
      ]),
  ];
}

function convertRace(race: Race): Race {
  const { id, remoteId, status, startAt, endAt } = race;
  // Its own id marked a race that was not sent yet. If it did arrive, the next poll links it again.
  const isUnsent = race.isMine && remoteId === id;
  // Format 1 kept no cause for calling a race off.
  const wasCutShort =
    status === "expired" && (endAt ?? 0) - (startAt ?? 0) < race.durationDays * DAY_MS;
  return {
    ...race,
    remoteId: isUnsent ? null : remoteId,
    calledOff: wasCutShort ? "unknown" : null,
  };
}
