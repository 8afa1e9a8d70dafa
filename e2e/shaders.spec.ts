import { expect } from '@playwright/test';

import { test } from './support/test';

/** Keeps the source of every program that WebGL links. */
function recordPrograms() {
  window.programs = [];
  const { linkProgram } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.linkProgram = function (program) {
    const shaders = this.getAttachedShaders(program);
    window.programs.push(shaders.map((shader) => this.getShaderSource(shader)).join());
    return linkProgram.call(this, program);
  };
}

test.use({ viewport: { width: 320, height: 400 }, deviceScaleFactor: 3 });

// A phone's canvases share one GPU context. A browser's don't, so the flight links its own copies.
test('a flight needs no GPU program that Home has not compiled', async ({ game, page }) => {
  test.setTimeout(600_000);
  const takePrograms = () => page.evaluate(() => window.programs.splice(0));
  await page.addInitScript(recordPrograms);
  await game.open();
  await page.waitForFunction(() => window.programs.length > 5);
  await game.run(1000);
  // Waits until the last frame has been drawn.
  await page.screenshot();
  const onHome = await takePrograms();

  await game.fly();
  await game.collect(1);
  await game.setThrottle(1);
  await game.steer(-120, 30);
  await game.run(1500);
  expect((await game.radar()).cues).toContain('behind');

  const inFlight = await takePrograms();
  expect(inFlight.length).toBeGreaterThan(10);
  expect(inFlight.filter((program) => !onHome.includes(program)).length).toBe(0);
});
