import { HiscoresStandIn } from "@rivalry/testing/hiscores";

/** What lies outside the app. Each test starts with a new one. */
export const world = { hiscores: new HiscoresStandIn(), isOffline: false };
