import { SECOND_MS } from "@rivalry/core/time";
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type NotificationTriggerInput,
} from "expo-notifications";
import PQueue from "p-queue";
import { Platform } from "react-native";

import { t } from "@/locales";

import type { PushChannel, PushMessage, PushPermission } from "./pushChannel";

const CHANNEL_ID = "feed";

/** One replacement at a time, or two that overlap would leave the reminders of both. */
const reminderChanges = new PQueue({ concurrency: 1 });

/** The local channel: the phone raises its own notifications, and asks for no push token. */
export const push: PushChannel = {
  permission: async () => permissionOf(await getPermissionsAsync()),

  async register() {
    await prepare();
    return permissionOf(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  onEvent: (message) =>
    schedule(message, Platform.OS === "android" ? { channelId: CHANNEL_ID } : null),

  setReminders: (reminders) =>
    reminderChanges.add(async () => {
      await cancelAllScheduledNotificationsAsync();
      const type = SchedulableTriggerInputTypes.DATE;
      for (const { at, ...message } of reminders) {
        // iOS counts in whole seconds, and refuses a moment that has passed.
        if (at > Date.now() + SECOND_MS)
          await schedule(message, { type, date: at, channelId: CHANNEL_ID });
      }
    }),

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

async function schedule(
  { title, body, path }: PushMessage,
  trigger: NotificationTriggerInput,
): Promise<void> {
  if ((await push.permission()) !== "granted") return;
  await prepare();
  await scheduleNotificationAsync({ content: { title, body, data: { path } }, trigger });
}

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
