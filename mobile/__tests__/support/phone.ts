// Stand-ins for the phone's own services, after the types of Expo's modules.
const fresh = () => ({
  permission: "undetermined",
  /** What the user answers when the system asks. */
  answer: "granted",
  timesAsked: 0,
  notifications: [],
  /** Notifications that wait for a date. */
  reminders: [],
  lastTap: null,
  tapListeners: new Set(),
  allowsBackgroundTasks: true,
  scheduledTasks: new Set(),
  sharedUris: [],
  /** What the user picks in the file picker. Null is a cancel. */
  pickedUri: null,
});

export const phone = fresh();

export function resetPhone() {
  Object.assign(phone, fresh());
  appState.currentState = "active";
}

const appStateListeners = new Set();

export const appState = {
  currentState: "active",
  addEventListener(name, listener) {
    if (name === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
};

export function setAppState(state) {
  appState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

export function tapNotification(request) {
  phone.lastTap = { notification: { request } };
  phone.tapListeners.forEach((listener) => listener(phone.lastTap));
}

const permissionStatus = async () => ({
  status: phone.permission,
  granted: phone.permission === "granted",
  canAskAgain: phone.permission !== "denied",
});

export const notificationsModule = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  getPermissionsAsync: permissionStatus,
  requestPermissionsAsync() {
    phone.timesAsked++;
    if (phone.permission === "undetermined") phone.permission = phone.answer;
    return permissionStatus();
  },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  async scheduleNotificationAsync(request) {
    if (request.trigger?.type !== "date") return String(phone.notifications.push(request));
    if (request.trigger.date <= Date.now()) throw new Error("The date has passed");
    return String(phone.reminders.push(request));
  },
  cancelAllScheduledNotificationsAsync: async () => void (phone.reminders = []),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};

export const definedTasks = new Map();

export const taskManagerModule = { defineTask: (name, task) => definedTasks.set(name, task) };

export const backgroundTaskModule = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => (phone.allowsBackgroundTasks ? 2 : 1),
  registerTaskAsync: async (name) => void phone.scheduledTasks.add(name),
  unregisterTaskAsync: async (name) => void phone.scheduledTasks.delete(name),
};

export const sharingModule = { shareAsync: async (uri) => void phone.sharedUris.push(uri) };

export const documentPickerModule = {
  getDocumentAsync: async () =>
    phone.pickedUri
      ? { canceled: false, assets: [{ uri: phone.pickedUri }] }
      : { canceled: true, assets: null },
};
