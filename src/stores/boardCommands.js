import { createTransformEdit, EMPTY_EDIT } from "@/domain/board/edits";
import { findEntry, sortEntriesByAge } from "@/domain/board/entries";
import { positionInFreeSpace } from "@/domain/board/freeSpace";
import { getBackZ, getDropZ, getFrontZ } from "@/domain/board/stacking";
import { layOutEntries } from "@/domain/layouts";

/** What the user can do in the Board Editor. Each command makes at most one undo step. */
export function createBoardCommands({ store, autosave, commitEdit }) {
  const getEntries = () => store.getState().entries;

  function selectMagnet(selectedMagnetId) {
    store.setState({ selectedMagnetId });
  }

  function transformMagnet(magnetId, changes) {
    const entry = findEntry(getEntries(), magnetId);
    if (entry) {
      commitEdit(createTransformEdit([{ ...entry.transform, ...changes }]));
    }
  }

  /** `magnetId` is null after a touch on the background, and `pose` is null after a tap. */
  function endGesture(magnetId, pose) {
    selectMagnet(magnetId);
    const entry = findEntry(getEntries(), magnetId);
    if (entry && pose) {
      transformMagnet(magnetId, { ...pose, z: getDropZ(getEntries(), entry, pose) });
    }
    autosave.scheduleSave();
  }

  function bringToFront(magnetId) {
    if (getEntries().at(-1)?.magnet.id !== magnetId) {
      transformMagnet(magnetId, { z: getFrontZ(getEntries()) });
    }
  }

  function sendToBack(magnetId) {
    if (getEntries()[0]?.magnet.id !== magnetId) {
      transformMagnet(magnetId, { z: getBackZ(getEntries()) });
    }
  }

  function removeMagnet(magnetId) {
    if (findEntry(getEntries(), magnetId)) {
      selectMagnet(null);
      commitEdit({ transforms: { [magnetId]: null } });
    }
  }

  function addMagnets(magnets) {
    const newMagnets = magnets.filter(({ id }) => !findEntry(getEntries(), id));
    commitEdit(createTransformEdit(positionInFreeSpace(getEntries(), newMagnets)));
    selectMagnet(magnets.length === 1 ? magnets[0].id : null);
  }

  function applyLayout(layoutName, seed) {
    const entries = layOutEntries(layoutName, sortEntriesByAge(getEntries()), seed);
    selectMagnet(null);
    commitEdit(createTransformEdit(entries.map(({ transform }) => transform)), layoutName);
  }

  return {
    selectMagnet,
    transformMagnet,
    // A save renders the board's thumbnail, so it waits for the gesture to end.
    beginGesture: () => autosave.cancelSave(),
    endGesture,
    bringToFront,
    sendToBack,
    removeMagnet,
    addMagnets,
    applyLayout,
    setBackground: (background) => commitEdit({ ...EMPTY_EDIT, background }),
  };
}
