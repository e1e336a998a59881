import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Wordmark } from "@/components/common/Wordmark";
import { ILLUSTRATIONS } from "@/constants/illustrations";
import { SPACING } from "@/constants/theme";

/** The illustration takes the height that the rest of the screen leaves. */
export function CollectorHero({ message }) {
  return (
    <View style={styles.hero}>
      <Image
        accessibilityLabel=""
        source={ILLUSTRATIONS.collector}
        contentFit="contain"
        style={styles.illustration}
      />
      <Wordmark>Collector</Wordmark>
      <AppText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center" },
  illustration: { flexGrow: 1, minHeight: 72, maxHeight: 220 },
  message: { paddingHorizontal: SPACING.sm },
});
