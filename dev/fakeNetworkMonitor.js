import { createEmitter } from "@/utils/emitter";

export function createFakeNetworkMonitor() {
  const emitter = createEmitter();
  let isOnline = true;

  return {
    isOnline: async () => isOnline,
    addListener: emitter.subscribe,

    setOnline(nextIsOnline) {
      if (nextIsOnline !== isOnline) {
        isOnline = nextIsOnline;
        emitter.emit(isOnline);
      }
    },
  };
}
