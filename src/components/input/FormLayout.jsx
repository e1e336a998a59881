import { createBottomSheetScrollableComponent, SCROLLABLE_TYPE } from "@gorhom/bottom-sheet";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenFooter } from "@/components/common/ScreenFooter";
import { SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";

// Leaves room under the caret for the rest of its field and for an error or a row of suggestions.
const CARET_CLEARANCE = 72;

const SheetScrollView = createBottomSheetScrollableComponent(
  SCROLLABLE_TYPE.SCROLLVIEW,
  Animated.createAnimatedComponent(KeyboardAwareScrollView),
);

/** Scrolling fields over a `footer`. The focused field and the footer stay above the keyboard. */
export function FormLayout({ isInSheet, footer, children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const FieldScrollView = isInSheet ? SheetScrollView : KeyboardAwareScrollView;
  const surfaceStyle = { backgroundColor: colors.surface, borderTopColor: colors.outlineVariant };

  return (
    <>
      <FieldScrollView
        bottomOffset={(footerSize?.height ?? 0) + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </FieldScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - SPACING.sm) }}>
        <ScreenFooter style={[styles.footer, surfaceStyle]} onLayout={handleFooterLayout}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { flexDirection: "row", borderTopWidth: 1 },
});
