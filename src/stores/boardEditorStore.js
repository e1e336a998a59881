import { createStore } from "zustand";
import { getAssetNames } from "@/domain/assetNames";
import {
  createArrangement,
  getEditedArrangement,
  invertEdit,
  isEmptyEdit,
  listTransforms,
  subtractEdit,
} from "@/domain/board/edits";
import { listEntries } from "@/domain/board/entries";
import {
  EMPTY_HISTORY,
  pruneHistory,
  recordStep,
  redoStep,
  undoStep,
} from "@/domain/board/history";
import { createBoardAutosave } from "./boardAutosave";
import { createBoardCommands } from "./boardCommands";
import { selectBoardPlacements } from "./boardSelectors";
import { useCollectionStore } from "./collectionStore";

const INITIAL_STATE = { history: EMPTY_HISTORY, selectedMagnetId: null, hasSaveError: false };

/**
 * The state and commands of one open Board Editor. Its arrangement is the saved board under the
 * unsaved edits, so changes from other screens and from sync show at once. It is null once the
 * board is deleted.
 */
export function createBoardEditor({ boardId, services: { assets, boards }, onSaveError }) {
  const autosave = createBoardAutosave({ boardId, boards, onSettled: handleSaveSettled });
  const store = createStore(() => ({ ...INITIAL_STATE, ...readBoard() }));
  const releaseCallbacks = [];

  function handleSaveSettled(error) {
    const hasSaveError = error !== null && error.code !== "boardNotFound";
    store.setState({ hasSaveError });
    if (hasSaveError) {
      onSaveError(error);
    }
  }

  function readBoard() {
    const collection = useCollectionStore.getState();
    const board = collection.boards.get(boardId);
    if (!board) {
      return { arrangement: null, entries: [] };
    }
    const savedArrangement = createArrangement(board, selectBoardPlacements(collection, boardId));
    const arrangement = getEditedArrangement(savedArrangement, autosave.getUnsavedEdit());
    return { arrangement, entries: listEntries(listTransforms(arrangement), collection.magnets) };
  }

  function applyEdit({ edit, history }) {
    autosave.addEdit(edit);
    store.setState({ history, ...readBoard() });
  }

  /** Applies `requestedEdit` as one undo step, unless it changes nothing. */
  function commitEdit(requestedEdit, layoutName) {
    const { arrangement, history } = store.getState();
    const edit = arrangement && subtractEdit(requestedEdit, arrangement);
    if (!edit || isEmptyEdit(edit)) {
      return;
    }
    const inverseEdit = invertEdit(edit, arrangement);
    if (edit.background) {
      const photoNames = [edit.background, inverseEdit.background].flatMap(getAssetNames);
      releaseCallbacks.push(assets.retainAssets(photoNames));
    }
    applyEdit({ edit, history: recordStep(history, { edit, inverseEdit, layoutName }) });
  }

  function undoEdit() {
    const { history } = store.getState();
    if (history.undoSteps.length > 0) {
      applyEdit(undoStep(history));
    }
  }

  function redoEdit() {
    const { history } = store.getState();
    if (history.redoSteps.length > 0) {
      applyEdit(redoStep(history));
    }
  }

  /** Follows the collection until the returned function is called, which also saves. */
  function connectEditor() {
    const unsubscribe = useCollectionStore.subscribe(({ magnets }, previousCollection) =>
      store.setState(({ history }) => ({
        history: magnets === previousCollection.magnets ? history : pruneHistory(history, magnets),
        ...readBoard(),
      })),
    );
    store.setState(readBoard());
    autosave.flushEdits();

    return async function disconnectEditor() {
      unsubscribe();
      // After a failure, the unsaved edit can still need a photo.
      if (await autosave.flushEdits()) {
        await Promise.all(releaseCallbacks.splice(0).map((releaseAssets) => releaseAssets()));
      }
    };
  }

  return {
    ...createBoardCommands({ store, autosave, commitEdit }),
    store,
    undoEdit,
    redoEdit,
    connectEditor,
    flushEdits: autosave.flushEdits,
  };
}
