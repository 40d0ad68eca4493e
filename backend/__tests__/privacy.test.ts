import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";

import { sidesOf } from "@rivalry/core/api";
import { DAY_MS } from "@rivalry/core/time";
import { startProvider } from "@rivalry/testing/oidc";
import { sql } from "kysely";
import { describe, expect, it, vi } from "vitest";

import { inTransaction } from "../src/services/context.ts";
import { lockOpenRaces, updateOpenRaces } from "../src/services/races/rows.ts";
import { sweepExpired, sweepUnsharedEvents } from "../src/services/sweep.ts";
import { TERMS, levelUp, outcomeOf, partnerUp } from "./support/client.ts";
import { startRacers } from "./support/race.ts";
import {
  DATABASES,
  HERON,
  OTTER,
  PIKE,
  POSTGRES_URL,
  closedAfterTest,
  startWorld,
  tempFolder,
} from "./support/world.ts";

describe.each(DATABASES)("privacy on %s", (database) => {
  it("leaves no row that refers to a deleted user, and their accepted link stays used", async () => {
    const { signIn, user, now, dump } = await startWorld(database);
    const [otter, heron, pike] = [await user(), await signIn("heron@example.test"), await user()];
    const accepted = await partnerUp(otter, OTTER, heron, HERON);
    const issued = await partnerUp(heron, HERON, pike, PIKE);
    await heron.ok("POST /challenges", { playerName: HERON });
    for (const [racer, { id }] of [
      [otter, accepted],
      [heron, accepted],
      [pike, issued],
    ]) {
      await racer.ok("POST /races", { ...TERMS, challengeId: id });
    }
    await heron.ok("POST /events", { events: [levelUp(HERON, 70, now())] });
    await otter.ok("POST /events", { events: [levelUp(OTTER, 50, now())] });
    await heron.ok("PUT /me/push-token", { pushToken: "push-address-1" });
    const traces = [accepted.acceptedByUserId, HERON, "tin heron", "push-address-1"];
    const tracesLeft = async () => {
      const rows = JSON.stringify(await dump());
      return traces.filter((trace) => rows.includes(trace));
    };
    expect(await tracesLeft()).toEqual(traces);

    await heron.ok("DELETE /me");
    expect(await tracesLeft()).toEqual([]);
    expect(await outcomeOf(heron, "GET /me/shared")).toBe("401 signedOut");
    const reuse = [`POST /challenges/${accepted.id}/accept`, { playerName: PIKE }];
    expect(await outcomeOf(pike, ...reuse)).toBe("409 challengeUsed");

    const { challenges, races } = await otter.ok("GET /me/shared");
    expect([challenges.items.map(sidesOf), races.items]).toEqual([[null], []]);
    expect((await otter.ok("GET /events")).items).toMatchObject([{ playerName: OTTER }]);
    const returned = await (await signIn("heron@example.test")).ok("GET /me/shared");
    expect(returned.userId).not.toBe(accepted.acceptedByUserId);
  });

  it("leaves nothing behind of writes that race with the deletion", async () => {
    const { partners, now, dump, logs } = await startWorld(database);
    for (let round = 0; round < 8; round++) {
      const { otter, heron, challengeId, challenge } = await partners();
      const leaver = round % 2 ? heron : otter;
      const [deletion] = await Promise.all([
        leaver.call("DELETE /me"),
        leaver.call("POST /challenges", { playerName: PIKE }),
        ...[otter, heron].map((racer) => racer.call("POST /races", { ...TERMS, challengeId })),
        leaver.call("POST /events", { events: [OTTER, HERON].map((n) => levelUp(n, 2, now())) }),
      ]);
      expect(deletion.status).toBe(204);
      const userId = round % 2 ? challenge.acceptedByUserId : challenge.challengerUserId;
      expect(JSON.stringify(await dump())).not.toContain(userId);
    }
    expect(logs).toEqual([]);
  });

  it("clears a challenge 30 days after its end, with what only it was keeping", async () => {
    const { user, stranger, now, dump, context, advanceClock } = await startWorld(database);
    const [otter, heron, pike] = [await user(), await user(), await user()];
    const ended = await partnerUp(otter, OTTER, heron, HERON);
    const kept = await partnerUp(otter, OTTER, pike, PIKE);
    const expired = await heron.ok("POST /challenges", { playerName: HERON });
    await otter.ok("POST /races", { ...TERMS, challengeId: ended.id });
    await heron.ok("POST /events", { events: [levelUp(HERON, 70, now())] });
    await otter.ok("POST /events", { events: [levelUp(OTTER, 50, now())] });
    await advanceClock(7 * DAY_MS);
    await otter.ok(`DELETE /challenges/${ended.id}`);
    for (const { id } of [ended, expired]) {
      expect(await stranger().ok(`GET /challenges/${id}`)).toMatchObject({
        challengerPlayerName: "",
      });
    }
    const sweptAfter = async (days) => {
      await advanceClock(days * DAY_MS);
      await sweepExpired(context);
      await sweepUnsharedEvents(context);
      return dump();
    };

    expect((await sweptAfter(29)).challenges).toHaveLength(3);
    const rows = await sweptAfter(1);
    expect(rows).toMatchObject({ challenges: [{ id: kept.id }], events: [{ playerName: OTTER }] });
    expect(JSON.stringify(rows)).not.toMatch(/tin heron/i);
  });

  it("clears the events of one whose only challenge went with its challenger", async () => {
    const { partners, now, dump, context } = await startWorld(database);
    const { otter, heron } = await partners();
    await heron.ok("POST /events", { events: [levelUp(HERON, 70, now())] });
    await otter.ok("DELETE /me");
    await sweepUnsharedEvents(context);
    expect(JSON.stringify(await dump())).not.toMatch(/tin heron/i);
  });

  it("holds no address, code or token in the database or the log", async () => {
    const provider = closedAfterTest(await startProvider());
    const { signIn, stranger, inbox, dump, logs } = await startWorld(database, {
      env: provider.env,
    });
    const { token } = await signIn("otter@example.test");
    const device = stranger();
    await device.ok("POST /auth/otp/request", { email: "heron@example.test" });
    inbox.refused.add("pike@example.test");
    const unsent = await device.call("POST /auth/otp/request", { email: "pike@example.test" });
    expect(unsent.outcome).toBe("422 mailRefused");
    const [used, unused] = [
      await device.ok("GET /auth/provider"),
      await device.ok("GET /auth/provider"),
    ];
    const idToken = await provider.idToken({ nonce: used.nonce, sub: "subject-4711" });
    const session = await device.ok("POST /auth/provider", { idToken });

    expect(logs).toHaveLength(1);
    const kept = JSON.stringify(await dump()) + logs.join();
    const addresses = ["example.test", device.address, "127.0.0.1", "subject-4711"];
    for (const secret of [...addresses, token, session.token, idToken, unused.nonce]) {
      expect(kept).not.toContain(secret);
    }
    expect(kept).not.toMatch(new RegExp(`\\b${inbox.codeFor("heron@example.test")}\\b`));
  });
});

it.runIf(POSTGRES_URL).each(["otter", "heron"])(
  "deletes %s's account while their race is being saved, with no deadlock",
  async (leaver) => {
    const world = await startRacers("PostgreSQL");
    const { id } = await world.start();
    const waiting = sql`select 1 from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    let deletion;
    await inTransaction(world.context, async (tx) => {
      await lockOpenRaces(tx, ["id", id]);
      deletion = outcomeOf(world[leaver], "DELETE /me");
      await vi.waitUntil(async () => (await waiting.execute(world.context.db)).rows.length, 4_000);
      await updateOpenRaces(tx, ["id", id], (race) => race);
    });
    expect(await deletion).toBe("204");
  },
);

it("leaves no deleted user's name in the SQLite file or its log", async () => {
  const folder = tempFolder();
  const database = { sqliteFile: join(folder, "rivalry.sqlite") };
  const { user, now, setMining, advanceClock } = await startWorld("SQLite", { database });
  const pairs = [];
  for (let index = 0; index < 40; index++) {
    const pair = { stayer: await user(), leaver: await user(), name: `Leaver ${index}` };
    const sides = [
      [pair.stayer, OTTER],
      [pair.leaver, pair.name],
    ];
    const { id: challengeId } = await partnerUp(...(index % 2 ? sides : sides.reverse()).flat());
    setMining(pair.name, 1_000);
    await pair.stayer.ok("POST /races", { ...TERMS, challengeId });
    for (const [uploader, name] of sides) {
      const events = Array.from({ length: 30 }, (_, level) => levelUp(name, level + 2, now()));
      await uploader.ok("POST /events", { events });
    }
    pairs.push(pair);
  }
  await advanceClock(DAY_MS);
  const namesOnDisk = () =>
    readdirSync(folder).flatMap(
      (file) => readFileSync(join(folder, file), "latin1").match(/leaver ?\d+/gi) ?? [],
    );
  expect(namesOnDisk()).toContain("Leaver 0");

  for (const { leaver } of pairs) await leaver.ok("DELETE /me");
  expect(namesOnDisk()).toEqual([]);
});
