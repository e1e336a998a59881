import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { FREE_MAGNET_LIMIT } from "@/constants/limits";
import { MAX_CANDIDATE_COUNT } from "@/constants/vision";
import { getRectangleCorners } from "@/utils/geometry/quad";
import {
  fireDrag,
  layOutStage,
  listCapturedMagnets,
  openCapture,
  openReview,
  pressReviewControl,
} from "../../test/captureScreens";
import { pressControl } from "../../test/renderApp";

test("an unchecked candidate is not saved", async () => {
  const services = await openReview();

  await pressControl("Magnet 1", "checkbox");
  await pressControl("Save selected (1)");

  await screen.findByRole("heading", { name: "Edit magnet" });
  expect(await listCapturedMagnets(services)).toHaveLength(1);
});

test("Undo restores a removed candidate", async () => {
  await openReview();
  await pressControl("Remove magnet 1");
  await screen.findByText("1 magnet found");

  await pressReviewControl("Undo");

  expect(await screen.findByText("2 magnets found")).toBeOnTheScreen();
});

test("a double tap on Remove removes only the first candidate", async () => {
  await openReview();

  fireEvent.press(screen.getByLabelText("Remove magnet 1"));
  fireEvent.press(screen.getByLabelText("Remove magnet 2"));

  expect(await screen.findByText("1 magnet found")).toBeOnTheScreen();
});

test("leaving with unsaved candidates asks first", async () => {
  await openReview();

  await pressControl("Back");

  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

test("the hardware back button does not offer to discard a running save", async () => {
  (await openCapture()).adapters.imageProcessor.pauseCalls("renderCutout");
  await pressControl("Take a photo");
  await pressControl("Save selected (2)");

  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

  expect(screen.queryByText("Leave without saving?")).toBeNull();
});

test("a rectangle dragged from its bottom right is saved", async () => {
  const services = await openReview();
  await pressControl("Deselect all");
  await layOutStage("photo-stage");
  await pressControl("Draw a rectangle");

  await fireDrag("marking", { x: 300, y: 225 }, { x: 100, y: 75 });
  await pressReviewControl("Save selected (1)");

  await screen.findByRole("heading", { name: "Edit magnet" });
  expect(await listCapturedMagnets(services)).toMatchObject([
    { cropQuad: getRectangleCorners({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }) },
  ]);
});

test("with nothing detected, an area can be added without a gesture", async () => {
  (await openCapture()).adapters.imageProcessor.magnetCount = 0;
  await pressControl("Take a photo");
  await screen.findByText("No magnets found");

  await pressControl("Mark 4 corners");
  await pressReviewControl("Use the whole photo");

  expect(await screen.findByRole("button", { name: "Save selected (1)" })).toBeEnabled();
});

test("a photo over the candidate limit shows a notice", async () => {
  (await openCapture()).adapters.imageProcessor.magnetCount = MAX_CANDIDATE_COUNT + 1;

  await pressControl("Take a photo");

  expect(await screen.findByText(/These are the 40 largest/)).toBeOnTheScreen();
});

test("declining Upgrade at the limit opens Edit for the magnet that fitted", async () => {
  const services = await openReview(FREE_MAGNET_LIMIT - 1);
  await pressControl("Save selected (2)");

  await pressControl("Continue with 1 magnet");

  await screen.findByRole("heading", { name: "Edit magnet" });
  expect(await listCapturedMagnets(services)).toHaveLength(1);
});
