import { buildStats } from "@rivalry/testing/stats";

import { reportCrash } from "@/lib/crashReports";

import { launch, savedPlayer, screen, tap } from "../support/app";

const mockBug = new TypeError("A bug in a screen");
jest.mock("@/lib/crashReports");
jest.mock("@/app/(tabs)/feed", () => ({
  __esModule: true,
  default() {
    throw mockBug;
  },
}));

test("a screen that crashes is reported, and Retry leads back to the user's data", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await launch("/", { players: [savedPlayer("Moss Otter", buildStats({ baseLevel: 50 }))] });
  await tap("Feed");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  expect(screen.queryByText(/A bug/)).toBeNull();
  expect(reportCrash.mock.calls).toEqual([[mockBug]]);

  await tap("Retry");
  expect(screen.getByTestId("player-moss-otter")).toBeOnTheScreen();
});
