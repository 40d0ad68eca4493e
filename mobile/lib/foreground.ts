import { AppState, type AppStateStatus } from "react-native";

/** Tells whether the app is in front, now and at each change. Screens stay mounted behind. */
export function subscribeToFocus(listener: (isInFront: boolean) => void): () => void {
  const tell = (state: AppStateStatus): void => listener(state !== "background");
  const subscription = AppState.addEventListener("change", tell);
  tell(AppState.currentState);
  return () => subscription.remove();
}
