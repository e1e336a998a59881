// Boots the production entry with its real adapters. Only native code is replaced.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { AppRegistry, Platform } from "react-native";
import { createPhotoName } from "@/domain/assetNames";
import { installPlatformCloud } from "./test/cloud/platformCloud";
import { createTestImage } from "./test/factories";
import { createFakeStoreBillingModule } from "./test/fakeStoreBillingModule";
import { enterText, openTab, pressControl } from "./test/renderApp";
import { openSqlJsConnection } from "./test/sqlJsConnection";
import { createAccount, createLinkedDevice } from "./test/sync/devices";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("react-native-fast-opencv", () => ({ OpenCV: {} }));

const PHOTO_NAME = createPhotoName();

const cloud = installPlatformCloud(Platform.OS);
let RootComponent;

/** Returns the cloud files of a phone that has one board, with a photo background. */
async function createCloudSnapshot() {
  const account = createAccount();
  const { adapters, boards, sync } = await createLinkedDevice(account);
  await adapters.assetStore.writeBytes(PHOTO_NAME, createTestImage(PHOTO_NAME));
  await boards.createBoard("Kitchen", { backgroundType: "photo", backgroundRef: PHOTO_NAME });
  await sync.requestSync();
  return account.cloud.exportSnapshot();
}

async function launchAndImport() {
  render(<RootComponent />);
  await pressControl("Import from cloud");
  await pressControl("Open Library");
}

beforeAll(() => {
  globalThis.expo.modules.StoreBilling = createFakeStoreBillingModule();
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("./index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  RootComponent = getRootComponent();
});

beforeEach(async () => {
  await AsyncStorage.clear();
  openDatabaseAsync.mockResolvedValue(await openSqlJsConnection());
  cloud.importSnapshot(await createCloudSnapshot());
});

test("Import copies an image from the platform's cloud to the document directory", async () => {
  await launchAndImport();

  const bytes = await new File(Paths.document, "assets", PHOTO_NAME).bytes();
  expect(bytes).toEqual(createTestImage(PHOTO_NAME));
});

test("a new board is uploaded to the platform's cloud", async () => {
  await launchAndImport();
  await openTab("Boards");

  await pressControl("New board");
  await enterText("Board name", "Office");
  await pressControl("Create");

  const listBoardKeys = () => cloud.listKeys().filter((key) => key.includes(".board."));
  await waitFor(() => expect(listBoardKeys()).toHaveLength(2));
});

test("Collector is bought from the platform's store at its price", async () => {
  await launchAndImport();
  await openTab("Settings");
  await pressControl(/^Upgrade to Collector/);

  await pressControl("Buy for 4,99 €");

  expect(await screen.findByText("You’re a Collector!")).toBeOnTheScreen();
});
