import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { connectCollectionStore } from "@/stores/collectionStore";
import { pressControl } from "../../test/renderApp";
import {
  listBoardMagnets,
  listSavedPlacements,
  renderBoardEditor,
} from "../../test/renderBoardEditor";

const listMagnetNames = () => listBoardMagnets().map(({ props }) => props["aria-label"]);
const getPoseText = () => listBoardMagnets()[0].props.accessibilityValue.text;

function performAction(actionName) {
  fireEvent(listBoardMagnets()[0], "accessibilityAction", { nativeEvent: { actionName } });
}

async function expectBackground(services, expected) {
  await waitFor(async () =>
    expect(await services.queryRows("SELECT * FROM boards")).toMatchObject([expected]),
  );
}

async function choosePhotoBackground() {
  await pressControl("Background");
  await pressControl(/^Use your own photo/);
}

describe("Add magnets", () => {
  test("Select all takes the magnets that are not on the board", async () => {
    await renderBoardEditor({ magnetCount: 3, placedCount: 1 });

    await pressControl("Add magnets");
    await pressControl("Select all");
    await pressControl("Add 2 magnets");

    await screen.findByTestId("board-canvas");
    expect(listMagnetNames()).toEqual(["Magnet 0", "Magnet 1", "Magnet 2"]);
  });

  test("search narrows the list", async () => {
    await renderBoardEditor({ magnetCount: 3, placedCount: 0 });

    await pressControl("Choose magnets");
    await userEvent.type(screen.getByLabelText("Search magnets"), "2");

    expect(screen.getByRole("checkbox")).toHaveAccessibleName("Magnet 2");
  });

  test("an empty library leads to Capture", async () => {
    await renderBoardEditor({ placedCount: 0 });

    await pressControl("Choose magnets");
    await pressControl("Capture");

    expect(await screen.findByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
  });
});

describe("a screen reader", () => {
  test("moves, resizes and rotates a magnet", async () => {
    await renderBoardEditor();

    ["moveRight", "moveUp", "enlarge", "rotateRight"].forEach(performAction);

    expect(getPoseText()).toBe("55% across, 45% down, size 120%, turned 15°");
  });

  test("selects a magnet, which To front then raises", async () => {
    await renderBoardEditor({ placedCount: 2 });

    performAction("activate");
    await pressControl("To front");

    expect(listMagnetNames()).toEqual(["Magnet 1", "Magnet 0"]);
  });

  test("removes a magnet", async () => {
    await renderBoardEditor({ placedCount: 2 });

    performAction("remove");

    expect(listMagnetNames()).toEqual(["Magnet 1"]);
  });
});

test("backgrounding the app saves at once", async () => {
  AppState.addEventListener.mockClear();
  const services = await renderBoardEditor();
  performAction("rotateRight");

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")),
  );

  expect(await listSavedPlacements(services)).toMatchObject([{ rotation: 15 }]);
});

test("a failed save is reported, with a way to retry", async () => {
  const services = await renderBoardEditor();
  await services.queryRows("PRAGMA query_only = true");

  performAction("rotateRight");

  expect(
    await screen.findByText(/^Couldn’t save this board/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Not saved. Try again" })).toBeOnTheScreen();
});

test("a board deleted elsewhere is replaced by a message", async () => {
  const services = await renderBoardEditor();
  const [board] = await services.queryRows("SELECT id FROM boards");
  // The app has its own services, so the store must also follow those of the test.
  await act(() => connectCollectionStore(services.collection));

  await act(() => services.boards.deleteBoard(board.id));

  expect(screen.getByRole("heading", { name: "This board is gone" })).toBeOnTheScreen();
});

describe("Background", () => {
  test("a built-in one is free", async () => {
    const services = await renderBoardEditor();

    await pressControl("Background");
    await pressControl("Cork", "radio");

    await expectBackground(services, { backgroundRef: "cork" });
  });

  test("choosing a photo resumes after the purchase", async () => {
    const services = await renderBoardEditor();

    await choosePhotoBackground();
    await pressControl("Buy for $4.99");
    await pressControl("Continue");

    await expectBackground(services, { backgroundType: "photo" });
  });

  test("denied photo access offers Open Settings", async () => {
    const { adapters } = await renderBoardEditor({ settings: { collectorUnlocked: true } });
    adapters.photoSource.outcome = "libraryPermissionDenied";

    await choosePhotoBackground();

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });
});
