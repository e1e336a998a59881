import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { LivePreview } from "@/components/adjust/LivePreview";
import { QuadEditor } from "@/components/adjust/QuadEditor";
import { StraightenDial } from "@/components/adjust/StraightenDial";
import { AppButton } from "@/components/button/AppButton";
import { BackButton } from "@/components/button/BackButton";
import { TextButton } from "@/components/button/TextButton";
import { Screen } from "@/components/common/Screen";
import { ScreenFooter } from "@/components/common/ScreenFooter";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { DiscardGuard } from "@/components/dialog/DiscardGuard";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { SPACING } from "@/constants/theme";
import { AppThemeProvider } from "@/contexts/AppThemeContext";
import { MASK_MODES } from "@/domain/capture/crop";
import { useCropDraft } from "@/hooks/capture/useCropDraft";
import { useIsCompactHeight } from "@/hooks/capture/useIsCompactHeight";
import { useTranslation } from "@/hooks/useTranslation";

/** Always dark, so that nothing competes with the photo. */
export function AdjustScreen({ route }) {
  const { t } = useTranslation();
  const { photo, draft, preview, quadError, ...editing } = useCropDraft(route.params.candidateId);
  const gap = useIsCompactHeight() ? SPACING.sm : SPACING.lg;

  return (
    <>
      <AppThemeProvider scheme="dark">
        <Screen>
          <StatusBar style="light" />
          <ScreenHeader
            title={t("adjust.title")}
            left={<BackButton />}
            right={
              <TextButton
                label={t("adjust.reset")}
                disabled={!editing.canReset}
                onPress={editing.resetDraft}
              />
            }
          />
          <QuadEditor
            photo={photo}
            cropQuad={draft.cropQuad}
            isInvalid={quadError !== null}
            onChange={editing.setCropQuad}
          />
          <ScreenFooter style={{ gap, paddingTop: gap }}>
            <LivePreview
              cutout={preview.cutout}
              error={quadError ?? preview.error}
              onRotate={editing.addQuarterTurns}
            />
            <StraightenDial
              degrees={draft.straightenDegrees}
              onChange={editing.setStraightenDegrees}
            />
            <SegmentedControl
              label={t("adjust.mask")}
              options={MASK_MODES.map((value) => ({ value, label: t(`adjust.masks.${value}`) }))}
              value={draft.maskMode}
              onChange={editing.setMaskMode}
            />
            <View style={styles.buttons}>
              {editing.removeCandidate && (
                <AppButton
                  variant="neutral"
                  label={t("adjust.remove")}
                  style={styles.removeButton}
                  onPress={editing.removeCandidate}
                />
              )}
              <AppButton
                label={t("common.done")}
                disabled={quadError !== null}
                isLoading={editing.isApplying}
                style={styles.doneButton}
                onPress={editing.applyDraft}
              />
            </View>
          </ScreenFooter>
        </Screen>
      </AppThemeProvider>
      <DiscardGuard
        hasUnsavedWork={editing.hasChanges}
        title={t("adjust.discardTitle")}
        message={t("adjust.discardMessage")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: SPACING.sm },
  removeButton: { flexGrow: 1 },
  doneButton: { flexGrow: 4 },
});
