import { useController } from "react-hook-form";
import { useTranslation } from "./useTranslation";

/** Returns the `TextField` props for the text field `name` of a react-hook-form `control`. */
export function useFormField(control, name) {
  const { translateError } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const errorMessage = fieldState.error && translateError({ code: fieldState.error.message });

  return { ref, value, errorMessage, onChangeText: onChange, onBlur };
}
