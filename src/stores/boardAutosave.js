import debounce from "lodash/debounce";
import pLimit from "p-limit";
import {
  EMPTY_EDIT,
  isEmptyEdit,
  listRemovedMagnetIds,
  listTransforms,
  mergeEdits,
  subtractEdit,
} from "@/domain/board/edits";

const AUTOSAVE_DELAY_MS = 500;

// These outlive an editor, so an arrangement that failed to save is there when its board reopens.
const unsavedEditsByBoardId = new Map();

/** Collects a board's edits and writes them. `onSettled(error)` gets null after a success. */
export function createBoardAutosave({ boardId, boards, onSettled }) {
  const enqueueTask = pLimit(1);

  function getUnsavedEdit() {
    return unsavedEditsByBoardId.get(boardId) ?? EMPTY_EDIT;
  }

  async function writeUnsavedEdit() {
    const edit = getUnsavedEdit();
    if (!isEmptyEdit(edit)) {
      await boards.saveArrangement(boardId, {
        transforms: listTransforms(edit),
        removedMagnetIds: listRemovedMagnetIds(edit),
        background: edit.background,
      });
      unsavedEditsByBoardId.set(boardId, subtractEdit(getUnsavedEdit(), edit));
    }
  }

  /** Resolves with whether the write succeeded. */
  async function flushEdits() {
    scheduleSave.cancel();
    try {
      await enqueueTask(writeUnsavedEdit);
      onSettled(null);
      return true;
    } catch (error) {
      onSettled(error);
      return false;
    }
  }

  const scheduleSave = debounce(flushEdits, AUTOSAVE_DELAY_MS);

  function addEdit(edit) {
    unsavedEditsByBoardId.set(boardId, mergeEdits(getUnsavedEdit(), edit));
    scheduleSave();
  }

  return { getUnsavedEdit, addEdit, flushEdits, scheduleSave, cancelSave: scheduleSave.cancel };
}
