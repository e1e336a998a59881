import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { ConfirmDialog } from "@/components/dialog/ConfirmDialog";
import { TextField } from "@/components/input/TextField";
import { boardNameSchema } from "@/domain/schemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFormField } from "@/hooks/useFormField";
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
  const fieldProps = useFormField(control, "name");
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
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        label={t("boards.name")}
        placeholder={t("boards.nameExample")}
        readOnly={!isVisible}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitName()}
      />
    </ConfirmDialog>
  );
}
