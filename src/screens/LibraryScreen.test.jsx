import { screen, waitFor, within } from "@testing-library/react-native";
import {
  createTestBoard,
  createTestMagnet,
  createTestMagnets,
  createTestServices,
} from "../../test/factories";
import { pickDate } from "../../test/pickDate";
import { enterText, pressControl, renderOnboardedApp } from "../../test/renderApp";

async function openLibrary() {
  const services = await createTestServices();
  const arch = await createTestMagnet(services, {
    name: "Arch",
    place: "Rome",
    purchaseDate: "2023-05-12",
    price: 5,
    currency: "EUR",
  });
  await createTestMagnet(services, {
    name: "Cat",
    place: "Kyōto",
    purchaseDate: "2024-01-20",
    price: 5,
    currency: "JPY",
  });
  await createTestMagnet(services, { name: "Gift" });
  await createTestBoard(services, { magnetIds: [arch.id] });
  await renderOnboardedApp(services);
  await waitForTiles(["Arch", "Cat", "Gift"]);
  return services;
}

function waitForTiles(expectedNames) {
  const getName = (tile) => within(tile).getAllByText(/\w/)[0].props.children;
  return waitFor(() =>
    expect(screen.queryAllByTestId("magnet-tile").map(getName).sort()).toEqual(expectedNames),
  );
}

async function selectMagnets(...names) {
  await pressControl("Select");
  for (const name of names) {
    await pressControl(new RegExp(`^${name}`), "checkbox");
  }
}

test("the add button opens Upgrade at the free limit", async () => {
  const services = await createTestServices();
  await createTestMagnets(services, 20);
  await renderOnboardedApp(services);

  await pressControl("Add magnets");

  expect(await screen.findByRole("heading", { name: "Collector" })).toBeOnTheScreen();
});

test("By place gives magnets without a place their own group", async () => {
  await openLibrary();

  await pressControl("By place", "radio");

  expect(await screen.findByRole("heading", { name: "No place" })).toBeOnTheScreen();
});

test("a search shows its matches and their count", async () => {
  await openLibrary();

  await enterText("Name, place or story", "KYOTO");

  await waitForTiles(["Cat"]);
  expect(screen.getByText("1 result")).toBeOnTheScreen();
});

test("Show all magnets leaves a search that has no matches", async () => {
  await openLibrary();
  await enterText("Name, place or story", "atlantis");

  await pressControl("Show all magnets");

  await waitForTiles(["Arch", "Cat", "Gift"]);
});

describe("filters", () => {
  beforeEach(async () => {
    await openLibrary();
    await pressControl("Filters");
  });

  test("Not on any board hides placed magnets", async () => {
    await pressControl("Not on any board", "checkbox");
    await pressControl("Show 2 magnets");

    await waitForTiles(["Cat", "Gift"]);
  });

  test("a price range applies within the chosen currency", async () => {
    await pressControl("JPY", "radio");
    await enterText("Minimum", "４,５");
    await pressControl("Show 1 magnet");

    await waitForTiles(["Cat"]);
    expect(screen.getByText("From ¥4.50")).toBeOnTheScreen();
  });

  test("a reversed price range gets a message", async () => {
    await enterText("Minimum", "9");
    await enterText("Maximum", "2");
    await pressControl("Show magnets");

    expect(await screen.findByText("Enter at least the minimum.")).toBeOnTheScreen();
  });

  test("a chip removes only its own filter", async () => {
    await pressControl("Rome", "checkbox");
    await pressControl("2024", "checkbox");
    await pressControl("Show 0 magnets");

    await pressControl("Remove filter: Rome");

    await waitForTiles(["Cat"]);
  });

  test("Reset clears every choice", async () => {
    await pressControl("Rome", "checkbox");
    await enterText("Maximum", "2");

    await pressControl("Reset");

    expect(await screen.findByRole("button", { name: "Show 3 magnets" })).toBeOnTheScreen();
  });
});

describe("a selection", () => {
  test("gets a suggested place", async () => {
    const { queryRows } = await openLibrary();
    await selectMagnets("Cat", "Gift");

    await pressControl("Set place");
    await pressControl("Rome");
    await pressControl("Save");

    await screen.findByText("2 magnets updated");
    expect(await queryRows("SELECT DISTINCT place FROM magnets")).toEqual([{ place: "Rome" }]);
  });

  test("gets a picked date", async () => {
    const { queryRows } = await openLibrary();
    await selectMagnets("Gift");

    await pickDate("Set date", new Date(1998, 6, 4));

    await screen.findByText("1 magnet updated");
    expect(await queryRows("SELECT name FROM magnets WHERE purchaseDate = '1998-07-04'")).toEqual([
      { name: "Gift" },
    ]);
  });

  test("is added to a board", async () => {
    const { queryRows } = await openLibrary();
    await selectMagnets("Arch", "Cat");

    await pressControl("Add to board");
    await pressControl(/^Kitchen/);

    await screen.findByRole("button", { name: "Select" });
    expect(await queryRows("SELECT id FROM placements")).toHaveLength(2);
  });

  test("is deleted after a confirmation", async () => {
    await openLibrary();
    await selectMagnets("Arch", "Gift");

    await pressControl("Delete");
    await pressControl("Delete");

    await waitForTiles(["Cat"]);
  });

  test("takes only the shown magnets from Select all", async () => {
    await openLibrary();
    await enterText("Name, place or story", "rome");
    await selectMagnets();

    await pressControl("Select all");

    expect(await screen.findByRole("heading", { name: "1 selected" })).toBeOnTheScreen();
  });
});
