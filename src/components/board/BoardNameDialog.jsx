import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { ConfirmDialog } from "@/components/dialog/ConfirmDialog";
import { TextField } from "@/components/input/TextField";
import { boardNameSchema } from "@/domain/schemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";

const resolver = zodResolver(z.object({ name: boardNameSchema }));

/** Asks for a board's name. It stays open, with the typed text, when `onSubmit(name)` rejects. */
export function BoardNameDialog({
  isVisible,
  initialName = "",
  onSubmit,
  onClose,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { name: initialName },
  });
  const { field, fieldState } = useController({ control, name: "name" });
  const [submitName, isSubmitting] = useAsyncAction(
    handleSubmit(async ({ name }) => {
      await onSubmit(name);
      onClose();
    }),
  );

  useEffect(() => {
    if (isVisible) {
      reset({ name: initialName });
    }
  }, [isVisible, initialName, reset]);

  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible={isVisible}
      isLoading={isSubmitting}
      onConfirm={submitName}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        label={t("boards.name")}
        placeholder={t("boards.nameExample")}
        value={field.value}
        errorMessage={fieldState.error && t(`errors.${fieldState.error.message}`)}
        readOnly={!isVisible}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitName()}
      />
    </ConfirmDialog>
  );
}
