import { findExcess, isClanNameTaken, namesThatFit } from "@rivalry/core/clan";
import { nameKeyOf } from "@rivalry/core/game";
import { inventNames } from "@rivalry/testing/histories";
import fc from "fast-check";
import { expect, test } from "vitest";

const NAMES = inventNames(400);
const occupancy = (memberCount, trackedCount) => ({
  memberCount,
  trackedKeys: new Set(NAMES.slice(0, trackedCount).map(nameKeyOf)),
});

test("an excess is of the tighter limit, and says by how many", () => {
  expect(findExcess(NAMES.slice(80, 100), occupancy(80, 80))).toBeNull();
  expect(findExcess(NAMES.slice(80, 103), occupancy(80, 80))).toEqual({
    kind: "members",
    limit: 100,
    by: 3,
  });
  expect(findExcess(NAMES.slice(190, 300), occupancy(0, 195))).toEqual({
    kind: "tracked",
    limit: 200,
    by: 100,
  });
});

test("the names that fit pass both limits, and no other name would", () => {
  fc.assert(
    fc.property(fc.nat(100), fc.nat(200), fc.shuffledSubarray(NAMES), (members, tracked, names) => {
      const taken = occupancy(members, tracked);
      const fitting = namesThatFit(names, taken);
      expect(findExcess(fitting, taken)).toBeNull();
      const others = names.filter((name) => !fitting.includes(name)).slice(-5);
      expect(others.filter((name) => !findExcess([...fitting, name], taken))).toEqual([]);
    }),
  );
});

test("a clan's name is taken whatever its case and spacing, but not by itself", () => {
  const clans = [{ id: "a", name: "Bog Lanterns" }];
  expect(isClanNameTaken(" bog\u00a0 LANTERNS", clans)).toBe(true);
  expect(isClanNameTaken("BOG LANTERNS", clans, "a")).toBe(false);
  expect(isClanNameTaken("Bog Lanterns 2", clans)).toBe(false);
});
