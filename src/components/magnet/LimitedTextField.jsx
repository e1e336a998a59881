import { TextField } from "@/components/input/TextField";
import { countCharacters } from "@/domain/schemas";

const COUNTER_THRESHOLD_RATIO = 0.9;

/**
 * A `TextField` that shows a counter near `characterLimit`. It never cuts the text: the native
 * `maxLength` splits emoji and interrupts Chinese, Japanese and Korean composition.
 */
export function LimitedTextField({ characterLimit, ...fieldProps }) {
  const characterCount = countCharacters(fieldProps.value.trim());
  const isNearLimit = characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO;

  return (
    <TextField {...fieldProps} counter={isNearLimit && `${characterCount} / ${characterLimit}`} />
  );
}
