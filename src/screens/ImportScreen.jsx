import { useEffect } from "react";
import { AppButton } from "@/components/button/AppButton";
import { BackButton } from "@/components/button/BackButton";
import { TextButton } from "@/components/button/TextButton";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { Screen } from "@/components/common/Screen";
import { ScreenFooter } from "@/components/common/ScreenFooter";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { ImportProgress } from "@/components/import/ImportProgress";
import { ImportStopped } from "@/components/import/ImportStopped";
import { ImportSummary } from "@/components/import/ImportSummary";
import { useImport } from "@/hooks/sync/useImport";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { useSettingsUpdate } from "@/hooks/useSettingsUpdate";
import { useTranslation } from "@/hooks/useTranslation";
import { useSettingsStore } from "@/stores/settingsStore";

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const updateSettings = useSettingsUpdate();
  const onboardingCompleted = useSettingsStore((settings) => settings.onboardingCompleted);
  const { step, progress, errorCode, summary, startImport, cancelImport } = useImport();
  const isRunning = step === "running";
  const isDone = step === "done";

  function openLibrary() {
    if (onboardingCompleted) {
      navigation.popTo("Tabs", { screen: "Library" });
    } else {
      updateSettings({ onboardingCompleted: true });
    }
  }

  // A finished import leads only to the Library, never back to "Start fresh".
  useAndroidBackButton(isDone, openLibrary);
  useEffect(() => navigation.setOptions({ gestureEnabled: !isDone }), [navigation, isDone]);

  const retryLabel = t(errorCode === "cancelled" ? "import.resume" : "common.retry");
  // Cancel is in the header, where the second tap of a double tap on one of these cannot reach it.
  const buttonsByStep = {
    intro: { label: t("import.start"), onPress: startImport },
    stopped: { label: retryLabel, onPress: startImport },
    done: { label: t("import.openLibrary"), onPress: openLibrary },
  };

  return (
    <Screen>
      <ScreenHeader
        title={t("import.title")}
        left={!isDone && <BackButton />}
        right={isRunning && <TextButton label={t("common.cancel")} onPress={cancelImport} />}
      />
      {step === "intro" && (
        <EmptyPlaceholder
          illustration="cloud"
          title={t("import.introTitle")}
          message={t("import.introMessage")}
        />
      )}
      {isRunning && <ImportProgress progress={progress} />}
      {step === "stopped" && <ImportStopped errorCode={errorCode} />}
      {isDone && <ImportSummary summary={summary} />}
      <ScreenFooter>{!isRunning && <AppButton {...buttonsByStep[step]} />}</ScreenFooter>
    </Screen>
  );
}
