import Constants from "expo-constants";
import { Platform } from "react-native";

import { providerRequest } from "@/lib/providerRequest";

jest.mock("expo-linking", () => ({ createURL: (path) => `https://rivals.test/${path}` }));

const GOOGLE = { issuer: "https://accounts.google.com", clientId: "web", nonce: "once" };

afterEach(() => jest.restoreAllMocks());

test("a browser asks Google for the ID token itself, since it has no secret", () => {
  Constants.executionEnvironment = "bare";
  jest.replaceProperty(Platform, "OS", "web");
  expect(providerRequest(GOOGLE)).toMatchObject({
    clientId: "web",
    redirectUri: "https://rivals.test/provider-return",
    responseType: "id_token",
    usePKCE: false,
    extraParams: { nonce: "once" },
  });
});

test("Expo Go, whose address Google refuses, does not ask it", () => {
  Constants.executionEnvironment = "storeClient";
  expect(providerRequest({ ...GOOGLE, nativeClientIds: { ios: "a", android: "b" } })).toBeNull();
});
