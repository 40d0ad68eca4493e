import NetInfo from "@react-native-community/netinfo";

// The default probe calls a third party. We contact only the hiscores and our own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOffline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === false;
}
