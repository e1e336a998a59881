import partition from "lodash/partition";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { ChipButton } from "@/components/button/ChipButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { SectionCard } from "@/components/common/SectionCard";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { SPACING } from "@/constants/theme";
import { formatMoney } from "@/domain/price";
import { useTranslation } from "@/hooks/useTranslation";

function FieldValue({ field, value }) {
  const { t } = useTranslation();
  const label = t("magnet.fieldWithValue", { label: t(`magnet.${field}`), value });

  return (
    <View accessible role="group" aria-label={label} style={styles.fieldValue}>
      <AppIcon name={FIELD_ICONS[field]} size="small" color="onSurfaceVariant" />
      <AppText color="onSurfaceVariant" style={styles.valueText}>
        {value}
      </AppText>
    </View>
  );
}

/** The name, place, date and price, over the `ToolButton`s in `children`. */
export function MagnetSummary({ magnet, onEdit, children }) {
  const { t, language, formatLongDate } = useTranslation();
  const { name, place, purchaseDate, price, currency } = magnet;
  const fieldValues = [
    { field: "place", value: place },
    { field: "date", value: purchaseDate && formatLongDate(purchaseDate) },
    { field: "price", value: price !== null && formatMoney(price, currency, language) },
  ];
  const [knownValues, missingValues] = partition(fieldValues, "value");

  return (
    <SectionCard>
      <View style={styles.details}>
        <AppText role="heading" variant="title" selectable>
          {name}
        </AppText>
        {knownValues.length > 0 && (
          <View style={styles.fieldValues}>
            {knownValues.map((fieldValue) => (
              <FieldValue key={fieldValue.field} {...fieldValue} />
            ))}
          </View>
        )}
        {missingValues.length > 0 && (
          <View style={styles.prompts}>
            {missingValues.map(({ field }) => (
              <ChipButton
                key={field}
                icon="plus"
                label={t(`magnet.${field}`)}
                aria-label={t(`magnet.add.${field}`)}
                onPress={() => onEdit(field)}
              />
            ))}
          </View>
        )}
      </View>
      <Divider bold style={styles.divider} />
      <View style={styles.actions}>{children}</View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.md },
  fieldValues: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  fieldValue: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, maxWidth: "100%" },
  valueText: { flexShrink: 1, minWidth: 0 },
  prompts: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  divider: { marginHorizontal: SPACING.lg },
  actions: { flexDirection: "row", padding: SPACING.xs },
});
