export type PushPermission = "granted" | "askable" | "blocked" | "unavailable";

/** `path` is the route that a tap opens. */
export type PushMessage = { title: string; body: string; path: string };

export type Reminder = PushMessage & { at: number };

/** How news reaches the user outside the app's screens. No vendor is involved. */
export type PushChannel = {
  permission(): Promise<PushPermission>;
  /** Asks the user for permission, where the system still allows the question. */
  register(): Promise<PushPermission>;
  /** Raises one notification, if that is permitted. */
  onEvent(message: PushMessage): Promise<void>;
  /** Replaces every reminder that is waiting. They are raised even while the app is closed. */
  setReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Hears of each tap once, including the one that launched the app. */
  onTap(listener: (path: string) => void): () => void;
};
