const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 12;

/** Moves one finger along each `{ from, to }` path through the browser's real touch input. */
async function moveFingers(page, paths, { holdMs = 0, beforeRelease = async () => {} } = {}) {
  const session = await page.context().newCDPSession(page);
  let timestampMs = Date.now();
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: timestampMs / 1000 });
  const getPoints = (fraction) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await dispatchTouch('touchStart', getPoints(0));
  await page.waitForTimeout(holdMs);
  timestampMs += holdMs;
  for (let step = 1; step <= STEP_COUNT; step++) {
    timestampMs += STEP_INTERVAL_MS;
    await dispatchTouch('touchMove', getPoints(step / STEP_COUNT));
  }
  await beforeRelease();
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

export function swipeFinger(page, from, to) {
  return moveFingers(page, [{ from, to }]);
}

/** Long-presses at `from` and drags to `to`. `beforeRelease` runs while the finger is still down. */
export function dragFinger(page, from, to, beforeRelease?) {
  return moveFingers(page, [{ from, to }], { holdMs: 900, beforeRelease });
}

export function pinchFingers(page, center, fromDistance, toDistance) {
  const createPath = (side) => ({
    from: { x: center.x + (side * fromDistance) / 2, y: center.y },
    to: { x: center.x + (side * toDistance) / 2, y: center.y },
  });
  return moveFingers(page, [createPath(-1), createPath(1)]);
}
