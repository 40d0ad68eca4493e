import {
  becomeRivals,
  enterCode,
  keychain,
  restart,
  rivalries,
  screen,
  server,
  tap,
} from "../support/server";

test("a phone restored from a system backup has the data, and asks for a sign-in", async () => {
  const { email } = await becomeRivals();
  keychain.clear();
  await server.takeCalls();
  await restart("/rivalries");
  expect(screen.getByText("You are signed out")).toBeOnTheScreen();
  expect([rivalries().length, await server.takeCalls()]).toEqual([1, []]);

  await tap("Sign in");
  await enterCode(email);
  expect(rivalries()).toEqual(["Moss Otter v Reed Pike (shared)"]);
});
