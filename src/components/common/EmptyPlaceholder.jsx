import { Image } from "expo-image";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { ILLUSTRATIONS } from "@/constants/illustrations";
import { SPACING } from "@/constants/theme";
import { AppText } from "./AppText";

const ILLUSTRATION_HEIGHT_RATIO = 0.28;
const MIN_ILLUSTRATION_HEIGHT = 72;

/** An empty or error state. `illustration` names one of ILLUSTRATIONS; `children` are actions. */
export function EmptyPlaceholder({ illustration, title, message, children }) {
  const illustrationSize = useSafeAreaFrame().height * ILLUSTRATION_HEIGHT_RATIO;

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Image
        accessibilityLabel=""
        source={ILLUSTRATIONS[illustration]}
        contentFit="contain"
        style={[styles.illustration, { width: illustrationSize, maxHeight: illustrationSize }]}
      />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
  },
  // It takes only the free height, so the actions stay in view on a small screen or over a keyboard.
  illustration: { flexGrow: 1, height: MIN_ILLUSTRATION_HEIGHT },
  title: { marginTop: SPACING.sm },
  actions: { gap: SPACING.sm, minWidth: 208, maxWidth: "100%", marginTop: SPACING.lg },
});
