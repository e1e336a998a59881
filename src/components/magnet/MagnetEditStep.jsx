import { StyleSheet } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { BackButton } from "@/components/button/BackButton";
import { TextButton } from "@/components/button/TextButton";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { DiscardGuard } from "@/components/dialog/DiscardGuard";
import { FormLayout } from "@/components/input/FormLayout";
import { useMagnetForm } from "@/hooks/magnet/useMagnetForm";
import { useIsTouchable } from "@/hooks/useIsTouchable";
import { useTranslation } from "@/hooks/useTranslation";
import { BatchPreview } from "./BatchPreview";
import { MagnetFields } from "./MagnetFields";

/** The form for `batch[index]`. It saves before it calls `onSelect(magnetId)` or `onFinish()`. */
export function MagnetEditStep({
  batch,
  index,
  takenOn,
  initialField,
  isFinished,
  onSelect,
  onFinish,
}) {
  const { t } = useTranslation();
  const magnet = batch[index];
  const nextMagnet = batch[index + 1];
  const isBatch = batch.length > 1;
  const batchIds = batch.map(({ id }) => id);
  const { control, isDirty, isSaving, saveMagnet, setFocus } = useMagnetForm(magnet, batchIds);
  const isTouchable = useIsTouchable();
  const saveAndSelect = ({ id }) => saveMagnet(() => onSelect(id));
  const saveAndFinish = () => saveMagnet(onFinish);

  const saveButton = (
    <AppButton
      label={nextMagnet ? t("magnetEdit.saveAndNext") : t("common.save")}
      isLoading={isSaving}
      style={[styles.saveButton, !isTouchable && styles.untouchable]}
      onPress={() => (nextMagnet ? saveAndSelect(nextMagnet) : saveAndFinish())}
    />
  );

  return (
    <>
      <ScreenHeader
        title={
          isBatch
            ? t("magnetEdit.batchTitle", { position: index + 1, total: batch.length })
            : t("magnetEdit.title")
        }
        left={<BackButton variant="close" />}
        right={isBatch && <TextButton label={t("common.done")} onPress={saveAndFinish} />}
      />
      <FormLayout footer={saveButton}>
        <BatchPreview
          magnet={magnet}
          previousMagnet={batch[index - 1]}
          nextMagnet={nextMagnet}
          onSelect={saveAndSelect}
        />
        <MagnetFields
          control={control}
          setFocus={setFocus}
          batchSize={batch.length}
          takenOn={takenOn}
          initialField={initialField}
          hasDefaultName={takenOn !== undefined}
        />
      </FormLayout>
      <DiscardGuard
        hasUnsavedWork={isDirty && !isFinished}
        title={t("magnetEdit.discardTitle")}
        message={t("magnetEdit.discardMessage")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
  untouchable: { pointerEvents: "none" },
});
