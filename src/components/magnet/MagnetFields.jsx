import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { CheckboxRow } from "@/components/input/CheckboxRow";
import { MAGNET_NAME_MAX_LENGTH, STORY_MAX_LENGTH } from "@/constants/limits";
import { useFormField } from "@/hooks/useFormField";
import { useTranslation } from "@/hooks/useTranslation";
import { DateField } from "./DateField";
import { LimitedTextField } from "./LimitedTextField";
import { PlaceField } from "./PlaceField";
import { PriceFields } from "./PriceFields";

const STORY_MIN_HEIGHT = 120;

/** The fields of `useMagnetForm`. With `hasDefaultName`, typing replaces the whole name. */
export function MagnetFields({
  control,
  setFocus,
  batchSize,
  takenOn,
  initialField,
  hasDefaultName,
}) {
  const { t } = useTranslation();
  const nameField = useFormField(control, "name");
  const storyField = useFormField(control, "story");
  const { value: appliesToBatch, onChange: setAppliesToBatch } = useController({
    control,
    name: "appliesToBatch",
  }).field;

  return (
    <>
      <LimitedTextField
        label={t("magnet.name")}
        characterLimit={MAGNET_NAME_MAX_LENGTH}
        selectTextOnFocus={hasDefaultName}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("place")}
        {...nameField}
      />
      <PlaceField control={control} autoFocus={initialField === "place"} />
      <DateField control={control} takenOn={takenOn} autoFocus={initialField === "date"} />
      {batchSize > 1 && (
        <CheckboxRow
          label={t("magnetEdit.applyToBatch", { total: batchSize })}
          isChecked={appliesToBatch}
          onChange={setAppliesToBatch}
        />
      )}
      <PriceFields control={control} autoFocus={initialField === "price"} />
      <LimitedTextField
        label={t("magnet.story")}
        placeholder={t("magnet.storyPrompt")}
        characterLimit={STORY_MAX_LENGTH}
        autoFocus={initialField === "story"}
        multiline
        scrollEnabled={false}
        contentStyle={styles.story}
        {...storyField}
      />
    </>
  );
}

const styles = StyleSheet.create({
  story: { minHeight: STORY_MIN_HEIGHT },
});
