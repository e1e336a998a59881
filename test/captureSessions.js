/** Resolves with the session's state once `predicate(state)` holds. */
export function waitForState(session, predicate) {
  return new Promise((resolve) => {
    const checkState = (state) => predicate(state) && resolve(state);
    session.subscribe(checkState);
    checkState(session.getState());
  });
}

/** Resolves with the session's state once it has loaded and no cutout is still to be rendered. */
export function waitUntilSettled(session) {
  return waitForState(
    session,
    ({ status, candidates }) =>
      status !== "loading" && candidates.every(({ cutout, renderError }) => cutout || renderError),
  );
}

export async function startCapture({ capture, photos }) {
  return capture.startCapture(await photos.pickPhoto("camera"));
}

export async function startSettledCapture(services) {
  const session = await startCapture(services);
  await waitUntilSettled(session);
  return session;
}
