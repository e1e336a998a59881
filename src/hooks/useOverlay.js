import { useEffect } from "react";
import { create } from "zustand";

const useOverlayStore = create(() => ({ openCount: 0 }));

function changeOpenCount(difference) {
  useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + difference }));
}

/** Counts a sheet or dialog as open while `isVisible`. */
export function useOverlay(isVisible) {
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [isVisible]);
}

/** Whether a sheet or dialog covers the screens, which a screen reader must then skip. */
export function useHasOverlay() {
  return useOverlayStore(({ openCount }) => openCount > 0);
}
