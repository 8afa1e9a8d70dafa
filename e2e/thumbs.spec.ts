import { expect } from '@playwright/test';

import { middleOf } from './support/fingers';
import { READOUT_MS } from './support/game';
import { test } from './support/test';

/** Degrees turned to the right over a while, as the radar reports it. */
async function turnOver(game, ms) {
  await game.run(READOUT_MS);
  const before = await game.radar();
  await game.run(ms);
  return before.right - (await game.radar()).right;
}

/** 50 pt of drag turns 34° a second. A readout is up to a tenth of a second old. */
async function expectSteadyTurn(game) {
  const degrees = await turnOver(game, 1000);
  expect(degrees).toBeGreaterThan(28);
  expect(degrees).toBeLessThan(41);
}

test.beforeEach(async ({ game }) => {
  await game.open();
  await game.fly();
});

test('acceptance 4: the view yaws right and stops on release, and the throttle holds', async ({
  game,
}) => {
  await game.steer(50, 0);
  await expectSteadyTurn(game);
  await game.letGo();
  expect(await turnOver(game, 1000)).toBe(0);

  await game.setThrottle(0.5);
  await game.fingers.lift('right');
  await game.run(1000);
  expect(await game.hud('speed')).toBe(25);
  await game.fingers.press('right', 300, 200);
  await game.run(READOUT_MS);
  expect(await game.hud('speed')).toBe(25);
});

test('steering responds to the first points of movement', async ({ game }) => {
  await game.steer(2, 0);
  expect(await turnOver(game, 2000)).toBeGreaterThanOrEqual(2);
});

test('an extra finger landing or lifting changes nothing', async ({ game }) => {
  await game.steer(50, 0);
  await game.fingers.press('extra', 20, 150);
  await game.steer(50.5, 0);
  await expectSteadyTurn(game);
  await game.fingers.lift('extra');
  await game.steer(50, 0);
  await expectSteadyTurn(game);
});

test('a cancelled touch stops the turn, and the next one works', async ({ game }) => {
  await game.steer(50, 0);
  await game.fingers.cancel();
  expect(await turnOver(game, 500)).toBe(0);
  await game.steer(50, 0);
  await expectSteadyTurn(game);
});

test('turning the screen stops the turn, and the held thumb steers again', async ({
  game,
  page,
}) => {
  await game.steer(50, 0);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await page.getByTestId('radar').boundingBox()).x)
    .toBeGreaterThan(330);
  await game.steer(60, 0);
  expect(await turnOver(game, 500)).toBe(0);
  await game.steer(110, 0);
  await expectSteadyTurn(game);
});

test('pausing works with both thumbs down, and resumes with no turn and the same throttle', async ({
  game,
}) => {
  const tapWithThirdFinger = async (name) => {
    await game.fingers.tap(await middleOf(game.button(name)));
    await game.run(READOUT_MS);
  };
  await game.setThrottle(0.2);
  await game.steer(50, 0);
  await tapWithThirdFinger('Pause');
  await game.setThrottle(0.9);
  await game.steer(-30, 0);
  await tapWithThirdFinger('Resume');
  await expect(game.button('Resume')).toBeHidden();

  expect(Math.abs(await turnOver(game, 500))).toBeLessThanOrEqual(1);
  expect(await game.hud('speed')).toBe(4);
  await game.steer(20, 0);
  await expectSteadyTurn(game);
});

test('a mouse works both controls', async ({ game, page }) => {
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(150, 400);
  await expectSteadyTurn(game);
  await page.mouse.up();
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(300, 300);
  await page.mouse.up();
  await game.run(READOUT_MS);
  expect(await game.hud('speed')).toBe(25);
});

test('beside a resting finger, the turn stops with the thumb and the throttle gets its whole drag', async ({
  game,
}) => {
  await game.fingers.press('left palm', 15, 700);
  await game.steer(50, 0);
  await expectSteadyTurn(game);
  await game.letGo();
  await game.fingers.move('left palm', 18, 702);
  expect(await turnOver(game, 2000)).toBe(0);

  await game.fingers.press('right palm', 375, 750);
  await game.setThrottle(0.8);
  await game.run(READOUT_MS);
  expect(await game.hud('speed')).toBe(64);
});

for (const [place, x, y] of [
  ['clear of the pause panel', 80, 700],
  ["on the panel's edge", 23, 420],
  ["on the panel's title", 70, 330],
]) {
  test(`a thumb put down ${place} steers from there after Resume`, async ({ game }) => {
    await game.pause();
    await game.fingers.press('thumb', x, y);
    await game.fingers.move('thumb', x + 5, y);
    await game.run(1000);
    await game.fingers.tap(await middleOf(game.button('Resume')));
    await expect(game.button('Resume')).toBeHidden();
    expect(await turnOver(game, 500)).toBe(0);
    await game.fingers.move('thumb', x + 55, y);
    await expectSteadyTurn(game);
  });
}

test('a thumb held beneath Resume steers on after it, even into the other half', async ({
  game,
}) => {
  await game.fingers.press('thumb', 180, 385);
  for (const name of ['Pause', 'Resume']) await game.fingers.tap(await middleOf(game.button(name)));
  await game.run(READOUT_MS);
  for (const x of [200, 230]) await game.fingers.move('thumb', x, 385);
  await expectSteadyTurn(game);
});
