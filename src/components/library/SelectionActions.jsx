import { BoardPickerSheet } from "@/components/board/BoardPickerSheet";
import { ToolButton } from "@/components/button/ToolButton";
import { BottomToolbar } from "@/components/common/BottomToolbar";
import { DeleteMagnetsDialog } from "@/components/magnet/DeleteMagnetsDialog";
import { PurchaseDatePicker } from "@/components/magnet/PurchaseDatePicker";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useOpenOverlay } from "@/hooks/useOpenOverlay";
import { useTranslation } from "@/hooks/useTranslation";
import { showSnackbarMessage } from "@/stores/snackbarStore";
import { PlaceDialog } from "./PlaceDialog";

const TOOLS = [
  { name: "place", icon: FIELD_ICONS.place, iconColor: "primary", labelKey: "selection.setPlace" },
  { name: "date", icon: FIELD_ICONS.date, iconColor: "primary", labelKey: "selection.setDate" },
  { name: "board", icon: FIELD_ICONS.boards, iconColor: "primary", labelKey: "magnet.addToBoard" },
  { name: "delete", icon: "trash-can-outline", iconColor: "error", labelKey: "common.delete" },
];

/** The toolbar of a selection. Setting a place or a date keeps it, so that the other can follow. */
export function SelectionActions({ selection: { isSelecting, selectedIds, stopSelecting } }) {
  const { t } = useTranslation();
  const { magnets } = useServices();
  const { openOverlay, getOverlayProps } = useOpenOverlay();
  const magnetIds = [...selectedIds];
  const count = magnetIds.length;

  async function updateSelected(changes) {
    await magnets.updateMagnets(magnetIds, changes);
    showSnackbarMessage(t("selection.updated", { count }));
  }
  const [saveDate] = useAsyncAction((purchaseDate) => updateSelected({ purchaseDate }));

  return (
    <>
      {isSelecting && (
        <BottomToolbar>
          {TOOLS.map(({ name, labelKey, ...iconProps }) => (
            <ToolButton
              key={name}
              {...iconProps}
              label={t(labelKey)}
              disabled={count === 0}
              onPress={() => openOverlay(name)}
            />
          ))}
        </BottomToolbar>
      )}
      <PlaceDialog {...getOverlayProps("place")} magnetCount={count} onSave={updateSelected} />
      <PurchaseDatePicker
        {...getOverlayProps("date")}
        title={t("selection.dateTitle", { count })}
        value={null}
        onChange={saveDate}
      />
      <BoardPickerSheet
        {...getOverlayProps("board")}
        magnetIds={magnetIds}
        onAdded={stopSelecting}
      />
      <DeleteMagnetsDialog
        {...getOverlayProps("delete")}
        magnetIds={magnetIds}
        onDeleted={stopSelecting}
      />
    </>
  );
}
