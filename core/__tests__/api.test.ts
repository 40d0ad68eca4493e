import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  MAX_BODY_BYTES,
  MAX_EVENTS_PER_UPLOAD,
  challengeViewSchema,
  eventUploadSchema,
  sharedEventPageSchema,
  wouldPartnerSee,
} from "../src/api/index.ts";

describe("what a partner would see", () => {
  const challenges = [{ myName: "Moss Otter", partnerName: "Tin Heron", since: 1_000 }];

  it("is the named player's achievements from the accept on, and nothing else", () => {
    const event = fc.record({
      type: fc.constantFrom("levelUp", "milestone", "raceResult", "leadChange"),
      playerName: fc.constantFrom("Moss Otter", "moss_otter", "Tin Heron", "Moss  Otter"),
      occurredAt: fc.constantFrom(999, 1_000, 1_001),
    });
    const seen = fc.sample(event, 1_000).filter((one) => wouldPartnerSee(one, challenges));
    const valuesOf = (field) => [...new Set(seen.map((one) => one[field]))].sort();
    expect(valuesOf("type")).toEqual(["levelUp", "milestone"]);
    expect(valuesOf("playerName")).toEqual(["Moss Otter", "moss_otter"]);
    expect(valuesOf("occurredAt")).toEqual([1_000, 1_001]);
  });
});

describe("the API's shapes", () => {
  it("fit the largest valid upload into one body", () => {
    const event = {
      id: "i".repeat(64),
      playerName: "n".repeat(12),
      type: "milestone",
      skillKey: "s".repeat(64),
      value: 200_000_000,
      occurredAt: Number.MAX_SAFE_INTEGER,
    };
    const upload = eventUploadSchema.parse({ events: Array(MAX_EVENTS_PER_UPLOAD).fill(event) });
    expect(JSON.stringify(upload).length).toBeLessThan(MAX_BODY_BYTES);
  });

  it("skip an event of a later release's type, and keep the rest of its page", () => {
    const known = {
      id: "a",
      playerName: "Moss Otter",
      type: "levelUp",
      skillKey: "fishing",
      value: 70,
      occurredAt: 2,
      isMine: false,
    };
    const later = { id: "b", playerName: "Moss Otter", type: "petDrop", pet: "Heron" };
    const page = sharedEventPageSchema.parse({ items: [later, known], nextCursor: "2_a" });
    expect(page).toEqual({ items: [known], nextCursor: "2_a" });
  });

  it("read a preview as a preview, whatever a newer server adds to it", () => {
    const preview = { challengerPlayerName: "Moss Otter", status: "open", expiresAt: 1 };
    expect(challengeViewSchema.parse({ ...preview, note: "new" })).toEqual(preview);
  });
});
