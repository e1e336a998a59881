import { AddButton } from "@/components/button/AddButton";
import { AppButton } from "@/components/button/AppButton";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { Screen } from "@/components/common/Screen";
import { LibraryControls } from "@/components/library/LibraryControls";
import { LibraryHeader } from "@/components/library/LibraryHeader";
import { LibraryResults } from "@/components/library/LibraryResults";
import { SelectionActions } from "@/components/library/SelectionActions";
import { useLibraryResults } from "@/hooks/library/useLibraryResults";
import { useMagnetSelection } from "@/hooks/library/useMagnetSelection";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFreeSlots } from "@/hooks/useFreeSlots";
import { useTranslation } from "@/hooks/useTranslation";

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const results = useLibraryResults();
  const selection = useMagnetSelection();
  const { ensureFreeSlot } = useFreeSlots("magnet");

  const [startCapture] = useAsyncAction(async () => {
    if (await ensureFreeSlot()) {
      // A search or a filter would hide the new magnets.
      results.clearConstraints();
      selection.stopSelecting();
      navigation.navigate("Capture");
    }
  });

  return (
    <Screen>
      <LibraryHeader results={results} selection={selection} />
      {results.isEmpty ? (
        <EmptyPlaceholder
          illustration="emptyLibrary"
          title={t("library.emptyTitle")}
          message={t("library.emptyMessage")}
        >
          <AppButton icon="camera-outline" label={t("library.capture")} onPress={startCapture} />
        </EmptyPlaceholder>
      ) : (
        <>
          <LibraryControls results={results} />
          <LibraryResults results={results} selection={selection} />
          {!selection.isSelecting && results.resultCount > 0 && (
            <AddButton label={t("library.addMagnets")} onPress={startCapture} />
          )}
        </>
      )}
      <SelectionActions selection={selection} />
    </Screen>
  );
}
