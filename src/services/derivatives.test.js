import { getThumbnailName } from "@/domain/assetNames";
import {
  createTestDraft,
  createTestMagnet,
  createTestMagnets,
  createTestServices,
} from "../../test/factories";

test("generateMissing restores a removed thumbnail", async () => {
  const services = await createTestServices();
  const thumbnailName = getThumbnailName((await createTestMagnet(services)).cutoutPath);
  await services.adapters.assetStore.removeFile(thumbnailName);

  await services.derivatives.generateMissing();

  expect(await services.adapters.assetStore.hasFile(thumbnailName)).toBe(true);
});

test("generateMissing renders nothing for a complete library", async () => {
  const services = await createTestServices();
  await createTestMagnet(services);
  const renderDerivatives = jest.spyOn(services.adapters.imageProcessor, "renderDerivatives");

  await services.derivatives.generateMissing();

  expect(renderDerivatives).not.toHaveBeenCalled();
});

test("generateMissing continues after a cutout that fails", async () => {
  const services = await createTestServices();
  await createTestMagnets(services, 3);
  await services.queryRows("DELETE FROM hitMasks");
  jest
    .spyOn(services.adapters.imageProcessor, "renderDerivatives")
    .mockRejectedValueOnce(new Error("Cannot decode the cutout"));

  await services.derivatives.generateMissing();

  expect(await services.queryRows("SELECT * FROM hitMasks")).toHaveLength(2);
});

test("createMagnets reuses the derivatives of a previewed cutout", async () => {
  const services = await createTestServices();
  const draft = await createTestDraft(services);
  await services.derivatives.generateDerivatives(draft.cutoutPath);
  const renderDerivatives = jest.spyOn(services.adapters.imageProcessor, "renderDerivatives");

  await services.magnets.createMagnets([draft]);

  expect(renderDerivatives).not.toHaveBeenCalled();
});
