import { HOUR_MS } from "@rivalry/core/time";

import { push } from "@/lib/push";

import { phone } from "../support/phone";

const reminder = (title, inMs) => ({ title, body: "", path: "/feed", at: Date.now() + inMs });
const waiting = () => phone.reminders.map(({ content }) => content.title);

test("the last set of reminders replaces the others, even when they overlap", async () => {
  phone.permission = "granted";
  await Promise.all([
    push.setReminders([reminder("Old", HOUR_MS), reminder("Older", HOUR_MS)]),
    push.setReminders([reminder("New", HOUR_MS)]),
  ]);
  expect([waiting(), phone.notifications]).toEqual([["New"], []]);
});

test("a reminder whose moment has passed does not cost the next one", async () => {
  phone.permission = "granted";
  await push.setReminders([reminder("Past", -1), reminder("Coming", HOUR_MS)]);
  expect(waiting()).toEqual(["Coming"]);
});

test("without permission, none is set and the user is not asked", async () => {
  await push.setReminders([reminder("Coming", HOUR_MS)]);
  expect([waiting(), phone.timesAsked]).toEqual([[], 0]);
});
