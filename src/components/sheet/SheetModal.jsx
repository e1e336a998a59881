import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { useOverlay } from "@/hooks/useOverlay";
import { SheetHeader } from "./SheetHeader";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];

// The library's own backdrop, background and handle carry English accessibility labels.
function SheetBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=" "
    />
  );
}

function SheetBackground({ style }) {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

function Sheet({
  isVisible,
  title,
  headerAction,
  isFullHeight,
  hasDraggableContent,
  onClose,
  onHidden,
  children,
}) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  const header = <SheetHeader title={title} action={headerAction} onClose={onClose} />;

  useAndroidBackButton(isVisible, onClose);
  useOverlay(isVisible);
  useEffect(() => {
    Keyboard.dismiss();
    if (!isVisible) {
      sheetRef.current.forceClose();
    }
  }, [isVisible]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        enableContentPanningGesture={!hasDraggableContent}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.xl}
        keyboardBehavior={isFullHeight ? "extend" : "interactive"}
        keyboardBlurBehavior="restore"
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onHidden}
      >
        {isFullHeight ? (
          <>
            {header}
            {children}
          </>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {header}
            <View style={{ paddingBottom: insets.bottom + SPACING.lg }}>{children}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

/**
 * A bottom sheet that is as tall as its content. With `isFullHeight` it fills the screen, and
 * `children` bring their own sheet list and footer. `children` are mounted anew on each opening,
 * outside the screen's navigation context. With `hasDraggableContent` only the handle moves the sheet.
 */
export function SheetModal({ isVisible, onClose, ...sheetProps }) {
  const [state, setState] = useState({ wasVisible: false, openCount: 0, isMounted: false });

  if (isVisible !== state.wasVisible) {
    const openedState = isVisible && { openCount: state.openCount + 1, isMounted: true };
    setState({ ...state, ...openedState, wasVisible: isVisible });
  }

  function handleHidden() {
    setState((previousState) => ({ ...previousState, isMounted: false }));
    // The sheet is still visible to its owner when the user has dragged it down.
    if (isVisible) {
      onClose();
    }
  }

  if (!state.isMounted) {
    return null;
  }
  return (
    <Portal>
      <Sheet
        {...sheetProps}
        key={state.openCount}
        isVisible={isVisible}
        onClose={onClose}
        onHidden={handleHidden}
      />
    </Portal>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: "none" },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    opacity: 0.5,
  },
});
