import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { AppButton } from "@/components/button/AppButton";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { countFilters } from "@/domain/filters";
import { useTranslation } from "@/hooks/useTranslation";
import { GridSkeleton } from "./GridSkeleton";
import { MagnetGrid } from "./MagnetGrid";

function NoMatches({ hasFilters, onShowAll }) {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  return (
    <View style={[styles.placeholder, { paddingBottom: keyboardHeight }]}>
      <EmptyPlaceholder
        illustration="noMatches"
        title={t("library.noMatchesTitle")}
        message={hasFilters ? t("library.noMatchesForFilters") : t("library.noMatchesForQuery")}
      >
        <AppButton variant="tonal" label={t("library.showAll")} onPress={onShowAll} />
      </EmptyPlaceholder>
    </View>
  );
}

export function LibraryResults({ results, selection }) {
  const { groups, shownCriteria, isIndexing, clearConstraints } = results;

  if (isIndexing) {
    return <GridSkeleton />;
  }
  if (groups.length === 0) {
    const hasFilters = countFilters(shownCriteria.filters) > 0;
    return <NoMatches hasFilters={hasFilters} onShowAll={clearConstraints} />;
  }
  return <MagnetGrid groups={groups} criteria={shownCriteria} selection={selection} />;
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
});
