/** Detects the magnets in `photo` and renders each as the asset `BASE_NAME-INDEX.png`. */
export async function exportCutouts(imageProcessor, photo, baseName) {
  const startTime = performance.now();
  const detection = await imageProcessor.detectCandidates(photo);
  const candidates = [];
  for (const { outline, cropQuad, cropOptions } of detection.candidates) {
    const cutoutFile = `${baseName}-${candidates.length}.png`;
    await imageProcessor.renderCutout(photo, { cropQuad, cropOptions }, cutoutFile);
    const { rectifiedAspectRatio } = cropOptions;
    candidates.push({ outline, cropQuad, cropOptions, rectifiedAspectRatio, cutoutFile });
  }
  await imageProcessor.releasePhoto();
  const elapsedMs = performance.now() - startTime;
  return { elapsedMs, isTruncated: detection.isTruncated, candidates };
}
