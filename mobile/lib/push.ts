import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from "expo-notifications";
import { Platform } from "react-native";

import { t } from "@/locales";

import type { PushChannel, PushPermission } from "./pushChannel";

const CHANNEL_ID = "feed";

/** The local channel: the phone raises its own notifications, and asks for no push token. */
export const push: PushChannel = {
  permission: async () => permissionOf(await getPermissionsAsync()),

  async register() {
    await prepare();
    return permissionOf(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  async onEvent({ title, body, path }) {
    if ((await push.permission()) !== "granted") return;
    await prepare();
    await scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
    });
  },

  onTap(listener) {
    const hear = (response: NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== "string") return;
      clearLastNotificationResponse();
      listener(path);
    };
    hear(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};

/** Android calls a question that was never asked "denied", so its status alone says too little. */
function permissionOf({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "blocked";
}

async function prepare(): Promise<void> {
  // Without a handler, a notification that is raised while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: t("notify.channel"),
    importance: AndroidImportance.DEFAULT,
  });
}
