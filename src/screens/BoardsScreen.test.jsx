import { screen, userEvent } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { createTestBoard, createTestMagnet, createTestServices } from "../../test/factories";
import { openTab, pressControl, renderOnboardedApp } from "../../test/renderApp";

async function renderBoards(boardNames) {
  const services = await createTestServices();
  await createTestMagnet(services);
  for (const name of boardNames) {
    await createTestBoard(services, { name });
  }
  await renderOnboardedApp(services);
  await openTab("Boards");
}

async function submitName(name, buttonLabel) {
  await userEvent.paste(await screen.findByLabelText("Board name"), name);
  await pressControl(buttonLabel);
}

async function buyCollector() {
  await pressControl("Buy for $4.99");
  await pressControl("Continue");
}

test("a new board opens in the editor", async () => {
  await renderBoards([]);

  await pressControl("New board");
  await submitName("Japan", "Create");

  expect(await screen.findByRole("heading", { name: "Japan" })).toBeOnTheScreen();
});

test("a blank name shows its error beside the field", async () => {
  await renderBoards([]);

  await pressControl("New board");
  await submitName("  ", "Create");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter a name.");
});

test("a renamed board shows its new name", async () => {
  await renderBoards(["Kitchen"]);

  await pressControl("Options for Kitchen");
  await pressControl("Rename");
  await submitName("Office", "Save");

  expect(await screen.findByRole("button", { name: "Office, 0 magnets" })).toBeOnTheScreen();
});

test("deleting the last board shows the empty state", async () => {
  await renderBoards(["Kitchen"]);

  await pressControl("Options for Kitchen");
  await pressControl("Delete board");
  await pressControl("Delete");

  expect(await screen.findByRole("heading", { name: "Create your first board" })).toBeOnTheScreen();
});

test.each([
  { fontScale: 1, width: 138 },
  { fontScale: 2, width: 288 },
])("at fontScale $fontScale, a card takes $width of 320 points", async ({ fontScale, width }) => {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });

  await renderBoards(["Kitchen"]);

  expect(await screen.findByTestId("board-card")).toHaveStyle({ width });
});

describe("at the free limit", () => {
  beforeEach(() => renderBoards(["Kitchen", "Office"]));

  test("closing Upgrade asks for no name", async () => {
    await pressControl("New board");
    await pressControl("Close");

    expect(await screen.findByText("2 / 2")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Board name")).toBeNull();
  });

  test("creating a board resumes after the purchase", async () => {
    await pressControl("New board");
    await buyCollector();
    await submitName("Japan", "Create");

    expect(await screen.findByRole("heading", { name: "Japan" })).toBeOnTheScreen();
  });

  test("adding a magnet to a new board resumes after the purchase", async () => {
    await openTab("Library");
    await pressControl("Colosseum");
    await pressControl("Add to board");
    await pressControl("New board");
    await buyCollector();
    await submitName("Italy", "Create");

    expect(await screen.findByText("Added to Italy")).toBeOnTheScreen();
  });
});
