import { screen } from "@testing-library/react-native";
import { openCapture } from "../../test/captureScreens";
import { createTestServices } from "../../test/factories";
import { pressControl, renderOnboardedApp } from "../../test/renderApp";

test("a denied camera permission offers Open Settings", async () => {
  const { photoSource } = (await openCapture()).adapters;
  photoSource.outcome = "cameraPermissionDenied";

  await pressControl("Take a photo");
  await screen.findByText("Camera access is off");
  await pressControl("Open Settings");

  expect(photoSource.openSettingsCount).toBe(1);
});

test("a full disk is named as the cause", async () => {
  const { assetStore } = (await openCapture()).adapters;
  assetStore.remainingWriteCount = 0;

  await pressControl("Choose from library");

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test("cancelling detection returns to Capture", async () => {
  const { imageProcessor } = (await openCapture()).adapters;
  imageProcessor.pauseCalls("detectCandidates");
  await pressControl("Take a photo");
  await screen.findByText("Finding magnets…");

  await pressControl("Cancel");

  expect(await screen.findByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
});

test("a photo left pending by a destroyed activity opens in Review at launch", async () => {
  const services = await createTestServices();
  services.adapters.photoSource.hasPendingPhoto = true;

  await renderOnboardedApp(services);

  expect(
    await screen.findByRole("button", { name: "Adjust magnet 2", busy: false }),
  ).toBeOnTheScreen();
});
