import NetInfo from '@react-native-community/netinfo';

// By default the library tests the connection by calling a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True only when the system is sure of it. */
export async function isOffline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === false;
}
