import { SESSION_LIFETIME_MS } from "@rivalry/core/api";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { describe, expect, it } from "vitest";

import { sweepExpired } from "../src/services/sweep.ts";
import { checkRateLimit } from "../src/services/rateLimits.ts";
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
    await advanceClock(minutes * MINUTE_MS);
    expect(await answer(code)).toBe(outcome);
  });

  it("does not take one address's code for another", async () => {
    const { code, device } = await withCode();
    const answer = { email: "heron@example.test", code };
    expect(await outcomeOf(device, "POST /auth/otp/verify", answer)).toBe("401 wrongCode");
  });

  it("lets no one client lock the owner out, or end the owner's code", async () => {
    const { stranger, advanceClock, inbox, ask, answer } = await withCode();
    const other = stranger();
    const post = (step, body) => outcomeOf(other, `POST /auth/otp/${step}`, { email, ...body });
    for (let round = 0; round < 8; round++) {
      expect(await ask()).toBe("204");
      const code = inbox.codeFor(email);
      for (let attempt = 0; attempt < 6; attempt++) {
        await post("request");
        const sent = inbox.mails.map(({ raw }) => raw).join();
        const wrong = ["123123", "456456", "789789"].find((guess) => !sent.includes(guess));
        await times(5, () => post("verify", { code: wrong }));
      }
      expect(await answer(code)).toBe("200");
      await advanceClock(16 * MINUTE_MS);
    }
    expect(await post("request")).toBe("429 rateLimited");
  });

  it("sends an address 50 codes a day, whoever asks", async () => {
    const { stranger, advanceClock, inbox } = await startWorld(database);
    const ask = () => outcomeOf(stranger(), "POST /auth/otp/request", { email });
    expect(tally(await times(55, ask))).toEqual({ 204: 50, "429 rateLimited": 5 });
    expect(inbox.mails).toHaveLength(50);
    await advanceClock(DAY_MS);
    expect(await ask()).toBe("204");
  });

  it.each([1, 4])(
    "gives any 24 hours of guesses at %i codes less than one chance in 5,000",
    async (codes) => {
      const { stranger, advanceClock, inbox } = await startWorld(database);
      async function chancesTaken(guesses) {
        await times(codes, () => stranger().ok("POST /auth/otp/request", { email }));
        const sent = inbox.mails.map(({ raw }) => raw).join();
        const code = ["123123", "456456", "789789"].find((guess) => !sent.includes(guess));
        const guess = () => outcomeOf(stranger(), "POST /auth/otp/verify", { email, code });
        return tally(await times(guesses, guess))["401 wrongCode"] * codes;
      }
      // The best plan: open a day's count, use it up at its end, and use up the next at once.
      await chancesTaken(1);
      await advanceClock(DAY_MS - 20 * MINUTE_MS);
      const late = await chancesTaken(120);
      await advanceClock(30 * MINUTE_MS);
      expect((late + (await chancesTaken(120))) / 1_000_000).toBeLessThan(1 / 5_000);
    },
  );

  it("says why a mail failed, counts no such mail, and keeps the earlier code", async () => {
    const { inbox, ask, answer, code } = await withCode();
    inbox.setDown(true);
    for (let attempt = 0; attempt < 6; attempt++) expect(await ask()).toBe("503 mailDown");
    inbox.setDown(false);
    inbox.refused.add(email);
    for (let attempt = 0; attempt < 6; attempt++) expect(await ask()).toBe("422 mailRefused");
    inbox.refused.clear();
    expect(await answer(code)).toBe("200");
    expect(tally(await times(5, ask))).toEqual({ 204: 4, "429 rateLimited": 1 });
  });

  it("allows five more guesses with a new code", async () => {
    const { code, answer, ask, inbox } = await withCode();
    await times(5, () => answer(otherThan(code)));
    await ask();
    expect(await answer(inbox.codeFor(email))).toBe("200");
  });

  it("limits a client's codes and guesses", async () => {
    const { device, ask, answer, code, context, stranger } = await withCode();
    await checkRateLimit(context, ["codesPerClient", device.address], 59);
    expect(await ask()).toBe("429 rateLimited");
    await checkRateLimit(context, ["signInStepsPerClient", device.address], 298);
    expect(await answer(code)).toBe("429 rateLimited");
    expect(await outcomeOf(stranger(), "POST /auth/otp/verify", { email, code })).toBe("200");
  });

  it("ends one session on sign-out, and every session in time", async () => {
    const { signIn, advanceClock } = await startWorld(database);
    const [first, second] = [await signIn(email), await signIn(email)];
    await first.ok("POST /auth/sign-out");
    expect(await outcomeOf(first, "GET /me/shared")).toBe("401 signedOut");
    expect(await outcomeOf(second, "GET /me/shared")).toBe("200");
    await advanceClock(SESSION_LIFETIME_MS);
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
    expect(await afterSweep()).toEqual([1, 5, 1, 1]);
    await advanceClock(SESSION_LIFETIME_MS);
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
