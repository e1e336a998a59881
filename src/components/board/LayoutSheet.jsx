import random from "lodash/random";
import { useState } from "react";
import { SheetModal } from "@/components/sheet/SheetModal";
import { sortEntriesByAge } from "@/domain/board/entries";
import { layOutEntries, LAYOUT_NAMES } from "@/domain/layouts";
import { useTranslation } from "@/hooks/useTranslation";
import { PreviewChoices } from "./PreviewChoices";

const MAX_PREVIEW_MAGNET_COUNT = 12;
const MAX_SEED = 2 ** 31 - 1;

function createPreviews({ arrangement, entries, history }, t) {
  const seed = random(MAX_SEED);
  const previewEntries = sortEntriesByAge(entries).slice(0, MAX_PREVIEW_MAGNET_COUNT);
  const options = LAYOUT_NAMES.map((layoutName) => ({
    key: layoutName,
    label: t(`layouts.${layoutName}`),
    background: arrangement.background,
    entries: layOutEntries(layoutName, previewEntries, seed),
  }));
  return { seed, options, currentLayoutName: history.undoSteps[0]?.layoutName };
}

// Mounted anew at each opening, and a choice closes the sheet, so each tap has a new seed.
function LayoutChoices({ editor, onClose }) {
  const { t } = useTranslation();
  const [{ seed, options, currentLayoutName }] = useState(() =>
    createPreviews(editor.store.getState(), t),
  );

  function applyLayout({ key: layoutName }) {
    onClose();
    editor.applyLayout(layoutName, seed);
  }

  return (
    <PreviewChoices
      options={options}
      columnCount={3}
      selectedKey={currentLayoutName}
      onSelect={applyLayout}
    />
  );
}

export function LayoutSheet({ isVisible, editor, onClose }) {
  const { t } = useTranslation();

  return (
    <SheetModal isVisible={isVisible} title={t("boardEditor.autoLayout")} onClose={onClose}>
      <LayoutChoices editor={editor} onClose={onClose} />
    </SheetModal>
  );
}
