import { getCropDraft } from "@/domain/capture/crop";
import { startSettledCapture } from "../../../test/captureSessions";
import { createTestServices } from "../../../test/factories";

async function openEditor() {
  const services = await createTestServices();
  const session = await startSettledCapture(services);
  const [candidate] = session.getState().candidates;
  return {
    ...services.adapters,
    editor: session.openCropEditor(candidate.id),
    draft: getCropDraft(candidate),
  };
}

test("of several waiting drafts only the newest is rendered", async () => {
  const { editor, draft } = await openEditor();

  const previews = await Promise.all(
    [0, 2, 3].map((quarterTurns) => editor.renderPreview({ ...draft, quarterTurns })),
  );

  expect(previews).toMatchObject([null, null, { aspectRatio: 0.5 }]);
});

test("preview files do not accumulate", async () => {
  const { editor, draft, assetStore } = await openEditor();
  const initialNames = await assetStore.listNames();

  for (const straightenDegrees of [1, 2, 3, 4, 5]) {
    await editor.renderPreview({ ...draft, straightenDegrees });
  }

  expect(await assetStore.listNames()).toHaveLength(initialNames.length + 2);
});

test("releasePreviews removes a preview that was still rendering", async () => {
  const { editor, draft, assetStore, imageProcessor } = await openEditor();
  const initialNames = await assetStore.listNames();
  const resumeCalls = imageProcessor.pauseCalls("renderCutout");
  const rendering = editor.renderPreview(draft);
  await new Promise(setImmediate);

  const releasing = editor.releasePreviews();
  resumeCalls();
  await Promise.all([rendering, releasing]);

  expect(await assetStore.listNames()).toEqual(initialNames);
});

test("buildCrop refuses a crossed quad", async () => {
  const { editor, draft } = await openEditor();
  const [topLeft, topRight, bottomRight, bottomLeft] = draft.cropQuad;

  const result = editor.buildCrop({
    ...draft,
    cropQuad: [topRight, topLeft, bottomRight, bottomLeft],
  });

  await expect(result).rejects.toMatchObject({ code: "quadCrossed" });
});

test("changing only the mask keeps the measured proportions", async () => {
  const { editor, draft, imageProcessor } = await openEditor();
  const cropOptions = { rectifiedAspectRatio: 1.8 };
  jest.spyOn(imageProcessor, "createQuadCandidate").mockResolvedValue({ cropOptions });

  const crop = await editor.buildCrop({ ...draft, maskMode: "rectangle" });

  expect(crop.cropOptions.rectifiedAspectRatio).toBe(2);
});
