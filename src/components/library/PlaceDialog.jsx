import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { ConfirmDialog } from "@/components/dialog/ConfirmDialog";
import { PlaceField } from "@/components/magnet/PlaceField";
import { placeFormSchema } from "@/domain/formSchemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";

/** Asks for one place for `magnetCount` magnets. It closes once `onSave({ place })` resolves. */
export function PlaceDialog({ isVisible, magnetCount, onSave, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: { place: "" },
  });
  const [savePlace, isSaving] = useAsyncAction(async (changes) => {
    await onSave(changes);
    onClose();
  });

  useEffect(() => {
    if (isVisible) {
      reset();
    }
  }, [isVisible, reset]);

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t("selection.placeTitle", { count: magnetCount })}
      confirmLabel={t("common.save")}
      isLoading={isSaving}
      onConfirm={handleSubmit(savePlace)}
      onCancel={onClose}
    >
      <PlaceField control={control} autoFocus onSubmitEditing={handleSubmit(savePlace)} />
    </ConfirmDialog>
  );
}
