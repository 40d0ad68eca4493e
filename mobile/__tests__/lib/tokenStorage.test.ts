import { setItemAsync } from "expo-secure-store";

import { storeToken } from "@/lib/tokenStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  setItemAsync: jest.fn(),
}));

test("the token is stored so that no backup takes it to another phone", async () => {
  await storeToken("token");
  expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: "this device only" });
});
