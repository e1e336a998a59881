import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { ListRow } from "@/components/common/ListRow";
import { SectionCard } from "@/components/common/SectionCard";
import { DiscardGuard } from "@/components/dialog/DiscardGuard";
import { SPACING } from "@/constants/theme";
import { useCandidateActions } from "@/hooks/capture/useCandidateActions";
import { useIsCompactHeight } from "@/hooks/capture/useIsCompactHeight";
import { useSaveRecrop } from "@/hooks/capture/useSaveRecrop";
import { useTranslation } from "@/hooks/useTranslation";
import { useCaptureStore } from "@/stores/captureStore";
import { CandidatePreview } from "./CandidatePreview";
import { OutlineLayer } from "./OutlineLayer";
import { ReviewLayout } from "./ReviewLayout";

const PREVIEW_SIZE = 104;
const COMPACT_PREVIEW_SIZE = 72;

/** Review of a saved magnet's original: replace its crop and nothing else. */
export function RecropReview({ magnetId }) {
  const { t, translateError } = useTranslation();
  const { candidates, storedCrop } = useCaptureStore();
  const { adjustCandidate } = useCandidateActions();
  const [saveRecrop, isSaving] = useSaveRecrop(magnetId);
  const previewSize = useIsCompactHeight() ? COMPACT_PREVIEW_SIZE : PREVIEW_SIZE;
  const [candidate = {}] = candidates;
  const isLoaded = storedCrop !== null;
  const hasChanges = isLoaded && candidate.cropOptions !== storedCrop.cropOptions;

  return (
    <>
      <ReviewLayout
        title={t("recrop.title")}
        isSaving={isSaving}
        renderOverlay={(frame) => <OutlineLayer candidates={candidates} frame={frame} />}
        footer={
          <AppButton
            label={t("recrop.save")}
            disabled={!hasChanges}
            isLoading={isSaving}
            onPress={saveRecrop}
          />
        }
      >
        <SectionCard style={styles.card}>
          <ListRow
            hasChevron
            leading={
              <View style={[styles.preview, { width: previewSize, height: previewSize }]}>
                <CandidatePreview
                  candidate={candidate}
                  maxWidth={previewSize}
                  maxHeight={previewSize}
                />
              </View>
            }
            title={t("review.adjust")}
            subtitle={
              candidate.renderError ? translateError(candidate.renderError) : t("recrop.hint")
            }
            aria-busy={!candidate.cutout && !candidate.renderError}
            disabled={!isLoaded}
            onPress={() => adjustCandidate(candidate)}
          />
        </SectionCard>
      </ReviewLayout>
      <DiscardGuard
        hasUnsavedWork={hasChanges}
        title={t("recrop.discardTitle")}
        message={t("recrop.discardMessage")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  preview: { alignItems: "center", justifyContent: "center" },
});
