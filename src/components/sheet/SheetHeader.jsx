import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import { useTranslation } from "@/hooks/useTranslation";

export function SheetHeader({ title, onClose }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="header" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="close"
        size="medium"
        color="onSurfaceVariant"
        label={t("common.close")}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
});
