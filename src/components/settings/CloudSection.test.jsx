import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createTestMagnet } from "../../../test/factories";
import { openTab, pressControl, renderOnboardedApp } from "../../../test/renderApp";
import {
  createAccount,
  createDevice,
  createSyncedPair,
  syncInOrder,
} from "../../../test/sync/devices";
import { findCloudKeys, getMagnetNames } from "../../../test/sync/inspection";

const SYNCED_TEXT = /^Last synced (?!.*pending)/;

async function createDeviceWithMagnet(account = createAccount()) {
  const device = await createDevice(account);
  await createTestMagnet(device);
  return device;
}

async function openSettings(device) {
  await renderOnboardedApp(device);
  await openTab("Settings");
}

test("offline, Settings shows the offline message and the pending count", async () => {
  const device = await createDeviceWithMagnet();
  device.adapters.networkMonitor.setOnline(false);

  await openSettings(device);

  expect(await screen.findByText("Offline – changes will sync later.")).toBeOnTheScreen();
  expect(screen.getByText("Not synced yet, 3 pending")).toBeOnTheScreen();
});

test("Retry syncs once a full cloud has space again", async () => {
  const account = createAccount({ isFull: true });
  await openSettings(await createDeviceWithMagnet(account));
  await screen.findByText(/^Your cloud storage is full/);
  account.cloud.configure({ isFull: false });

  await pressControl("Retry");

  expect(await screen.findByText(SYNCED_TEXT)).toBeOnTheScreen();
});

test("the switch turns sync off", async () => {
  await openSettings(await createDeviceWithMagnet());

  fireEvent(screen.getByRole("switch", { name: "Cloud sync" }), "valueChange", false);

  expect(await screen.findByText("Off – changes stay on this phone.")).toBeOnTheScreen();
});

test("without an account, the switch explains how to sign in", async () => {
  await openSettings(await createDeviceWithMagnet(createAccount({ accountId: null })));

  fireEvent(screen.getByRole("switch", { name: "Cloud sync" }), "valueChange", true);

  expect(await screen.findByText("Sign in to your account in device settings")).toBeOnTheScreen();
});

test("Merge joins a fresh collection with the one in the cloud", async () => {
  const { account } = await createSyncedPair();
  const device = await createDeviceWithMagnet(account);
  await openSettings(device);

  await pressControl("Merge");

  await screen.findByText(SYNCED_TEXT);
  expect(await getMagnetNames(device)).toHaveLength(2);
});

test("returning to the foreground pulls another device's magnet", async () => {
  const { phone, tablet } = await createSyncedPair();
  await openSettings(phone);
  await createTestMagnet(tablet);
  await syncInOrder(tablet);

  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === "change")
      .forEach(([, listener]) => listener("active")),
  );

  await waitFor(async () => expect(await getMagnetNames(phone)).toHaveLength(2));
});

describe("the Library's backup notice", () => {
  test("Back up asks for consent and uploads the collection", async () => {
    const account = createAccount({ needsConsent: true });
    await renderOnboardedApp(await createDeviceWithMagnet(account));

    await pressControl("Back up");

    await waitFor(async () => expect(await findCloudKeys(account.cloud)).toHaveLength(3));
  });

  test("Keep sync off dismisses it", async () => {
    await renderOnboardedApp(await createDeviceWithMagnet(createAccount({ accountId: null })));

    await pressControl("Keep sync off");

    await waitFor(() => expect(screen.queryByText("Only on this phone")).toBeNull());
  });
});
