import { AppState } from "react-native";

/** Calls the listener each time that the user comes back to the app. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener(
    "change",
    (state) => state === "active" && listener(),
  );
  return () => subscription.remove();
}

/** On iOS the screens are mounted for a background task too. */
export function isInFront(): boolean {
  return AppState.currentState !== "background";
}
