import { createTestServices } from "../../test/factories";

test("a picked photo survives orphan removal", async () => {
  const { photos, assets, adapters } = await createTestServices();
  const { photo } = await photos.pickPhoto("camera");

  await assets.removeOrphans();

  expect(await adapters.assetStore.listNames()).toEqual([photo.name]);
});

test("releaseAssets removes a photo that nothing references", async () => {
  const { photos, adapters } = await createTestServices();
  const { releaseAssets } = await photos.pickPhoto("library");

  await releaseAssets();

  expect(await adapters.assetStore.listNames()).toEqual([]);
});

test("pickPhoto resolves with null when the picker is cancelled", async () => {
  const { photos, adapters } = await createTestServices();
  adapters.photoSource.outcome = "cancelled";

  expect(await photos.pickPhoto("camera")).toBeNull();
});

test.each([
  ["2024-04-02", "2024-04-02"],
  ["2999-01-01", null],
])("an EXIF date of %s gives takenOn %s", async (exifDate, expectedDate) => {
  const { photos, adapters } = await createTestServices();
  adapters.photoSource.takenOn = exifDate;

  const { photo } = await photos.pickPhoto("library");

  expect(photo.takenOn).toBe(expectedDate);
});
