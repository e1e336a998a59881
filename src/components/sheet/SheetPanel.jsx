import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { useOverlay } from "@/hooks/useOverlay";
import { SheetHeader } from "./SheetHeader";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const CLOSED_INDEX = -1;
// Small enough for the sheet to cover the title of the screen beneath it.
const TOP_GAP = SPACING.sm;

// The library's own backdrop, background and handle carry English accessibility labels.
function SheetBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={CLOSED_INDEX}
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

/** One opening of a `SheetModal`. */
export function SheetPanel({
  isVisible,
  title,
  isFullHeight,
  hasDraggableContent,
  onClose,
  children,
}) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  const reportDismissal = useEffectEvent(onClose);
  const header = <SheetHeader title={title} onClose={onClose} />;

  useAndroidBackButton(isVisible, onClose);
  useOverlay(isVisible);
  useEffect(() => {
    Keyboard.dismiss();
    if (!isVisible) {
      sheetRef.current.forceClose();
    }
  }, [isVisible]);

  // The library calls the callbacks that it had when an animation began, so they only set state.
  useEffect(() => {
    if (isDismissed && isVisible) {
      reportDismissal();
    }
  }, [isDismissed, isVisible]);

  return (
    <View
      collapsable={false}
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
        topInset={insets.top + TOP_GAP}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onAnimate={(fromIndex, toIndex) => setIsDismissed(toIndex === CLOSED_INDEX)}
        onClose={() => setIsDismissed(true)}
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
