import { useEffect, useState } from "react";
import { Portal } from "react-native-paper";
import { SheetPanel } from "./SheetPanel";

// Longer than the library's closing animation on either platform.
const UNMOUNT_DELAY_MS = 400;

/**
 * A bottom sheet that is as tall as its content. With `isFullHeight` it fills the screen, and
 * `children` bring their own sheet list and footer; only then may they hold a text field.
 * `children` are mounted anew on each opening, outside the screen's navigation context. With
 * `hasDraggableContent` only the handle moves the sheet.
 */
export function SheetModal({ isVisible, ...panelProps }) {
  const [{ wasVisible, openCount }, setState] = useState({ wasVisible: false, openCount: 0 });
  const [closeCount, setCloseCount] = useState(0);
  const isMounted = openCount > closeCount;

  if (isVisible !== wasVisible) {
    setState({ wasVisible: isVisible, openCount: isVisible ? openCount + 1 : openCount });
  }

  // The library reports no end for a close that comes before its layout or is interrupted by one.
  useEffect(() => {
    if (isVisible || !isMounted) {
      return undefined;
    }
    const timerId = setTimeout(() => setCloseCount(openCount), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [isVisible, isMounted, openCount]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel key={openCount} {...panelProps} isVisible={isVisible} />
    </Portal>
  );
}
