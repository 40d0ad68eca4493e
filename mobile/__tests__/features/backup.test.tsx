import { idOf } from "@rivalry/testing/savedData";
import { File, Paths } from "expo-file-system";
import { act } from "expo-router/testing-library";

import { removePlayer } from "@/data/players/removePlayer";
import { useTracker } from "@/data/store";

import { launch, screen, tap } from "../support/app";
import { phone } from "../support/phone";
import { miner, savedRivals } from "../support/rivals";

const names = () => [...useTracker.getState().players.values()].map(({ name }) => name);

/** The picker hands the app a copy in its cache. */
function offerToPicker(text) {
  const copy = new File(Paths.cache, "picked");
  copy.create({ overwrite: true });
  copy.write(text);
  phone.pickedUri = copy.uri;
  return copy;
}

async function exportAndRemoveRival() {
  await launch("/settings", savedRivals(miner(1), miner(2)));
  await tap("backup-export");
  await act(() => removePlayer(idOf("Tin Heron")));
  return new File(phone.sharedUris[0]).text();
}

test("an exported file is restored after a question, and the picker's copy is cleared away", async () => {
  const backup = await exportAndRemoveRival();
  expect(phone.sharedUris).toEqual([expect.stringMatching(/rivalry-tracker-2027-01-0\d\.jsonl$/)]);

  offerToPicker(backup);
  await tap("backup-restore");
  expect(screen.getByText(/holds 2 players/)).toBeOnTheScreen();
  await tap("Cancel");
  expect(names()).toEqual(["Moss Otter"]);

  const copy = offerToPicker(backup);
  await tap("backup-restore");
  await tap("answer-yes");
  expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  expect([names(), copy.exists]).toEqual([["Moss Otter", "Tin Heron"], false]);
});

test("a wrong or damaged file is refused with the cause", async () => {
  const backup = await exportAndRemoveRival();
  offerToPicker("Dear diary");
  await tap("backup-restore");
  expect(screen.getByText("This file is not a Rivalry Tracker backup.")).toBeOnTheScreen();

  offerToPicker(backup.slice(0, -200));
  await tap("backup-restore");
  await tap("answer-yes");
  expect(screen.getByText("This backup is damaged or incomplete.")).toBeOnTheScreen();
  expect(names()).toEqual(["Moss Otter"]);
});
