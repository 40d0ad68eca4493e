import { MAX_LIVE_CHALLENGES, sidesOf, sharedStateSchema } from "@rivalry/core/api";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { describe, expect, it } from "vitest";

import { allPages, outcomeOf, tally, times } from "./support/client.ts";
import { DATABASES, HERON, OTTER, PIKE, startWorld } from "./support/world.ts";

const polled = async (user) =>
  sharedStateSchema.parse(await user.ok("GET /me/shared")).challenges.items;

describe.each(DATABASES)("challenges on %s", (database) => {
  async function withLink() {
    const world = await startWorld(database, { env: { PUBLIC_URL: "https://rivals.test/" } });
    const [otter, heron, pike] = await times(3, world.user);
    const link = await otter.ok("POST /challenges", { playerName: OTTER });
    const accept = (user, playerName) =>
      outcomeOf(user, `POST /challenges/${link.id}/accept`, { playerName });
    return { ...world, otter, heron, pike, link, accept };
  }

  it("makes a link of 22 characters that lasts seven days", async () => {
    const { link } = await withLink();
    expect(link.url).toMatch(/^https:\/\/rivals\.test\/challenge\/[\w-]{22}$/);
    expect(link).toMatchObject({ status: "open", expiresAt: link.createdAt + 7 * DAY_MS });
  });

  it("shows others only the name, status and expiry, and is not used up by that", async () => {
    const { link, stranger, heron, pike, accept } = await withLink();
    const preview = { challengerPlayerName: OTTER, status: "open", expiresAt: link.expiresAt };
    const read = `GET /challenges/${link.id}`;
    expect(await stranger().ok(read)).toEqual(preview);
    expect(await heron.ok(read)).toEqual(preview);
    expect(await accept(heron, HERON)).toBe("200");
    expect(await pike.ok(read)).toEqual({
      ...preview,
      challengerPlayerName: "",
      status: "accepted",
    });
  });

  it("makes partners of both, and is gone for a third user", async () => {
    const { otter, heron, pike, accept } = await withLink();
    await accept(heron, HERON);
    expect((await polled(otter)).map(sidesOf)).toMatchObject([
      { myName: OTTER, partnerName: HERON },
    ]);
    expect((await polled(heron)).map(sidesOf)).toMatchObject([
      { myName: HERON, partnerName: OTTER },
    ]);
    expect(await accept(pike, PIKE)).toBe("409 challengeUsed");
    expect(await polled(pike)).toEqual([]);
  });

  it("lets an acceptor whose reply was lost find that the accept went through", async () => {
    const { heron, link, accept, faults } = await withLink();
    faults.set({ route: "POST /challenges/:id/accept", lose: "reply", times: 1 });
    await expect(accept(heron, HERON)).rejects.toThrow();
    expect(await accept(heron, HERON)).toBe("409 challengeUsed");
    expect(await heron.ok(`GET /challenges/${link.id}`)).toMatchObject({ role: "acceptor" });
  });

  it("stays open after refusing its creator, the same player or a bad name", async () => {
    const { otter, heron, accept } = await withLink();
    expect(await accept(otter, HERON)).toBe("409 ownChallenge");
    expect(await accept(heron, "moss_OTTER")).toBe("422 samePlayer");
    expect(await accept(heron, "Tin\0Heron")).toBe("400 invalidRequest");
    expect(await accept(heron, HERON)).toBe("200");
  });

  it("expires, and leaves the poll a month later", async () => {
    const { otter, heron, accept, advanceClock } = await withLink();
    await advanceClock(7 * DAY_MS);
    expect(await accept(heron, HERON)).toBe("410 challengeExpired");
    expect(await polled(otter)).toMatchObject([{ status: "expired" }]);
    await advanceClock(30 * DAY_MS);
    expect(await polled(otter)).toEqual([]);
    expect(await accept(heron, HERON)).toBe("410 challengeExpired");
  });

  it("can be revoked, more than once", async () => {
    const { otter, heron, link, accept } = await withLink();
    await times(2, () => otter.ok(`DELETE /challenges/${link.id}`));
    expect(await accept(heron, HERON)).toBe("410 challengeRevoked");
  });

  it("is not revoked once it has been accepted, if the caller meant only an open one", async () => {
    const { otter, heron, link, accept } = await withLink();
    const revoke = ({ id }) => outcomeOf(otter, `DELETE /challenges/${id}?onlyIfOpen=true`);
    await accept(heron, HERON);
    expect(await revoke(link)).toBe("409 challengeUsed");
    expect(await polled(heron)).toMatchObject([{ endedAt: null }]);
    expect(await revoke(await otter.ok("POST /challenges", { playerName: OTTER }))).toBe("204");
  });

  it("lets each party rename their own player, but not to the other's", async () => {
    const { otter, heron, link, accept } = await withLink();
    const rename = (user, playerName) =>
      outcomeOf(user, `PUT /challenges/${link.id}/name`, { playerName });
    expect(await rename(otter, "Fern Otter")).toBe("200");
    await accept(heron, HERON);
    expect(await rename(heron, "fern_otter")).toBe("422 samePlayer");
    expect(await rename(heron, "Zinc Heron")).toBe("200");
    expect((await polled(otter)).map(sidesOf)).toMatchObject([
      { myName: "Fern Otter", partnerName: "Zinc Heron" },
    ]);
    await otter.ok(`DELETE /challenges/${link.id}`);
    expect(await rename(heron, HERON)).toBe("410 partnershipEnded");
  });

  it.each(["otter", "heron"])("stays accepted until %s ends it", async (who) => {
    const world = await withLink();
    await world.accept(world.heron, HERON);
    await world.advanceClock(60 * DAY_MS);
    expect((await polled(world.otter)).map(sidesOf)).toMatchObject([{ myName: OTTER }]);

    await world[who].ok(`DELETE /challenges/${world.link.id}`);
    for (const user of [world.otter, world.heron]) {
      expect((await polled(user)).map(sidesOf)).toEqual([null]);
    }
    expect(await world.accept(world.pike, PIKE)).toBe("409 challengeUsed");
  });

  it("makes one link of a repeated request, for each user", async () => {
    const { heron, pike } = await withLink();
    const request = { playerName: HERON, clientId: "first" };
    const links = await times(5, () => heron.ok("POST /challenges", request));
    expect(await polled(heron)).toEqual([links[0]]);
    expect(new Set(links.map(({ id }) => id)).size).toBe(1);
    expect((await pike.ok("POST /challenges", request)).id).not.toBe(links[0].id);
  });

  it("holds its limit under simultaneous requests, and pages the whole list", async () => {
    const { heron, accept, advanceClock } = await withLink();
    const make = () => outcomeOf(heron, "POST /challenges", { playerName: HERON });
    const outcomes = [];
    for (let round = 0; round < 7; round++) outcomes.push(...(await times(30, make)));
    expect(tally(outcomes)).toEqual({ 201: MAX_LIVE_CHALLENGES, "409 tooManyChallenges": 10 });
    expect(await accept(heron, HERON)).toBe("409 tooManyChallenges");

    const all = await allPages(heron, "GET /challenges?limit=7");
    expect(new Set(all.map(({ id }) => id)).size).toBe(MAX_LIVE_CHALLENGES);
    expect(await polled(heron)).toEqual(all.slice(0, 100));
    await advanceClock(7 * DAY_MS + MINUTE_MS);
    expect(await make()).toBe("201");
  });
});
