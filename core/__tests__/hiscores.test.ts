import { KNOWN_SKILLS } from "@rivalry/core/game";
import {
  MAX_REPLY_LENGTH,
  createHttpSource,
  createLocalSource,
  lookUpOnTables,
  readReply,
} from "@rivalry/core/hiscores";
import { replyBody } from "@rivalry/testing/hiscores";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

const STATS = buildStats({
  baseLevel: 50,
  kills: { Skotizo: 3, Vorkath: 77 },
  activities: { "Rifts closed": 12 },
  hidden: ["mining"],
});
const BODY = replyBody("Moss Otter", STATS);

describe("reading a reply", () => {
  test("gives every skill, boss and activity, and no points or ratings", () => {
    expect(readReply(BODY)).toEqual(STATS);
  });

  test("goes by name when rows arrive mid-list", () => {
    const reply = JSON.parse(BODY);
    const at = (name) => reply.activities.findIndex((row) => row.name === name);
    reply.activities.splice(at("Vorkath"), 0, { name: "Tallow Wyrm", rank: 9, score: 40 });
    reply.activities.splice(at("Abyssal Sire"), 0, { name: "Harvest Points", rank: 9, score: 900 });
    reply.skills.splice(3, 0, { name: "Brewing", rank: 5, level: 2, xp: 90 });

    const { skills, bosses } = readReply(JSON.stringify(reply));
    expect([bosses.Vorkath.count, bosses["Tallow Wyrm"].count, skills.brewing.xp]).toEqual([
      77, 40, 90,
    ]);
    expect(bosses).not.toHaveProperty("Harvest Points");
    expect(skills.strength).toEqual(STATS.skills.strength);
  });

  test.each([
    ["a page", "<html></html>"],
    ["another shape", '{"skills":{}}'],
    ["a reply with two skills", replyBody("x", buildStats({ without: KNOWN_SKILLS.slice(2) }))],
    ["a reply cut short", BODY.slice(0, 3_000)],
    ["a reply without Overall", BODY.replace("Overall", "Other")],
    ["XP past the cap", replyBody("x", buildStats({ xp: { attack: 200_000_001 } }))],
    ["an oversized reply", BODY + " ".repeat(MAX_REPLY_LENGTH)],
  ])("refuses %s", (_, body) => {
    expect(readReply(body)).toBeNull();
  });

  test("gives whole numbers or nothing, however the reply is mangled", () => {
    const mangled = fc
      .tuple(fc.nat(BODY.length), fc.nat(12), fc.oneof(fc.string(), fc.json()))
      .map(([at, cut, text]) => BODY.slice(0, at) + text + BODY.slice(at + cut));
    fc.assert(
      fc.property(fc.oneof(mangled, fc.json()), (body) => {
        const { skills = {}, bosses = {} } = readReply(body) ?? {};
        const figures = Object.values({ ...skills, ...bosses }).flatMap(Object.values);
        expect(figures.filter((figure) => !Number.isSafeInteger(figure) || figure < -1)).toEqual(
          [],
        );
      }),
      { numRuns: 500 },
    );
  });
});

describe("the source over HTTP", () => {
  const now = Date.parse("2027-01-06T12:00:00Z");
  const answering = (get) =>
    createHttpSource({ baseUrl: "http://127.0.0.1/", get, now: () => now });

  test.each([
    [404, null, { kind: "notFound" }],
    [503, null, { kind: "error" }],
    [200, null, { kind: "error" }],
    [429, null, { kind: "rateLimited", retryAfterMs: null }],
    [429, "120", { kind: "rateLimited", retryAfterMs: 120_000 }],
    [429, "Wed, 06 Jan 2027 12:00:30 GMT", { kind: "rateLimited", retryAfterMs: 30_000 }],
  ])("reads a page with status %i and Retry-After %s", async (status, retryAfter, lookup) => {
    expect(
      await answering(async () => ({ status, retryAfter, body: "<html>" })).lookUp("a", "main"),
    ).toEqual(lookup);
  });

  test("takes no answer as an error, and asks the right table for the encoded name", async () => {
    const urls = [];
    const source = answering(async (url) => {
      urls.push(url);
      throw new Error("timeout");
    });
    expect(await source.lookUp("Moss Otter", "ironman")).toEqual({ kind: "error" });
    expect(urls).toEqual([
      "http://127.0.0.1/m=hiscore_oldschool_ironman/index_lite.json?player=Moss%20Otter",
    ]);
  });
});

test("a name missing from the main table is tried on the ironman table", async () => {
  const source = createLocalSource([{ name: "Fen Shrew", stats: STATS, tables: ["ironman"] }]);
  expect(await lookUpOnTables(source, "fen_shrew")).toEqual({
    kind: "found",
    stats: STATS,
    table: "ironman",
  });
  expect(await lookUpOnTables(source, "No Such Eel")).toEqual({ kind: "notFound" });
});
