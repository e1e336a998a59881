import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { getImageKey } from "@/domain/sync/cloudKeys";
import { createTestMagnet } from "../../test/factories";
import { openTab, pressControl, renderApp, renderOnboardedApp } from "../../test/renderApp";
import { createDevice, createSyncedPair } from "../../test/sync/devices";
import { getCalledKeys } from "../../test/sync/inspection";
import { runBeforeCall } from "../../test/sync/interception";

jest.mock("expo-keep-awake");

async function createNewDevice() {
  const { account, cloud, magnet } = await createSyncedPair();
  return { cloud, magnet, device: await createDevice(account) };
}

async function startImport(device) {
  await renderApp(device.adapters);
  await pressControl("Import from cloud");
}

/** Starts an import whose first download never ends. */
async function startStalledImport() {
  const { device } = await createNewDevice();
  runBeforeCall(device, "get", () => new Promise(() => {}));
  await startImport(device);
  await screen.findByRole("progressbar");
}

test.each([
  ["Connect to the internet", ({ device }) => device.adapters.networkMonitor.setOnline(false)],
  [
    "Sign in to your account in device settings",
    ({ cloud }) => cloud.configure({ accountId: null }),
  ],
  [
    "No collection found – finish syncing on your original device",
    ({ cloud }) => cloud.configure({ isEmpty: true }),
  ],
])("an unmet precondition shows “%s”", async (message, breakPrecondition) => {
  const importCase = await createNewDevice();
  breakPrecondition(importCase);

  await startImport(importCase.device);

  expect(await screen.findByRole("heading", { name: message })).toBeOnTheScreen();
});

test("a finished import leads to the Library", async () => {
  const { device } = await createNewDevice();
  await startImport(device);

  await pressControl("Open Library");

  expect(await screen.findByText("1 / 20")).toBeOnTheScreen();
});

test("the summary names a magnet whose photo is missing", async () => {
  const { cloud, magnet, device } = await createNewDevice();
  await cloud.remove(getImageKey(magnet.cutoutPath));

  await startImport(device);

  expect(await screen.findByText("A photo is missing for 1 item")).toBeOnTheScreen();
  expect(screen.getByText("Colosseum")).toBeOnTheScreen();
});

test("a running import keeps the screen awake", async () => {
  useKeepAwake.mockClear();

  await startStalledImport();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("a cancelled import can be resumed", async () => {
  await startStalledImport();

  await pressControl("Cancel");
  await pressControl("Resume");

  expect(await screen.findByText("Your collection is here")).toBeOnTheScreen();
});

test("a phone with its own magnets asks before it imports", async () => {
  const { device } = await createNewDevice();
  await createTestMagnet(device);
  await renderOnboardedApp(device);
  await openTab("Settings");

  await pressControl("Import from cloud");
  expect(getCalledKeys(device, "get")).toEqual([]);

  await pressControl("Start import");
  expect(await screen.findByText("2 magnets")).toBeOnTheScreen();
});
