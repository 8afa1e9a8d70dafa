import { expect } from '@playwright/test';

import { DOUBLE_TAP_MS } from '../src/constants/taps';
import { manySessions } from '../test/sessions';

import { middleOf } from './support/fingers';
import { test } from './support/test';

test.describe('in Settings,', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(async ({ game }) => {
    await game.open();
    await game.tap('Settings');
    await game.heading('Settings').waitFor();
    await game.stopClock();
  });

  test('two thumbs that overlap flip two switches', async ({ game, page }) => {
    const names = ['Sound', 'Haptics'];
    for (const name of names) await game.fingers.pressOn(name, game.control('switch', name));
    for (const name of names) await game.fingers.lift(name);
    await expect(page.getByRole('switch', { checked: true })).toHaveText(['Star labels']);
  });

  test('a drag from a switch scrolls the page, and flips nothing', async ({ game }) => {
    const labels = game.control('switch', 'Star labels');
    const { x, y } = await middleOf(labels);
    await game.fingers.tap({ x, y });
    await game.fingers.swipe({ x, y }, { x, y: y - 100 });
    await expect.poll(async () => (await middleOf(labels)).y).toBeLessThan(y - 50);
    await expect(labels).not.toBeChecked();
  });

  for (const [role, name] of [
    ['heading', 'Settings'],
    ['switch', 'Haptics'],
    ['switch', 'Sound'],
  ]) {
    test(`Sound, a slider and Back work while a thumb rests on ${name}`, async ({ game }) => {
      const { x, y } = await game.control(role, name).boundingBox();
      await game.fingers.press('thumb', x + 10, y + 10);
      for (const control of [
        game.control('switch', 'Sound'),
        game.control('slider', 'Master volume'),
        game.button('Back'),
      ]) {
        await game.fingers.tap(await middleOf(control));
      }
      await expect(game.button('Fly')).toBeVisible();
      await game.fingers.lift('thumb');
      await expect
        .poll(() => game.stored('settings'))
        .toMatchObject({ soundOn: false, hapticsOn: true, volume: 0.5 });
    });
  }
});

test.describe('in flight,', () => {
  test.beforeEach(async ({ game }) => {
    await game.open();
    await game.fly();
  });

  test('every button works while a thumb stays on the glass', async ({ game }) => {
    await game.fingers.press('thumb', 40, 650);
    for (const name of ['Pause', 'How to Play', 'Got it', 'End Session', 'Home']) {
      await game.button(name).waitFor();
      await game.run(DOUBLE_TAP_MS);
      await game.fingers.tap(await middleOf(game.button(name)));
    }
    await expect(game.button('Fly')).toBeVisible();
  });

  test('a slow press pauses too', async ({ game }) => {
    const { x, y } = await game.button('Pause').boundingBox();
    await game.fingers.press('right', x + 20, y + 20);
    await game.run(1000);
    await game.fingers.lift('right');
    await expect(game.button('Resume')).toBeVisible();
  });

  test('End Session does not also press the button that takes its place', async ({
    game,
    page,
  }) => {
    await page.setViewportSize({ width: 240, height: 240 });
    await game.pause();
    const end = await game.button('End Session').boundingBox();
    await game.tap('End Session');
    const home = await game.button('Home').boundingBox();
    expect(Math.abs(home.y - end.y)).toBeLessThan(end.height / 2);
    await page.waitForTimeout(500);
    await expect(game.heading('Session Summary')).toBeVisible();
  });

  test('a palm that lands during a tap on Pause does not cancel it', async ({ game }) => {
    await game.fingers.pressOn('thumb', game.button('Pause'));
    await game.fingers.press('palm', 370, 600);
    await game.fingers.move('palm', 350, 600);
    await game.fingers.lift('thumb');
    await expect(game.button('Resume')).toBeVisible();
  });
});

test('a tap that stops a fling opens no flight', async ({ game, page }) => {
  await game.open({ sessions: manySessions(200) });
  await game.tap('History');
  await page.getByTestId('history-row').nth(20).waitFor();
  await game.stopClock();
  await game.fingers.press('thumb', 200, 700);
  for (let y = 680; y >= 400; y -= 20) {
    await game.fingers.move('thumb', 200, y);
    await game.run(16);
  }
  await game.fingers.lift('thumb');
  await game.fingers.tap({ x: 200, y: 100 });
  await game.run(500);
  await expect(game.heading('History')).toBeVisible();
});
