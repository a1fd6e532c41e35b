/** Real touches, through Chromium's own input pipeline. Points are `[x, y]`. */
export async function touchScreen(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  const down = (...points) => send('touchStart', points);
  const move = (...points) => send('touchMove', points);
  const up = () => send('touchEnd', []);
  return {
    down,
    move,
    up,
    /** With one finger for each point. */
    tap: (...points) => Promise.all([down(...points), up()]),
    async swipe([x0, y0], [x1, y1], steps = 10) {
      await down([x0, y0]);
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        await move([x0 + (x1 - x0) * share, y0 + (y1 - y0) * share]);
      }
      await up();
    },
  };
}

/** Taps `point` twice. The event timestamps are 200 ms apart on any machine. */
export async function doubleTap(page, point) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const timestamp of [startSeconds, startSeconds + 0.2]) {
    for (const event of [
      { type: 'touchStart', touchPoints: [point] },
      { type: 'touchEnd', touchPoints: [] },
    ]) {
      await session.send('Input.dispatchTouchEvent', { ...event, timestamp });
    }
    await page.waitForTimeout(200);
  }
}

/** Waits for the scroll event that react-native-web emits 100 ms after the last. */
export const waitForScrollEnd = page =>
  page.evaluate(() => new Promise(resolve => setTimeout(resolve, 300)));
