import { isEmptyEdit, restrictEdit } from "./edits";

// A step is `{ edit, inverseEdit }`. It names only what it changed, so undoing it leaves alone
// whatever another screen or device has changed since.

export const EMPTY_HISTORY = { undoSteps: [], redoSteps: [] };

export function recordStep({ undoSteps }, step) {
  return { undoSteps: [step, ...undoSteps], redoSteps: [] };
}

/** Returns the next history, and the edit that reverts the latest step. */
export function undoStep({ undoSteps: [step, ...undoSteps], redoSteps }) {
  return { history: { undoSteps, redoSteps: [step, ...redoSteps] }, edit: step.inverseEdit };
}

/** Returns the next history, and the edit that repeats the step undone last. */
export function redoStep({ undoSteps, redoSteps: [step, ...redoSteps] }) {
  return { history: { undoSteps: [step, ...undoSteps], redoSteps }, edit: step.edit };
}

/** Removes the magnets that are not in `magnetsById`, and the steps that then change nothing. */
export function pruneHistory({ undoSteps, redoSteps }, magnetsById) {
  const pruneSteps = (steps) =>
    steps
      .map((step) => ({
        ...step,
        edit: restrictEdit(step.edit, magnetsById),
        inverseEdit: restrictEdit(step.inverseEdit, magnetsById),
      }))
      .filter(({ edit }) => !isEmptyEdit(edit));
  return { undoSteps: pruneSteps(undoSteps), redoSteps: pruneSteps(redoSteps) };
}
