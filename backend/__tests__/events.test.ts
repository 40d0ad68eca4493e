import { MAX_STORED_EVENTS } from "@rivalry/core/api";
import { DAY_MS, HOUR_MS } from "@rivalry/core/time";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { allPages, levelUp, outcomeOf, partnerUp, times } from "./support/client.ts";
import { DATABASES, HERON, OTTER, PIKE, startWorld } from "./support/world.ts";

const upload = async (user, ...events) => (await user.ok("POST /events", { events })).stored;
const feed = async (user, scope = "everyone") =>
  (await allPages(user, `GET /events?scope=${scope}`)).map(({ id }) => id);

describe.each(DATABASES)("the shared feed on %s", (database) => {
  async function withPartners() {
    const world = await startWorld(database);
    const pair = await world.partners();
    await world.advanceClock(HOUR_MS);
    return { ...world, ...pair, since: pair.challenge.acceptedAt };
  }

  it("shows partners each other's events, newest first, until their challenge is ended", async () => {
    const { otter, heron, since, challengeId } = await withPartners();
    const [older, newer] = [levelUp(OTTER, 70, since), levelUp(HERON, 50, since + 1)];
    await upload(otter, older);
    await upload(heron, newer);
    expect((await otter.ok("GET /events?scope=everyone")).items).toEqual([
      { ...newer, isMine: false },
      { ...older, isMine: true },
    ]);
    expect(await feed(otter, "mine")).toEqual([older.id]);
    await heron.ok(`DELETE /challenges/${challengeId}`);
    expect(await feed(otter)).toEqual([older.id]);
  });

  it("keeps nothing that no partner would see", async () => {
    const { otter, user, since, dump } = await withPartners();
    expect(await upload(otter, levelUp(OTTER, 70, since - 1), levelUp(PIKE, 70, since))).toBe(0);
    expect(await upload(await user(), levelUp(OTTER, 70, since))).toBe(0);
    expect((await dump()).events).toEqual([]);
  });

  it("shows each partner only their own challenge's player, from their own accept on", async () => {
    const { otter, heron, user, since, now } = await withPartners();
    const pike = await user();
    await partnerUp(otter, OTTER, pike, PIKE);
    await partnerUp(otter, "Otter Alt", pike, PIKE);
    await upload(otter, levelUp(OTTER, 70, since), levelUp("otter_alt", 5, now()));
    await upload(heron, levelUp(HERON, 9, now()));
    expect(await feed(pike)).toEqual(["otter_alt-5"]);
    expect(await feed(heron)).toEqual(["TinHeron-9", "MossOtter-70"]);
  });

  it("has no duplicates from a retry, a second phone or a second challenge", async () => {
    const { otter, heron, now } = await withPartners();
    await partnerUp(heron, HERON, otter, "moss_otter");
    const event = levelUp(OTTER, 70, now());
    expect(await upload(otter, event, event)).toBe(1);
    expect(await upload(otter, event, { ...event, id: "from-a-tablet" })).toBe(0);
    expect(await feed(heron)).toEqual([event.id]);
  });

  it("passes on no free text as a skill's name", async () => {
    const { otter, heron, now } = await withPartners();
    const total = { ...levelUp(OTTER, 1_500, now()), type: "milestone", skillKey: "overall" };
    expect(
      await upload(otter, { ...levelUp(OTTER, 70, now()), skillKey: "buy cheap gold" }, total),
    ).toBe(1);
    expect(await feed(heron)).toEqual([total.id]);
  });

  it("keeps a renamed player's events in the feed, once each", async () => {
    const { otter, heron, user, challengeId, now } = await withPartners();
    await partnerUp(otter, "Fern Otter", await user(), PIKE);
    await upload(
      otter,
      levelUp(OTTER, 70, now() - 1),
      levelUp(OTTER, 71, now()),
      levelUp("Fern Otter", 71, now()),
    );
    await otter.ok(`PUT /challenges/${challengeId}/name`, { playerName: "Fern Otter" });
    expect((await heron.ok("GET /events")).items).toMatchObject(
      [71, 70].map((value) => ({ playerName: "Fern Otter", value })),
    );
  });

  it("dates an event from the future at its arrival", async () => {
    const { otter, heron, now } = await withPartners();
    await upload(otter, levelUp(OTTER, 70, now() + DAY_MS));
    expect((await heron.ok("GET /events")).items[0].occurredAt).toBeLessThanOrEqual(now());
  });

  it("pages every event exactly once and in order, whatever their dates share", async () => {
    const { user, setClock, advanceClock, now } = await startWorld(database);
    setClock(Date.now());
    const offsets = fc.array(fc.nat(5), { minLength: 1, maxLength: 12 });
    const everyones = fc.array(offsets, { minLength: 2, maxLength: 9, size: "max" });
    const limits = fc.integer({ min: 1, max: 9 });
    const property = fc.asyncProperty(everyones, limits, async (lists, limit) => {
      const [since, users] = [now(), await times(lists.length, user)];
      const [reader, ...partners] = users;
      await times(partners.length, (at) =>
        partnerUp(reader, "User 0", partners[at], `User ${at + 1}`),
      );
      await advanceClock(10);
      await times(users.length, (at) =>
        upload(
          users[at],
          ...lists[at].map((offset, index) => levelUp(`User ${at}`, index + 2, since + offset)),
        ),
      );

      const seen = await allPages(reader, `GET /events?limit=${limit}`);
      expect(new Set(seen.map(({ id }) => id)).size).toBe(seen.length);
      expect(seen.map(({ occurredAt }) => occurredAt - since)).toEqual(
        lists.flat().sort().reverse(),
      );
    });
    await fc.assert(property, { numRuns: 20 });
  });

  it("merges the feeds of as many partners as a user may have", async () => {
    const { user, now } = await startWorld(database);
    const [otter, heron] = [await user(), await user()];
    for (let index = 0; index < 200; index++) await partnerUp(otter, OTTER, heron, `Alt ${index}`);
    await upload(heron, levelUp("Alt 0", 2, now()), levelUp("Alt 199", 2, now()));
    expect((await feed(otter)).sort()).toEqual(["Alt0-2", "Alt199-2"]);
  });

  it("refuses an upload that is too long or of a kind that is not shared", async () => {
    const { otter, since } = await withPartners();
    const event = levelUp(OTTER, 70, since);
    for (const events of [Array(101).fill(event), [{ ...event, type: "leadChange" }], []]) {
      expect(await outcomeOf(otter, "POST /events", { events })).toBe("400 invalidRequest");
    }
  });

  it("refuses a whole upload that would pass what a user may store", async () => {
    const { otter, since, challenge, context } = await withPartners();
    const owner = { userId: challenge.challengerUserId, nameKey: "moss otter" };
    const rows = Array.from({ length: MAX_STORED_EVENTS - 1 }, (_, index) => ({
      ...levelUp(OTTER, 1_000 + index, since),
      ...owner,
    }));
    while (rows.length > 0)
      await context.db.insertInto("events").values(rows.splice(0, 2_000)).execute();

    const events = [levelUp(OTTER, 70, since), levelUp(OTTER, 71, since)];
    expect(await outcomeOf(otter, "POST /events", { events })).toBe("409 tooManyEvents");
    expect(await upload(otter, events[0])).toBe(1);
  });
});
