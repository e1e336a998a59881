import { fireEvent, screen, within } from "@testing-library/react-native";
import { createTestBoard, createTestMagnets, createTestServices } from "./factories";
import { openTab, pressControl, renderOnboardedApp } from "./renderApp";

// Gives a canvas of 360 × 480 points.
const WORKSPACE_LAYOUT = { width: 384, height: 700 };

/** Opens a board whose centre holds the first `placedCount` of `magnetCount` magnets. */
export async function renderBoardEditor({
  placedCount = 1,
  magnetCount = placedCount,
  settings,
} = {}) {
  const services = await createTestServices({ settings: { syncEnabled: false, ...settings } });
  const magnets = await createTestMagnets(services, magnetCount);
  await createTestBoard(services, { magnetIds: magnets.slice(0, placedCount).map(({ id }) => id) });
  await renderOnboardedApp(services);
  await openTab("Boards");
  await pressControl(/^Kitchen, /);
  fireEvent(await screen.findByTestId("board-workspace"), "layout", {
    nativeEvent: { layout: WORKSPACE_LAYOUT },
  });
  return services;
}

/** Returns the magnets on the canvas, from back to front. */
export function listBoardMagnets() {
  return within(screen.getByTestId("board-canvas")).getAllByLabelText(/^Magnet/);
}

export function listSavedPlacements(services) {
  return services.queryRows("SELECT * FROM placements WHERE deleted = 0 ORDER BY z");
}
