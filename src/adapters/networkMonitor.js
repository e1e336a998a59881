import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

function isReachable({ isConnected, isInternetReachable }) {
  return Boolean(isInternetReachable ?? isConnected);
}

export const networkMonitor = {
  isOnline: async () => isReachable(await getNetworkStateAsync()),

  addListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(isReachable(state)));
    return () => subscription.remove();
  },
};
