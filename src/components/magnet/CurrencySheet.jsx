import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { ListRow } from "@/components/common/ListRow";
import { SearchField } from "@/components/input/SearchField";
import { SheetModal } from "@/components/sheet/SheetModal";
import { COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { searchCurrencies } from "@/domain/currencies";
import { usePreferredCurrencies } from "@/hooks/magnet/usePreferredCurrencies";
import { useTranslation } from "@/hooks/useTranslation";

const CODE_BADGE_WIDTH = 56;

function CurrencyRow({ currency: { code, name, isWithdrawn }, isChecked, onPress }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      leading={
        <View style={[styles.code, { backgroundColor: colors.primaryContainer }]}>
          <AppText variant="label" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {code}
          </AppText>
        </View>
      }
      title={name}
      subtitle={isWithdrawn && t("magnetEdit.withdrawnCurrency")}
      trailing={isChecked && <AppIcon name="check" color="primary" />}
      onPress={() => onPress(code)}
    />
  );
}

function CurrencyList({ value, onSelect }) {
  const { t, language } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [query, setQuery] = useState("");
  const preferredCodes = usePreferredCurrencies();
  // The order is fixed at opening, so that rows do not jump while the sheet closes.
  const [leadingCodes] = useState([value, ...preferredCodes]);
  const currencies = useMemo(
    () => searchCurrencies(query, language, leadingCodes),
    [query, language, leadingCodes],
  );

  return (
    <>
      <SearchField
        placeholder={t("magnetEdit.searchCurrencies")}
        value={query}
        style={styles.search}
        onChangeText={setQuery}
      />
      <BottomSheetFlatList
        data={currencies}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <CurrencyRow currency={item} isChecked={item.code === value} onPress={onSelect} />
        )}
        ListEmptyComponent={
          <AppText color="onSurfaceVariant" align="center" style={styles.empty}>
            {t("magnetEdit.noCurrencies")}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingBottom: Math.max(insets.bottom, keyboardHeight) + SPACING.lg,
        }}
      />
    </>
  );
}

export function CurrencySheet({ isVisible, value, onChange, onClose }) {
  const { t } = useTranslation();

  function selectCurrency(code) {
    onChange(code);
    onClose();
  }

  return (
    <SheetModal isFullHeight isVisible={isVisible} title={t("magnet.currency")} onClose={onClose}>
      <CurrencyList value={value} onSelect={selectCurrency} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  code: {
    alignItems: "center",
    width: CODE_BADGE_WIDTH,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  empty: { padding: SPACING.xxl },
});
