import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { networkMonitor } from "./networkMonitor";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test("a network without internet access counts as offline", async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await networkMonitor.isOnline()).toBe(false);
});

test("a listener is not called for an event that repeats the previous state", () => {
  const listener = jest.fn();
  networkMonitor.addListener(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  for (const isInternetReachable of [true, true, false, false, true]) {
    emitState({ isConnected: true, isInternetReachable });
  }

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
