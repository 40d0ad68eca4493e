import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { act } from "react";

let isOffline = false;
const listeners = new Set();
const connection = () => ({ type: isOffline ? "none" : "wifi", isConnected: !isOffline });

/** What lies outside the app. Each test starts with a new one. */
export const world = {
  hiscores: new HiscoresStandIn(),
  get isOffline() {
    return isOffline;
  },
  set isOffline(value) {
    if (value === isOffline) return;
    isOffline = value;
    act(() => listeners.forEach((listener) => listener(connection())));
  },
};

export const netInfoModule = {
  configure: () => undefined,
  fetch: async () => connection(),
  refresh: async () => connection(),
  /** Like the library, it tells a new listener how things stand. */
  addEventListener(listener) {
    listeners.add(listener);
    listener(connection());
    return () => void listeners.delete(listener);
  },
};
