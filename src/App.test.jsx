import { screen } from "@testing-library/react-native";
import { createTestAdapters } from "../test/createTestAdapters";
import { pressControl, renderApp } from "../test/renderApp";

test("a first launch opens Onboarding", async () => {
  await renderApp(createTestAdapters());

  expect(screen.getByRole("button", { name: "Start fresh" })).toBeOnTheScreen();
});

test("the view that an overlay hides is never flattened", async () => {
  await renderApp(createTestAdapters());

  await pressControl("Language: English");

  expect(screen.getByTestId("app-shell", { includeHiddenElements: true }).props).toMatchObject({
    "aria-hidden": true,
    collapsable: false,
  });
});

test("Retry starts the app after the database failed to open", async () => {
  const adapters = createTestAdapters();
  const openDatabase = jest.fn(adapters.openDatabase).mockRejectedValueOnce(new Error("I/O error"));
  await renderApp({ ...adapters, openDatabase });

  await pressControl("Retry");

  expect(await screen.findByRole("button", { name: "Start fresh" })).toBeOnTheScreen();
});

test("a database from a later release asks for an update", async () => {
  const adapters = createTestAdapters();
  const connection = await adapters.openDatabase();
  await connection.execAsync("PRAGMA user_version = 99");

  await renderApp(adapters);

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});
