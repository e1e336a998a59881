import unionBy from "lodash/unionBy";
import xorBy from "lodash/xorBy";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/button/TextButton";
import { AppText } from "@/components/common/AppText";
import { SearchField } from "@/components/input/SearchField";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { SPACING } from "@/constants/theme";
import { getPlaceKey, searchPlaces } from "@/domain/places";
import { useTranslation } from "@/hooks/useTranslation";
import { ChoiceChips } from "./ChoiceChips";
import { FilterSection } from "./FilterSection";

const INITIAL_CHIP_COUNT = 6;
const CHIP_COUNT_STEP = 30;

/** A choice among `places`. `selectedLabels` are always shown. */
export function PlaceFilter({ places, selectedLabels, onChange }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [chipCount, setChipCount] = useState(INITIAL_CHIP_COUNT);
  const matchingLabels = searchPlaces(places, query).map((place) => place.label);
  const selectedKeys = selectedLabels.map((label) => getPlaceKey(label));

  return (
    <FilterSection icon={FIELD_ICONS.place} title={t("magnet.place")}>
      {places.length > INITIAL_CHIP_COUNT && (
        <SearchField
          placeholder={t("filters.searchPlaces")}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matchingLabels.length === 0 && (
        <AppText color="onSurfaceVariant">{t("filters.noPlaces")}</AppText>
      )}
      <View style={styles.chips}>
        <ChoiceChips
          labels={unionBy(matchingLabels.slice(0, chipCount), selectedLabels, getPlaceKey)}
          isChecked={(label) => selectedKeys.includes(getPlaceKey(label))}
          onPress={(label) => onChange(xorBy(selectedLabels, [label], getPlaceKey))}
        />
        {matchingLabels.length > chipCount && (
          <TextButton
            label={t("filters.morePlaces")}
            onPress={() => setChipCount(chipCount + CHIP_COUNT_STEP)}
          />
        )}
      </View>
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
