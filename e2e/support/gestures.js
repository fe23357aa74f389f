const STEP_COUNT = 10;

/** `from` and `to` are `{ x, y }`. A pause of `holdMs` before the release prevents a fling. */
export async function dragMouse(page, { from, to, holdMs = 0 }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: STEP_COUNT });
  await page.waitForTimeout(holdMs);
  await page.mouse.up();
}

/** Moves two fingers apart around `{ x, y }`. The page's context needs `hasTouch`. */
export async function pinchOut(page, { x, y }) {
  const session = await page.context().newCDPSession(page);

  function dispatchTouches(type, offsets) {
    const touchPoints = offsets.map((offset, id) => ({ id, x: x + offset, y }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await dispatchTouches('touchStart', [-30, 30]);
  for (let offset = 35; offset <= 130; offset += 5) {
    await dispatchTouches('touchMove', [-offset, offset]);
  }
  await dispatchTouches('touchEnd', []);
}
