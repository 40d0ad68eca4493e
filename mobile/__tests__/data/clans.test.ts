import { HOUR_MS } from "@rivalry/core/time";
import { inventHistory, inventNames } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { expect, test } from "vitest";

import { addMembers, deleteClan, removeMember, renameClan, restoreMember } from "@/data/clans";
import { lookUpJoiners, suggestRenames, updateRoster } from "@/data/rosterUpdate";

import { START, openPhone, player, skip, snapshotsOf, state } from "./phone";

const [OTTER, HERON, PIKE] = inventNames(3);
const CLAN = idOf("clan", "Bog Lanterns");
const member = (name, seed) => ({
  name,
  clanOnly: true,
  history: inventHistory({ seed, count: 5, endAt: START }),
});
const SAVED = {
  players: [OTTER, HERON].map(member),
  clans: [{ name: "Bog Lanterns", members: [OTTER, HERON] }],
};
const trackedNames = () => [...state().players.values()].map(({ name }) => name);

test.each([
  ["with their clan deleted", SAVED, () => deleteClan(CLAN, { untrack: false })],
  ["on leaving their clan", SAVED, () => removeMember(CLAN, idOf(OTTER))],
  ["by release 1.0.0, which left them marked as a clan's", { players: SAVED.players }, () => null],
])("a player who was kept %s does not go with a later clan", async (_, saved, keep) => {
  await openPhone(saved);
  await keep();
  const { clan } = await addMembers({ name: "Fen Lights" }, [OTTER, PIKE]);
  await deleteClan(clan.id, { untrack: true });
  expect(trackedNames()).toEqual([OTTER, HERON]);
  expect(await snapshotsOf(OTTER)).toHaveLength(5);
});

test("undoing a removal leaves the member as they were", async () => {
  await openPhone(SAVED);
  const before = player(OTTER);
  await removeMember(CLAN, before.id);
  await restoreMember(CLAN, before);
  expect(player(OTTER)).toEqual(before);
  expect(state().clans.get(CLAN).memberIds).toContain(before.id);
});

test("stored clans that share a name still open", async () => {
  const phone = await openPhone(SAVED);
  const { clan } = await addMembers({ name: "Fen Lights" }, [OTTER]);
  await renameClan(clan.id, "Bog Lanterns");
  await phone.restart();
  expect([...state().clans.values()].map(({ name }) => name)).toEqual([
    "Bog Lanterns",
    "Bog Lanterns",
  ]);
});

test("a member whose new name is tracked already becomes one player with both histories", async () => {
  const phone = await openPhone(SAVED);
  skip(HOUR_MS);
  await phone.add("New Otter", player(OTTER).stats);
  const renames = suggestRenames(state(), [player(OTTER)], ["New Otter"], new Map());
  await updateRoster(CLAN, {
    joiners: [],
    leaverIds: [],
    renames,
    readings: new Map(),
    untrack: true,
  });
  expect(trackedNames()).toEqual(["New Otter", HERON]);
  expect(await snapshotsOf("New Otter")).toHaveLength(6);
  expect(state().clans.get(CLAN).memberIds).toHaveLength(2);
});

test("looking for name changes gives up on hiscores that are down", async () => {
  const phone = await openPhone();
  phone.hiscores.failAll({ status: 503 });
  const failure = await lookUpJoiners(inventNames(80), new AbortController().signal, () => null);
  expect(failure).toEqual({ kind: "notAnswering" });
  expect(phone.hiscores.requests.length).toBeLessThan(10);
});
