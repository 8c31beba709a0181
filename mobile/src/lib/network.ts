import NetInfo from '@react-native-community/netinfo';

/** Only a hint that it is worth trying again. The engine also retries by itself. */
export function onReconnect(serverAddress: string, handler: () => void): void {
  // Left alone, netinfo would probe Google.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  let wasConnected = true;
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const connected = isConnected !== false && isInternetReachable !== false;
    if (connected && !wasConnected) handler();
    wasConnected = connected;
  });
}
