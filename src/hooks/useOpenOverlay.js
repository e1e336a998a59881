import { useState } from "react";

/** Tracks which of a screen's sheets and dialogs is open. Each takes `getOverlayProps(name)`. */
export function useOpenOverlay() {
  const [overlayName, openOverlay] = useState(null);

  function getOverlayProps(name) {
    return { isVisible: overlayName === name, onClose: () => openOverlay(null) };
  }

  return { overlayName, openOverlay, getOverlayProps };
}
