import { useController } from "react-hook-form";
import { useTranslation } from "./useTranslation";

/**
 * Returns the `TextField` props for the field `name` of a react-hook-form `control`. Validating it
 * also validates the field `dependentName`.
 */
export function useFormField(control, name, dependentName) {
  const { translateError } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { ref, value, onChange, onBlur } = field;
  const errorMessage = fieldState.error && translateError({ code: fieldState.error.message });

  return { ref, value, errorMessage, onChangeText: onChange, onBlur };
}
