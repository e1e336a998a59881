import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

function isReachable({ isConnected, isInternetReachable }) {
  return Boolean(isInternetReachable ?? isConnected);
}

export const networkMonitor = {
  isOnline: async () => isReachable(await getNetworkStateAsync()),

  /** Reports changes only. Android also sends an event for each change of signal strength. */
  addListener(listener) {
    let wasOnline = null;
    const subscription = addNetworkStateListener((state) => {
      const isOnline = isReachable(state);
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
    return () => subscription.remove();
  },
};
