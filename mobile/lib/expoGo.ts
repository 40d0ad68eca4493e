import Constants, { ExecutionEnvironment } from "expo-constants";

/** Expo Go runs the app's code with none of its native config. */
export function isExpoGo(): boolean {
  return Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
}
