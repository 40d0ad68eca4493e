import { SESSION_LIFETIME_MS } from "@rivalry/core/api";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { describe, expect, it } from "vitest";

import { sweepExpired } from "../src/services/sweep.ts";
import { spend } from "../src/services/throttle.ts";
import { outcomeOf, tally, times } from "./support/client.ts";
import { DATABASES, startWorld } from "./support/world.ts";

const email = "otter@example.test";
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

describe.each(DATABASES)("sign-in by e-mail code on %s", (database) => {
  async function withCode() {
    const world = await startWorld(database);
    const device = world.stranger();
    const ask = () => outcomeOf(device, "POST /auth/otp/request", { email });
    const answer = (code) => outcomeOf(device, "POST /auth/otp/verify", { email, code });
    expect(await ask()).toBe("204");
    return { ...world, device, ask, answer, code: world.inbox.codeFor(email) };
  }

  it("finds the same account however the address is typed, and another for another", async () => {
    const { signIn } = await startWorld(database);
    const idOf = async (address) => (await (await signIn(address)).ok("GET /me/shared")).userId;
    const first = await idOf(email);
    expect(await idOf(" Otter@Example.TEST ")).toBe(first);
    expect(await idOf("heron@example.test")).not.toBe(first);
  });

  it("takes a six-digit code once, even from simultaneous requests", async () => {
    const { code, answer } = await withCode();
    expect(code).toMatch(/^\d{6}$/);
    expect(tally(await times(4, () => answer(code)))).toEqual({ 200: 1, "401 wrongCode": 3 });
  });

  it.each([
    [4, "200"],
    [5, "401 wrongCode"],
  ])("answers the right code after %i wrong guesses with %s", async (guesses, outcome) => {
    const { code, answer } = await withCode();
    await times(guesses, () => answer(otherThan(code)));
    expect(await answer(code)).toBe(outcome);
  });

  it.each([
    [9, "200"],
    [10, "401 wrongCode"],
  ])("answers a code %i minutes old with %s", async (minutes, outcome) => {
    const { code, answer, advanceClock } = await withCode();
    advanceClock(minutes * MINUTE_MS);
    expect(await answer(code)).toBe(outcome);
  });

  it("does not take one address's code for another", async () => {
    const { code, device } = await withCode();
    const answer = { email: "heron@example.test", code };
    expect(await outcomeOf(device, "POST /auth/otp/verify", answer)).toBe("401 wrongCode");
  });

  it("limits the codes for an address, whoever asks, by the quarter hour and the day", async () => {
    const { stranger, advanceClock, inbox } = await startWorld(database);
    const ask = () => stranger().call("POST /auth/otp/request", { email });
    for (let round = 0; round < 4; round++) {
      const outcomes = (await times(7, ask)).map(({ outcome }) => outcome);
      expect(tally(outcomes)).toEqual({ 204: 5, "429 rateLimited": 2 });
      advanceClock(15 * MINUTE_MS);
    }
    const refusal = await ask();
    expect(refusal.status).toBe(429);
    expect(Number(refusal.headers.get("Retry-After"))).toBeGreaterThan(22 * 3600);
    expect(inbox.mails).toHaveLength(20);
    advanceClock(DAY_MS);
    expect((await ask()).status).toBe(204);
  });

  it("limits a client's codes and guesses", async () => {
    const { device, ask, answer, code, context, stranger } = await withCode();
    await times(59, () => spend(context, "codesPerClient", device.address));
    await times(300, () => spend(context, "signInStepsPerClient", device.address));
    expect([await ask(), await answer(code)]).toEqual(["429 rateLimited", "429 rateLimited"]);
    expect(await outcomeOf(stranger(), "POST /auth/otp/verify", { email, code })).toBe("200");
  });

  it("ends one session on sign-out, and every session in time", async () => {
    const { signIn, advanceClock } = await startWorld(database);
    const [first, second] = [await signIn(email), await signIn(email)];
    await first.ok("POST /auth/sign-out");
    expect(await outcomeOf(first, "GET /me/shared")).toBe("401 signedOut");
    expect(await outcomeOf(second, "GET /me/shared")).toBe("200");
    advanceClock(SESSION_LIFETIME_MS);
    expect(await outcomeOf(second, "GET /me/shared")).toBe("401 signedOut");
  });

  it("clears codes, counters and sessions once they have expired, and no sooner", async () => {
    const { user, context, dump, advanceClock } = await withCode();
    await user();
    const afterSweep = async () => {
      await sweepExpired(context);
      const { codes, counters, sessions, accounts } = await dump();
      return [codes, counters, sessions, accounts].map((rows) => rows.length);
    };
    expect(await afterSweep()).toEqual([1, 3, 1, 1]);
    advanceClock(SESSION_LIFETIME_MS);
    expect(await afterSweep()).toEqual([0, 0, 0, 1]);
  });

  it("refuses what is not one plain address, and mails nothing", async () => {
    const { stranger, inbox } = await startWorld(database);
    const addresses = ["", "otter", `${email}, b@example.test`, `${email}\r\nBcc: b@example.test`];
    for (const address of [...addresses, `${"a".repeat(300)}@example.test`, 7]) {
      const outcome = await outcomeOf(stranger(), "POST /auth/otp/request", { email: address });
      expect(outcome).toBe("400 invalidRequest");
    }
    expect(inbox.mails).toEqual([]);
  });
});
