import { create } from "zustand";

export const useSnackbarStore = create(() => ({ message: null, action: undefined, showCount: 0 }));

/** Shows `message`, with an optional `action` of `{ label, onPress }`. */
export function showSnackbarMessage(message, action) {
  useSnackbarStore.setState(({ showCount }) => ({ message, action, showCount: showCount + 1 }));
}

export function hideSnackbarMessage() {
  useSnackbarStore.setState({ message: null });
}
