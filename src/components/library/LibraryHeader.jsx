import { IconButton } from "@/components/button/IconButton";
import { TextButton } from "@/components/button/TextButton";
import { LimitCounter } from "@/components/common/LimitCounter";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { useTranslation } from "@/hooks/useTranslation";

function SelectionHeader({ groups, selection }) {
  const { t } = useTranslation();
  const { selectedIds, toggleMagnets, stopSelecting } = selection;
  const count = selectedIds.size;
  const shownIds = groups.flatMap(({ magnets }) => magnets.map(({ id }) => id));
  const areAllSelected = count > 0 && shownIds.every((id) => selectedIds.has(id));

  return (
    <ScreenHeader
      title={count > 0 ? t("selection.count", { count }) : t("selection.prompt")}
      left={<IconButton icon="close" label={t("selection.stop")} onPress={stopSelecting} />}
      right={
        <TextButton
          label={areAllSelected ? t("selection.deselectAll") : t("selection.selectAll")}
          disabled={shownIds.length === 0}
          onPress={() => toggleMagnets(shownIds)}
        />
      }
    />
  );
}

export function LibraryHeader({ results, selection }) {
  const { t } = useTranslation();

  if (selection.isSelecting) {
    return <SelectionHeader groups={results.groups} selection={selection} />;
  }
  return (
    <ScreenHeader
      title={t("tabs.library")}
      left={<LimitCounter entity="magnet" />}
      right={
        !results.isEmpty && (
          <TextButton label={t("selection.start")} onPress={selection.startSelecting} />
        )
      }
    />
  );
}
