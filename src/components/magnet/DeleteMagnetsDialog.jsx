import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { MagnetImage } from "@/components/common/MagnetImage";
import { ConfirmDialog } from "@/components/dialog/ConfirmDialog";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";
import { useCollectionStore } from "@/stores/collectionStore";
import { showSnackbarMessage } from "@/stores/snackbarStore";

const PREVIEW_COUNT = 4;
const PREVIEW_SIZE = 40;

// A search can hide part of a selection, so the dialog shows what it is about to delete.
function MagnetPreviews({ magnetIds }) {
  const magnetsById = useCollectionStore((collection) => collection.magnets);
  const magnets = magnetIds.map((id) => magnetsById.get(id)).filter(Boolean);

  return (
    <View aria-hidden style={styles.previews}>
      {magnets.slice(0, PREVIEW_COUNT).map((magnet) => (
        <MagnetImage
          key={magnet.id}
          magnet={magnet}
          maxWidth={PREVIEW_SIZE}
          maxHeight={PREVIEW_SIZE}
        />
      ))}
      {magnets.length > PREVIEW_COUNT && (
        <AppText variant="label" color="onSurfaceVariant">
          {`+${magnets.length - PREVIEW_COUNT}`}
        </AppText>
      )}
    </View>
  );
}

export function DeleteMagnetsDialog({ isVisible, magnetIds, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { magnets } = useServices();
  const [count, setCount] = useState(1);
  // The text keeps its last count while the dialog fades out over an emptied selection.
  if (magnetIds.length > 0 && magnetIds.length !== count) {
    setCount(magnetIds.length);
  }

  const [deleteMagnets, isDeleting] = useAsyncAction(async () => {
    await magnets.deleteMagnets(magnetIds);
    onClose();
    onDeleted();
    showSnackbarMessage(t("magnet.deleted", { count }));
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      isLoading={isDeleting}
      icon="trash-can-outline"
      title={t("magnet.deleteTitle", { count })}
      message={t("magnet.deleteMessage", { count })}
      confirmLabel={t("common.delete")}
      onConfirm={deleteMagnets}
      onCancel={onClose}
    >
      <MagnetPreviews magnetIds={magnetIds} />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  previews: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: PREVIEW_SIZE,
  },
});
