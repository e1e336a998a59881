export function createEmitter() {
  const listeners = new Set();
  return {
    /** Returns a function that removes `listener`. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      listeners.forEach((listener) => listener(event));
    },
  };
}
