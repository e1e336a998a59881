import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { AppText } from "@/components/common/AppText";
import { Wordmark } from "@/components/common/Wordmark";
import { ILLUSTRATIONS } from "@/constants/illustrations";
import { SPACING } from "@/constants/theme";

// On a shorter screen the illustration would push the benefits out of view.
const ILLUSTRATION_MIN_SCREEN_HEIGHT = 640;

/** The illustration grows into the height that the rest of the parent's content leaves. */
export function CollectorHero({ message }) {
  const hasIllustration = useSafeAreaFrame().height >= ILLUSTRATION_MIN_SCREEN_HEIGHT;

  return (
    <>
      {hasIllustration && (
        <Image
          accessibilityLabel=""
          source={ILLUSTRATIONS.collector}
          contentFit="contain"
          style={styles.illustration}
        />
      )}
      <Wordmark>Collector</Wordmark>
      <AppText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 88, maxHeight: 200 },
  message: { marginBottom: SPACING.xl },
});
