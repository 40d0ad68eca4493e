import { t } from "@/locales";
import { short } from "@/locales/format";

test("a user's text is never read as a placeholder or a pattern", () => {
  const name = "{{name}} $& $t(common.add) <b>";
  expect(t("clans.deleteTitle", { name })).toBe(`Delete ${name}?`);
});

test("each count gets its own form, whichever was asked for first", () => {
  expect([7, 1, 0, 2].map((count) => t("roster.submitMore", { count }))).toEqual([
    "Add 7 members",
    "Add 1 member",
    "Add members",
    "Add 2 members",
  ]);
});

test("a short figure is never rounded up to a milestone", () => {
  const values = [9_999, 99_999, 999_999, 13_034_431, 199_999_999, 4_800_000_000];
  expect(values.map(short)).toEqual(["9,999", "99.9K", "999K", "13.0M", "199M", "4.80B"]);
});
