import { View } from "react-native";
import { PLACE_MAX_LENGTH } from "@/constants/limits";
import { searchPlaces } from "@/domain/places";
import { useRecentPlaces } from "@/hooks/magnet/useRecentPlaces";
import { useFormField } from "@/hooks/useFormField";
import { useTranslation } from "@/hooks/useTranslation";
import { LimitedTextField } from "./LimitedTextField";
import { SuggestionRow } from "./SuggestionRow";

const MAX_SUGGESTION_COUNT = 8;

/** The `place` field of a form, over the earlier places that match what has been typed. */
export function PlaceField({ control, ...inputProps }) {
  const { t } = useTranslation();
  const { value, onChangeText, ...fieldProps } = useFormField(control, "place");
  const suggestions = searchPlaces(useRecentPlaces(), value)
    .filter(({ label }) => label !== value.trim())
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ label }) => ({ value: label, label, icon: "history" }));

  return (
    <View>
      <LimitedTextField
        label={t("magnet.place")}
        characterLimit={PLACE_MAX_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        value={value}
        onChangeText={onChangeText}
        {...fieldProps}
        {...inputProps}
      />
      <SuggestionRow suggestions={suggestions} onSelect={onChangeText} />
    </View>
  );
}
