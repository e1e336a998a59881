import { useEffect, useState } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useCollectionStore } from "@/stores/collectionStore";
import { useSettingsStore } from "@/stores/settingsStore";

const STARTING_STATE = { step: "running", progress: { phase: "checking" } };

// A merge cannot be undone, so a phone with a collection of its own asks first.
function getInitialState() {
  const { magnets, boards } = useCollectionStore.getState();
  const hasOwnCollection =
    useSettingsStore.getState().onboardingCompleted && magnets.size + boards.size > 0;
  return hasOwnCollection ? { step: "intro" } : STARTING_STATE;
}

/**
 * `step` is "intro", "running" with `progress`, "stopped" with `errorCode`, or "done" with
 * `summary`. Leaving the "running" step, or the screen, cancels the import.
 */
export function useImport() {
  const { sync } = useServices();
  const [state, setState] = useState(getInitialState);
  const isRunning = state.step === "running";

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    function updateState(nextState) {
      if (!signal.aborted) {
        setState(nextState);
      }
    }
    const onProgress = (progress) => updateState({ step: "running", progress });
    sync.importCollection({ signal, onProgress }).then(
      (summary) => updateState({ step: "done", summary }),
      (error) => updateState({ step: "stopped", errorCode: error.code }),
    );
    return () => controller.abort();
  }, [isRunning, sync]);

  return {
    ...state,
    startImport: () => setState(STARTING_STATE),
    cancelImport: () => setState({ step: "stopped", errorCode: "cancelled" }),
  };
}
