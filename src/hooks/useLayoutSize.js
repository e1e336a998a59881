import { useCallback, useState } from "react";

/** Returns `[size, handleLayout]`. `size` is null until the view has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);

  return [size, handleLayout];
}
