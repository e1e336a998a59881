const MOVE_STEP_COUNT = 6;

/**
 * Sends real touch input along `getTouchPoints(fraction)`, for fractions from 0 to 1. Returns a
 * function that lifts the fingers.
 */
export async function startGesture(page, getTouchPoints) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouches("touchStart", getTouchPoints(0));
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await sendTouches("touchMove", getTouchPoints(step / MOVE_STEP_COUNT));
  }
  return () => sendTouches("touchEnd", []);
}
