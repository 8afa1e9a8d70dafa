import { expect } from '@playwright/test';

import { READOUT_MS } from './support/game';
import { test } from './support/test';

const OPEN_SKY = { x: 0, y: 70, width: 320, height: 280 };
const isStarlight = (_red, green) => green > 70;

test('acceptance 7 and 10: two thumbs collect three prizes, which outlast a relaunch', async ({
  game,
  page,
}) => {
  await game.open();
  await game.fly();
  await game.collect(3);
  expect(await game.feedbackLog('chime')).toHaveLength(3);
  expect(await game.feedbackLog('vibration')).toHaveLength(3);
  await game.end();
  await expect(page.getByText('Prizes3', { exact: true }).last()).toBeVisible();

  await game.relaunch();
  await expect(page.getByTestId('total-prizes')).toHaveText('3');
  await game.tap('History');
  await expect(page.getByTestId('history-row')).toContainText(['3 prizes']);
});

test('the prizes lead a first flight past Betelgeuse, and the next goes where its summary says', async ({
  game,
  page,
}) => {
  const destination = page.getByTestId('destination');
  await game.open();
  await game.fly();
  await expect(destination).toHaveText('To Betelgeuse, 153 pc');
  await game.setThrottle(0.55);
  await game.chaseUntil(async () => !(await destination.innerText()).includes('Betelgeuse'));
  await expect(page.getByTestId('star-passed')).toHaveText(
    'BetelgeuseRed supergiant About 150 pc from the Sun',
  );
  await game.fingers.lift('right');
  await game.end();

  const next = (await page.getByText(/^Next: /).innerText()).replace('Next: ', '');
  await game.fly('Fly Again');
  await expect(destination).toContainText(`To ${next}, `);
  expect(next).not.toBe('Betelgeuse');
});

test('acceptance 2: the starfield renders with the network off', async ({ game, context }) => {
  await game.open();
  await context.setOffline(true);
  await game.fly();
  expect(await game.countPixels(isStarlight, OPEN_SKY)).toBeGreaterThan(300);
});

test('acceptance 5: full throttle brings the badge, streaks and one warp sound', async ({
  game,
  page,
}) => {
  await game.open();
  await game.fly();
  const asPoints = await game.countPixels(isStarlight, OPEN_SKY);
  await expect(page.getByTestId('hud-warp')).toHaveCount(0);

  await game.setThrottle(1);
  await game.run(READOUT_MS);
  await expect(page.getByTestId('hud-speed')).toHaveText('100%');
  await expect(page.getByTestId('hud-warp')).toHaveText('WARP');
  expect(await game.countPixels(isStarlight, OPEN_SKY)).toBeGreaterThan(1.5 * asPoints);
  await game.run(1500);
  expect(await game.feedbackLog('warp')).toHaveLength(1);
});

test('the game can be played in landscape, with Reduce Motion on', async ({ game, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await game.open();
  await game.fly();
  await game.collect(1);
  expect(await game.hud('prizes')).toBe(1);
});

test('the hints go for good after "Don\'t show again"', async ({ game, page }) => {
  const hints = page.getByText(/^(Steer to\sthe dot|Drag up\sa little)$/).filter({ visible: true });
  await game.open();
  await game.fly();
  await expect(hints).toHaveText([/Steer/]);

  await game.pause();
  await game.tap('How to Play');
  await game.tap("Don't show again");
  await game.relaunch();
  await game.fly();
  await expect(hints).toHaveCount(0);
});

test('after a miss, the player is told to slow down and turn, and then to speed up', async ({
  game,
}) => {
  const cues = async () => (await game.radar()).cues;
  const holdTowardDot = async () => {
    const { right, up } = await game.radar();
    const pt = 45 / Math.hypot(right, up);
    await game.steer(pt * right, -pt * up);
    await game.run(400);
  };
  await game.open();
  await game.fly();
  await game.setThrottle(0.55);
  while (!(await cues()).includes('behind')) await game.run(200);
  for (let glance = 0; glance < 5; glance++) {
    await holdTowardDot();
    expect(await cues()).toContain('slow down');
  }
  await game.setThrottle(0.15);
  await game.run(READOUT_MS);
  expect(await cues()).toContain('slow down and turn');
  await game.chaseUntil(async () => (await cues()).includes('on course'));
  expect(await cues()).toBe(', on course, slow down and turn');
  await game.run(500 + READOUT_MS);
  expect(await cues()).toBe(', on course, speed up');
  await game.setThrottle(1);
  await game.run(1500);
  expect(await game.hud('prizes')).toBe(1);
});

test('How to Play returns to the same paused flight', async ({ game }) => {
  await game.open();
  await game.fly();
  await game.setThrottle(0.5);
  await game.run(1200);
  await game.fingers.lift('right');
  await game.pause();
  const before = await game.radar();

  await game.tap('How to Play');
  await game.run(5000);
  await game.tap('Got it');
  await expect(game.button('Resume')).toBeVisible();
  expect([await game.radar(), await game.hud('time')]).toEqual([before, 1]);

  await game.tap('Resume');
  await game.run(500);
  expect((await game.radar()).distance).toBeLessThan(before.distance);
  expect(await game.countPixels(isStarlight, OPEN_SKY)).toBeGreaterThan(200);
});

test('going to the background pauses, and the time away is not counted', async ({ game, page }) => {
  await game.open();
  await game.fly();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(game.button('Resume')).toBeVisible();
  await page.clock.fastForward(60_000);
  await game.tap('Resume');
  await game.run(1100);
  expect(await game.hud('time')).toBe(1);
});

test('a flight starts without the APIs that a browser keeps for HTTPS', async ({ game, page }) => {
  await page.addInitScript(() => {
    delete Crypto.prototype.randomUUID;
    delete Navigator.prototype.wakeLock;
  });
  await game.open();
  await game.fly();
  await game.pause();
  expect(await game.stored('sessions')).toMatchObject([
    { id: expect.stringMatching(/^[\da-f-]{36}$/) },
  ]);
});

for (const [file, message] of [
  ['stars-*.js', 'Star data could not be loaded — reinstall the app'],
  ['star-atlas.*.png', 'The graphics could not be loaded — restart the game'],
]) {
  test(`without ${file}, Home says so and Fly is disabled`, async ({ game, page }) => {
    await page.route(`**/${file}`, (route) => route.abort());
    await page.goto('/');
    await game.tap('Got it');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(game.button('Fly')).toBeDisabled();
  });
}
