import type { PushChannel, PushPermission } from "./pushChannel";

const PERMISSIONS = { granted: "granted", default: "askable", denied: "blocked" } as const;

const tapListeners = new Set<(path: string) => void>();

function permission(): PushPermission {
  const isSupported = isSecureContext && "Notification" in globalThis;
  return isSupported ? PERMISSIONS[Notification.permission] : "unavailable";
}

export const push: PushChannel = {
  permission: async () => permission(),

  async register() {
    if (permission() === "askable") await Notification.requestPermission();
    return permission();
  },

  async onEvent({ title, body, path }) {
    if (permission() !== "granted") return;
    const notification = new Notification(title, { body });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(path));
    };
  },

  // A page that is closed can raise nothing.
  setReminders: async () => undefined,

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
