import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "@/constants/theme";
import { AppText } from "./AppText";
import { SectionCard } from "./SectionCard";

/** A card of `ListRow`s with dividers between them, under an optional `title`. */
export function ListSection({ title, children }) {
  return (
    <View style={styles.section}>
      {title ? (
        <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <SectionCard>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
  divider: { marginHorizontal: SPACING.lg },
});
