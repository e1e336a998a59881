import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createTestAdapters } from "../../test/createTestAdapters";
import { createTestBoard, createTestMagnets, createTestServices } from "../../test/factories";
import { createFakeBilling } from "../../test/fakeBilling";
import { openTab, pressControl, renderOnboardedApp } from "../../test/renderApp";

const BUY_LABEL = "Buy for ¥700";

let adapters;

beforeEach(() => {
  AppState.addEventListener.mockClear();
  adapters = createTestAdapters({ billing: createFakeBilling({ price: "¥700" }) });
});

async function openSettings() {
  await renderOnboardedApp(await createTestServices({ adapters }));
  await openTab("Settings");
}

async function openUpgrade() {
  await openSettings();
  await pressControl(/^Upgrade to Collector/);
}

test.each([
  ["success", "You’re a Collector!"],
  ["cancelled", "Purchase cancelled"],
  ["failed", "Purchase failed"],
  ["pending", "Waiting for approval"],
])("the purchase outcome %s shows its message", async (outcome, expectedMessage) => {
  adapters.billing.configure({ outcome });
  await openUpgrade();

  await pressControl(BUY_LABEL);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("an approval unlocks while the screen is open", async () => {
  adapters.billing.configure({ outcome: "pending" });
  await openUpgrade();
  await pressControl(BUY_LABEL);

  await act(async () => adapters.billing.completePurchase());

  expect(await screen.findByText("You’re a Collector!")).toBeOnTheScreen();
});

test("a refund while the screen is open offers the purchase again", async () => {
  await openUpgrade();
  await pressControl(BUY_LABEL);
  await screen.findByText("You’re a Collector!");

  await act(async () => adapters.billing.revokePurchase());

  expect(await screen.findByRole("button", { name: BUY_LABEL })).toBeEnabled();
});

test("Buy reports a connection that was lost without an event", async () => {
  await openUpgrade();
  await screen.findByText(BUY_LABEL);
  jest.spyOn(adapters.networkMonitor, "isOnline").mockResolvedValue(false);

  await pressControl(BUY_LABEL);

  expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
});

test("Buy is disabled while the store is unreachable, until Retry loads the price", async () => {
  adapters.billing.configure({ isReachable: false });
  await openUpgrade();
  expect(await screen.findByRole("button", { name: "Price unavailable" })).toBeDisabled();

  adapters.billing.configure({ isReachable: true });
  await pressControl("Retry");

  expect(await screen.findByRole("button", { name: BUY_LABEL })).toBeEnabled();
});

test("the price loads when the connection returns", async () => {
  adapters.networkMonitor.setOnline(false);
  await openUpgrade();
  await screen.findByText("You’re offline");

  await act(async () => adapters.networkMonitor.setOnline(true));

  expect(await screen.findByRole("button", { name: BUY_LABEL })).toBeEnabled();
});

test.each([
  ["Upgrade", { isOwned: true }, "Purchase restored", openUpgrade],
  ["Upgrade", { isOwned: false }, "No purchase to restore", openUpgrade],
  ["Settings", { isOwned: true }, "Purchase restored", openSettings],
  ["Settings", { isReachable: false }, "Couldn’t restore your purchase", openSettings],
])("Restore on %s with %j shows its result", async (_, options, expectedMessage, openScreen) => {
  adapters.billing.configure(options);
  await openScreen();

  await pressControl("Restore purchase");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("Settings shows how much of the free tier is used", async () => {
  const services = await createTestServices({ adapters });
  await createTestMagnets(services, 3);
  await createTestBoard(services);

  await openSettings();

  expect(await screen.findByText("3 of 20 magnets, 1 of 2 boards")).toBeOnTheScreen();
});

test("a purchase that completed while the app was closed unlocks at launch", async () => {
  adapters.billing.completePurchase();

  await openSettings();
  await pressControl(/^Collector/);

  expect(await screen.findByText("You’re already a Collector")).toBeOnTheScreen();
});

test("a purchase that completed in the background unlocks on foreground", async () => {
  await openSettings();
  await adapters.billing.buy();

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
  );

  expect(await screen.findByText("Unlimited magnets and boards")).toBeOnTheScreen();
});
