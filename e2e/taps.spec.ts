import { expect } from '@playwright/test';

import { manySessions } from '../test/sessions';

import { middleOf } from './support/fingers';
import { test } from './support/test';

const TALL = { width: 412, height: 915 };
const WIDE = { width: 844, height: 390 };

async function expectWithin(control, { x, y }) {
  const box = await control.boundingBox();
  expect(Math.abs(box.x + box.width / 2 - x)).toBeLessThan(box.width / 2);
  expect(Math.abs(box.y + box.height / 2 - y)).toBeLessThan(box.height / 2);
}

/** Taps twice, 150 ms apart, on a spot where `next` takes the place of `first`. */
async function doubleTap(game, first, next, spot) {
  await first.waitFor();
  await game.stopClock();
  spot ??= await middleOf(first);
  await expectWithin(first, spot);
  await game.fingers.tap(spot);
  await expect(next).toBeVisible();
  await game.run(150);
  await expectWithin(next, spot);
  await game.fingers.tap(spot);
  await game.run(500);
}

test('taps on Reset all data, at any pace, leave the question open', async ({ game, page }) => {
  await page.setViewportSize(TALL);
  await game.open({ sessions: manySessions(12) });
  await game.tap('Settings');
  const spot = await middleOf(game.button('Reset all data'));
  await game.stopClock();
  for (const waitMs of [260, 260, 470, 2000]) {
    await game.fingers.tap(spot);
    await expect(game.heading('Reset the game?')).toBeVisible();
    await game.run(waitMs);
  }
  expect(await game.stored('sessions')).toHaveLength(12);
});

test('Back, tapped twice 350 ms apart, goes from a detail to Home', async ({ game, page }) => {
  await game.open({ sessions: manySessions(1) });
  await game.tap('History');
  await game.tapOn(page.getByTestId('history-row'));
  await game.stopClock();
  for (const screen of ['Session Detail', 'History']) {
    await expect(game.heading(screen)).toBeVisible();
    await game.run(350);
    await game.fingers.tap(await middleOf(game.button('Back')));
  }
  await expect(game.button('Fly')).toBeVisible();
});

test.describe('a double tap', () => {
  test('on Got it stays on Home', async ({ game, page }) => {
    await page.goto('/');
    await doubleTap(game, game.button('Got it'), game.button('Settings'));
    await expect(game.button('Fly')).toBeVisible();
  });

  test("on the summary's Home stays on Home", async ({ game }) => {
    await game.open();
    await game.fly();
    await game.end();
    await doubleTap(game, game.button('Home'), game.button('Settings'));
    await expect(game.button('Fly')).toBeVisible();
  });

  test("on a dialog's Delete opens no other flight", async ({ game, page }) => {
    await game.open({ sessions: manySessions(12) });
    await game.tap('History');
    await game.tapOn(page.getByTestId('history-row').first());
    await game.tap('Delete');
    const confirm = page.getByRole('dialog').getByRole('button', { name: 'Delete' });
    await doubleTap(
      game,
      confirm,
      page.getByTestId('history-row').first().locator('xpath=ancestor::*[count(*) > 5][1]'),
    );
    await expect(game.heading('History')).toBeVisible();
    expect(await game.stored('sessions')).toHaveLength(11);
  });

  for (const [role, name, button, size] of [
    ['switch', 'Invert pitch', 'Settings', WIDE],
    ['slider', 'Master volume', 'Settings', { width: 844, height: 480 }],
  ]) {
    test(`on Settings leaves ${name} alone`, async ({ game, page }) => {
      await page.setViewportSize(size);
      await game.open();
      const spot = { x: 560, y: (await middleOf(game.button(button))).y };
      await doubleTap(game, game.button(button), game.control(role, name), spot);
      expect(await game.stored('settings')).toEqual({});
    });
  }
});

test.describe('while paused', () => {
  test.beforeEach(async ({ game }) => {
    await game.open();
    await game.fly();
    await game.pause();
  });

  for (const other of ['End Session', 'Resume']) {
    test(`How to Play wins when it is lifted before ${other}`, async ({ game }) => {
      for (const name of ['How to Play', other]) {
        await game.fingers.pressOn(name, game.button(name));
      }
      await game.fingers.lift('How to Play');
      await game.fingers.lift(other);
      await game.run(2000);
      await game.tap('Got it');
      expect(await game.hud('time')).toBe(0);
      await game.tap('End Session');
      await game.tap('Home');
      await expect(game.button('Fly')).toBeVisible();
    });
  }

  test('a thumb put down outside the panel works after Resume', async ({ game }) => {
    await game.fingers.press('right', 300, 760);
    await game.fingers.tap(await middleOf(game.button('Resume')));
    await expect(game.button('Resume')).toBeHidden();
    await game.run(200);
    for (const y of [750, 700, 660]) await game.fingers.move('right', 300, y);
    await game.run(200);
    expect(await game.hud('speed')).toBeGreaterThan(15);
  });

  test('a panel that overflows scrolls, by "More below" and by a drag', async ({ game, page }) => {
    await page.setViewportSize({ width: 320, height: 190 });
    await page.clock.resume();
    await expect(game.button('How to Play')).not.toBeInViewport({ ratio: 0.5 });
    await game.tapOn(page.getByText('More below').filter({ visible: true }));
    await expect(game.button('How to Play')).toBeInViewport({ ratio: 1 });
    await expect(game.button('End Session')).not.toBeInViewport({ ratio: 1 });
    await game.fingers.swipe({ x: 160, y: 105 }, { x: 160, y: 0 });
    await expect(game.button('End Session')).toBeInViewport({ ratio: 1 });
  });
});
