import pull from "lodash/pull";

/** The handles of `result` if it is a matrix, or of the matrices directly inside it. */
function getReturnedHandles(result) {
  return new Set([result, ...Object.values(result ?? {})].map((value) => value?.handle));
}

/**
 * OpenCV objects are not garbage collected. Each belongs to the innermost open scope and is
 * released when that scope ends, except returned matrices, which move to the enclosing scope.
 * Scopes form one stack, so asynchronous scopes must be awaited one at a time.
 */
export function createScopeStack(releaseHandles) {
  const scopes = [];

  function trackHandle(handle) {
    if (scopes.length === 0) {
      releaseHandles([handle]);
      throw new Error("An OpenCV object cannot exist outside runInScope or runInAsyncScope");
    }
    scopes.at(-1).push(handle);
    return handle;
  }

  function closeScope(result) {
    const handles = scopes.pop();
    const returnedHandles = getReturnedHandles(ArrayBuffer.isView(result) ? null : result);
    releaseHandles(handles.filter((handle) => !returnedHandles.has(handle)));
    handles.filter((handle) => returnedHandles.has(handle)).forEach(trackHandle);
  }

  function runInScope(callback) {
    let result;
    scopes.push([]);
    try {
      result = callback();
      return result;
    } finally {
      closeScope(result);
    }
  }

  async function runInAsyncScope(callback) {
    let result;
    scopes.push([]);
    try {
      result = await callback();
      return result;
    } finally {
      closeScope(result);
    }
  }

  /** Takes `matrix` out of the innermost scope, and returns the function that releases it. */
  function retainMatrix({ handle }) {
    pull(scopes.at(-1), handle);
    return () => releaseHandles([handle]);
  }

  return { trackHandle, runInScope, runInAsyncScope, retainMatrix };
}
