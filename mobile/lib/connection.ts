import NetInfo from "@react-native-community/netinfo";

// The default probe calls a third party. We contact only the hiscores and our own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOffline(): Promise<boolean> {
  // Not `isConnected`, which Android also denies for a connection of a kind that it does not know.
  return (await NetInfo.refresh()).type === "none";
}

export function subscribeToConnection(listener: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ type }) => listener(type !== "none"));
}
