import { useIsFocused } from "@react-navigation/native";
import noop from "lodash/noop";
import { ScrollView, StyleSheet, View } from "react-native";
import { BackButton } from "@/components/button/BackButton";
import { IconButton } from "@/components/button/IconButton";
import { TextButton } from "@/components/button/TextButton";
import { ScreenFooter } from "@/components/common/ScreenFooter";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SPACING } from "@/constants/theme";
import { useAreaMarking } from "@/hooks/capture/useAreaMarking";
import { useHasNewControls } from "@/hooks/capture/useHasNewControls";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { useTranslation } from "@/hooks/useTranslation";
import { useCaptureStore } from "@/stores/captureStore";
import { LeaveButton } from "./LeaveButton";
import { ManualSelectionPanel } from "./ManualSelectionPanel";
import { MarkingOverlay } from "./MarkingOverlay";
import { MarkingPanel } from "./MarkingPanel";
import { MarkingTools } from "./MarkingTools";
import { OutlineLayer } from "./OutlineLayer";
import { PhotoStage } from "./PhotoStage";
import { ScanOverlay } from "./ScanOverlay";

function MarkingHeader({ marking: { tool, corners, stopMarking, removeLastCorner } }) {
  const { t } = useTranslation();

  return (
    <ScreenHeader
      title={t(`marking.${tool}.title`)}
      left={<IconButton icon="close" label={t("common.cancel")} onPress={stopMarking} />}
      right={
        tool === "corners" && (
          <TextButton
            label={t("review.undo")}
            disabled={corners.length === 0}
            onPress={removeLastCorner}
          />
        )
      }
    />
  );
}

/**
 * The header, photo and marking tools that a capture and a re-crop share. While an area is being
 * marked, the photo takes the room of `children` and `footer`.
 */
export function ReviewLayout({ title, headerAction, isSaving, renderOverlay, footer, children }) {
  const { t } = useTranslation();
  const { status, photo, candidates, undoSteps } = useCaptureStore();
  const marking = useAreaMarking();
  const isLoading = status === "loading";
  const isFocused = useIsFocused();
  const hasNewControls = useHasNewControls(`${marking.tool}:${undoSteps.length}`);
  // A save cannot be cancelled, so going back must not offer to discard it.
  useAndroidBackButton(isSaving && isFocused, noop);

  return (
    <View
      testID="review"
      collapsable={false}
      style={[styles.layout, (isSaving || hasNewControls) && styles.inert]}
    >
      {marking.tool ? (
        <MarkingHeader marking={marking} />
      ) : (
        <ScreenHeader title={title} left={<BackButton />} right={headerAction} />
      )}
      <PhotoStage photo={photo}>
        {({ frame, stageSize }) => (
          <>
            {marking.tool ? (
              <>
                <OutlineLayer isMuted candidates={candidates} frame={frame} />
                <MarkingOverlay
                  photo={photo}
                  frame={frame}
                  stageSize={stageSize}
                  marking={marking}
                />
              </>
            ) : (
              candidates.length > 0 && renderOverlay(frame)
            )}
            {(isLoading || marking.isSubmitting) && <ScanOverlay stageHeight={stageSize.height} />}
          </>
        )}
      </PhotoStage>
      {marking.tool ? (
        <MarkingPanel marking={marking} />
      ) : (
        <>
          <ScrollView alwaysBounceVertical={false} style={styles.panel}>
            {isLoading || candidates.length > 0 ? (
              <>
                <MarkingTools disabled={isLoading} onSelect={marking.startMarking} />
                {children}
              </>
            ) : (
              <ManualSelectionPanel onSelect={marking.startMarking} />
            )}
          </ScrollView>
          <ScreenFooter>
            {isLoading ? <LeaveButton label={t("common.cancel")} /> : footer}
          </ScreenFooter>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  inert: { pointerEvents: "none" },
  panel: { flexGrow: 0, marginTop: SPACING.sm },
});
