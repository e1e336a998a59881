import { Image } from "expo-image";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { ChipButton } from "@/components/button/ChipButton";
import { AppText } from "@/components/common/AppText";
import { Screen } from "@/components/common/Screen";
import { ScreenFooter } from "@/components/common/ScreenFooter";
import { Wordmark } from "@/components/common/Wordmark";
import { LanguageSheet } from "@/components/settings/LanguageSheet";
import { ILLUSTRATIONS } from "@/constants/illustrations";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";

export function OnboardingScreen({ navigation }) {
  const { t, language } = useTranslation();
  const [startFresh] = useAsyncAction(useServices().sync.startFresh);
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={styles.language}>
          <ChipButton
            icon="web"
            label={LANGUAGE_NAMES[language]}
            aria-label={t("onboarding.changeLanguage", { language: LANGUAGE_NAMES[language] })}
            onPress={() => setIsLanguageSheetVisible(true)}
          />
        </View>
        <Image
          accessibilityLabel=""
          source={ILLUSTRATIONS.onboarding}
          contentFit="contain"
          style={styles.illustration}
        />
        <Wordmark>Lodestone</Wordmark>
        <AppText color="onSurfaceVariant" align="center" style={styles.purpose}>
          {t("onboarding.purpose")}
        </AppText>
      </ScrollView>
      <ScreenFooter>
        <AppButton label={t("onboarding.startFresh")} onPress={() => startFresh()} />
        <AppButton
          variant="tonal"
          icon="cloud-download-outline"
          label={t("onboarding.importFromCloud")}
          onPress={() => navigation.navigate("Import")}
        />
      </ScreenFooter>
      <LanguageSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm },
  language: { alignItems: "flex-end" },
  illustration: { flex: 1, minHeight: 160, marginVertical: SPACING.xs },
  purpose: { paddingHorizontal: SPACING.sm },
});
