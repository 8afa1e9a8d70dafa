import { expect } from '@playwright/test';

import { test } from './support/test';

test.use({ viewport: { width: 240, height: 320 } });

/** Counts the CanvasKit objects that have been made and not yet deleted. */
function countSkiaObjects() {
  const handles = Object.getPrototypeOf(window.CanvasKit.Paint.prototype);
  const live = new Set();
  // Embind gives each new handle its `$$` record through `Object.create`.
  const { create } = Object;
  Object.create = (prototype, properties) => {
    const made = create(prototype, properties);
    if (handles.isPrototypeOf(made) && !(made instanceof window.CanvasKit.Canvas)) live.add(made);
    return made;
  };
  window.liveSkiaObjects = () => {
    live.forEach((handle) => handle.isDeleted() && live.delete(handle));
    return [...live].map((handle) => handle.constructor.name).sort();
  };
}

async function measure(page) {
  const cdp = await page.context().newCDPSession(page);
  const skiaObjects = await page.evaluate(() => window.liveSkiaObjects?.());
  await cdp.send('HeapProfiler.collectGarbage');
  const { usedSize } = await cdp.send('Runtime.getHeapUsage');
  const { jsEventListeners, nodes } = await cdp.send('Memory.getDOMCounters');
  // CanvasKit's memory is reserved far ahead of use. A block too large for any gap marks its top.
  const canvasKitBytes = await page.evaluate(() => {
    const top = window.CanvasKit._malloc(32 * 2 ** 20);
    window.CanvasKit._free(top);
    return top;
  });
  return { heapBytes: usedSize, canvasKitBytes, jsEventListeners, nodes, skiaObjects };
}

test('memory grows under 5% in 10,000 frames', async ({ game, page }) => {
  test.setTimeout(900_000);
  const FRAME_MS = 16;
  const flyFrames = async (frames) => {
    for (let flown = 0; flown < frames; flown += 500) {
      await game.setThrottle(flown % 1000 ? 0.6 : 0.9);
      await game.steer(60, flown % 1500 ? 20 : -20);
      await game.run(500 * FRAME_MS);
    }
  };
  await game.open();
  await game.fly();
  // The heap holds compiled code too, and the JIT takes this long to finish.
  await flyFrames(4000);
  const warm = await measure(page);
  await flyFrames(10_000);
  const end = await measure(page);

  expect(await game.hud('time')).toBeGreaterThan(220);
  expect(end.heapBytes / warm.heapBytes).toBeLessThan(1.05);
  expect(end.canvasKitBytes / warm.canvasKitBytes).toBeLessThan(1.05);
});

test('fifty flights leave no listener or Skia object behind', async ({ game, page }) => {
  test.setTimeout(600_000);
  const flyAgain = async (times) => {
    for (let flight = 0; flight < times; flight++) {
      await game.fly('Fly Again');
      await game.end();
    }
    await game.run(1000);
  };
  await game.open();
  await page.evaluate(countSkiaObjects);
  await game.fly();
  expect((await measure(page)).skiaObjects.length).toBeGreaterThan(0);
  await game.end();
  await flyAgain(2);
  const warm = await measure(page);
  await flyAgain(50);
  const end = await measure(page);

  expect(end.skiaObjects).toEqual(warm.skiaObjects);
  expect(end.jsEventListeners).toBeLessThanOrEqual(warm.jsEventListeners);
  expect(end.nodes).toBeLessThanOrEqual(warm.nodes);
});

test('no frame is asked for on the menus, or while paused', async ({ game, page }) => {
  const framesInASecond = async () => {
    await game.run(500);
    await page.evaluate(() => (window.framesAsked = 0));
    await game.run(1000);
    return page.evaluate(() => window.framesAsked);
  };
  await game.open();
  await page.evaluate(() => {
    const request = requestAnimationFrame;
    window.requestAnimationFrame = (callback) => {
      window.framesAsked++;
      return request(callback);
    };
  });
  // Home draws its two warm-up frames first, and React may render the second at any moment.
  await expect.poll(framesInASecond).toBe(0);
  await game.fly();
  expect(await framesInASecond()).toBeGreaterThan(50);
  await game.pause();
  expect(await framesInASecond()).toBe(0);
});
