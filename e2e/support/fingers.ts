export async function middleOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches through Chromium's input pipeline. Each finger has a name of the test's choosing. */
export async function fingersOn(page) {
  const cdp = await page.context().newCDPSession(page);
  const down = new Map();
  let nextId = 1;
  const send = (type, touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });

  return {
    isDown: (name) => down.has(name),
    async press(name, x, y) {
      down.set(name, { id: nextId++, x, y });
      await send('touchStart', [...down.values()]);
    },
    async pressOn(name, control) {
      const { x, y } = await middleOf(control);
      await this.press(name, x, y);
    },
    async move(name, x, y) {
      Object.assign(down.get(name), { x, y });
      await send('touchMove', [...down.values()]);
    },
    async lift(name) {
      const finger = down.get(name);
      down.delete(name);
      await send('touchEnd', [finger]);
    },
    async cancel() {
      down.clear();
      await send('touchCancel', []);
    },
    async tap({ x, y }) {
      await this.press('tap', x, y);
      await this.lift('tap');
    },
    async swipe(from, to, steps = 12) {
      await this.press('swipe', from.x, from.y);
      for (let step = 1; step <= steps; step++) {
        const along = step / steps;
        await this.move(
          'swipe',
          from.x + (to.x - from.x) * along,
          from.y + (to.y - from.y) * along,
        );
      }
      // Lifting from rest starts no fling, which would swallow the next tap.
      await new Promise((resolve) => setTimeout(resolve, 200));
      await this.lift('swipe');
    },
  };
}
