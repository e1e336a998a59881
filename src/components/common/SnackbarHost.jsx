import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Portal, Snackbar } from "react-native-paper";
import { hideSnackbarMessage, useSnackbarStore } from "@/stores/snackbarStore";

const DURATION_MS = 5000;
// Clears the tab bar, a toolbar or a footer button.
const BOTTOM_OFFSET = 72;

export function SnackbarHost() {
  const { message, action, showCount } = useSnackbarStore();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  if (message === null) {
    return null;
  }
  // A new key mounts the portal again, above any sheet or dialog that is open.
  return (
    <Portal key={showCount}>
      <Snackbar
        visible
        action={action}
        duration={DURATION_MS}
        onDismiss={hideSnackbarMessage}
        wrapperStyle={{ bottom: BOTTOM_OFFSET + keyboardHeight }}
        style={!action && styles.passive}
      >
        {message}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  passive: { pointerEvents: "none" },
});
