import { useEffect, useState } from "react";

/** Returns `{ cutout, error }` for the latest rendered draft. A null `draft` keeps the last one. */
export function useCropPreview(cropEditor, draft) {
  const [preview, setPreview] = useState({ cutout: null, error: null });

  useEffect(() => {
    if (draft !== null) {
      cropEditor.renderPreview(draft).then(
        (cutout) => cutout && setPreview({ cutout, error: null }),
        (error) => setPreview({ cutout: null, error }),
      );
    }
  }, [cropEditor, draft]);

  useEffect(
    () => () => {
      cropEditor.releasePreviews();
    },
    [cropEditor],
  );

  return preview;
}
