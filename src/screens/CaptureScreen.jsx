import { AppButton } from "@/components/button/AppButton";
import { BackButton } from "@/components/button/BackButton";
import { CaptureFailure } from "@/components/capture/CaptureFailure";
import { CaptureTips } from "@/components/capture/CaptureTips";
import { Screen } from "@/components/common/Screen";
import { ScreenFooter } from "@/components/common/ScreenFooter";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { usePhotoPicker } from "@/hooks/capture/usePhotoPicker";
import { useTranslation } from "@/hooks/useTranslation";

const ORIGIN_ICONS = { camera: "camera", library: "image-outline" };

export function CaptureScreen() {
  const { t } = useTranslation();
  const { error, deniedOrigin, pendingOrigin, pickPhoto, openSettings } = usePhotoPicker();
  const allowedOrigins = Object.keys(ORIGIN_ICONS).filter((origin) => origin !== deniedOrigin);

  return (
    <Screen>
      <ScreenHeader title={t("capture.title")} left={<BackButton variant="close" />} />
      {error ? <CaptureFailure error={error} deniedOrigin={deniedOrigin} /> : <CaptureTips />}
      <ScreenFooter>
        {deniedOrigin && (
          <AppButton icon="cog" label={t("capture.openSettings")} onPress={openSettings} />
        )}
        {allowedOrigins.map((origin) => (
          <AppButton
            key={origin}
            variant={origin === allowedOrigins.at(-1) ? "tonal" : "filled"}
            icon={ORIGIN_ICONS[origin]}
            label={t(`capture.${origin}.action`)}
            isLoading={origin === pendingOrigin}
            onPress={() => pickPhoto(origin)}
          />
        ))}
      </ScreenFooter>
    </Screen>
  );
}
