import { expect } from '@playwright/test';

import { manySessions, sessionNumber } from '../test/sessions';

import { test } from './support/test';

const totals = (page) => page.getByTestId(/^total-|^best-/);
const rows = (page) => page.getByTestId('history-row');
const TWO = [sessionNumber(1, { prizes: 2 }), sessionNumber(2, { prizes: 5 })];

async function swipeAway(game, row) {
  const { x, y, width, height } = await row.boundingBox();
  await game.fingers.swipe(
    { x: x + width - 20, y: y + height / 2 },
    { x: x + 60, y: y + height / 2 },
  );
}

test('acceptance 1: How to Play opens once, and then Home shows zero totals', async ({
  game,
  page,
}) => {
  await page.goto('/');
  await expect(game.heading('How to Play')).toBeVisible();
  await game.tap('Got it');
  await expect(totals(page)).toHaveText(['0', '0', '0']);
  await game.relaunch();
  await expect(game.heading('How to Play')).toBeHidden();
});

test('acceptance 11: a swipe deletes after a question, and Clear all empties the list', async ({
  game,
  page,
}) => {
  await game.open({ sessions: TWO });
  await expect(totals(page)).toHaveText(['7', '2', '5']);
  await game.tap('History');
  await swipeAway(game, rows(page).last());
  await game.confirm('Cancel');
  await expect(rows(page)).toContainText(['5 prizes', '2 prizes']);
  await swipeAway(game, rows(page).first());
  await expect(page.getByRole('dialog')).toContainText(/1 Jan 2026, .*\s5 prizes/);
  await game.confirm('Delete');
  await expect(rows(page)).toContainText(['2 prizes']);
  await game.tap('Back');
  await expect(totals(page)).toHaveText(['2', '1', '2']);

  await game.relaunch();
  await game.tap('History');
  await expect(rows(page)).toHaveCount(1);
  await game.tap('Clear all');
  await game.confirm('Clear all');
  await expect(page.getByText('No flights yet — tap Fly to start.')).toBeVisible();
  await game.relaunch();
  await expect(totals(page)).toHaveText(['0', '0', '0']);
});

test('acceptance 12: a flight cut off by a crash is completed with its last save', async ({
  game,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await game.open();
  await game.fly();
  await game.setThrottle(0.2);
  await game.run(13_000);
  const [saved] = await game.stored('sessions');
  expect(saved).toMatchObject({
    status: 'active',
    durationSec: 10,
    distancePc: expect.closeTo(20, 0),
  });

  await game.fingers.cancel();
  // Unlike a reload, a crash gives no chance to save.
  await page.evaluate(() => void (Storage.prototype.setItem = () => undefined));
  await game.relaunch();
  await game.tap('History');
  await expect(rows(page)).toContainText(['10 seconds']);
  expect(await game.stored('sessions')).toEqual([{ ...saved, status: 'completed' }]);
});

test('Session Detail shows every field, and deletes without a swipe', async ({ game, page }) => {
  await game.open({ sessions: TWO });
  await game.tap('History');
  await game.tapOn(rows(page).first());
  for (const text of [
    '1 minute 35 seconds',
    '1234.6 pc',
    '41.3 pc/s',
    '12.3 s',
    'completed',
    'Citalá',
    TWO[1].id,
  ]) {
    await expect(page.getByText(text).filter({ visible: true })).toHaveCount(1);
  }
  await game.tap('Delete');
  await game.confirm('Delete');
  await expect(rows(page)).toContainText(['2 prizes']);
});

test('two rows swiped at once ask one question', async ({ game, page }) => {
  await game.open({ sessions: TWO });
  await game.tap('History');
  const before = [await rows(page).first().boundingBox(), await rows(page).last().boundingBox()];
  for (const [finger, { y }] of before.entries()) await game.fingers.press(finger, 350, y + 30);
  for (let x = 330; x > 100; x -= 20) {
    for (const [finger, { y }] of before.entries()) await game.fingers.move(finger, x, y + 30);
  }
  // Lifted in motion, they would start a fling, and Chromium drops a tap that ends one.
  await page.waitForTimeout(150);
  for (const finger of before.keys()) await game.fingers.lift(finger);
  await expect(page.getByText('Delete this flight?')).toHaveCount(1);
  await game.confirm('Cancel');
  for (const row of await rows(page).all()) {
    await expect.poll(async () => (await row.boundingBox()).x).toBeCloseTo(before[0].x, 0);
  }
});

test('on a short screen, a swipe shows both answers', async ({ game, page }) => {
  await page.setViewportSize({ width: 800, height: 360 });
  const cdp = await page.context().newCDPSession(page);
  const insets = { top: 24, right: 24, bottom: 24, left: 24 };
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await game.open({ sessions: TWO });
  await game.tap('History');
  await swipeAway(game, rows(page).last());
  for (const name of ['Delete', 'Cancel']) {
    await expect(game.button(name)).toBeInViewport({ ratio: 1 });
  }
});

test('a mouse can swipe a row, without opening it', async ({ game, page }) => {
  await game.open({ sessions: TWO });
  await game.tap('History');
  await rows(page)
    .first()
    .hover({ position: { x: 300, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(240, 76, { steps: 10 });
  await page.mouse.up();
  await game.confirm('Cancel');
  await expect(game.heading('History')).toBeVisible();
});

test('a flight that was too short says so, and Fly Again starts afresh', async ({ game, page }) => {
  await game.open();
  await game.fly();
  await game.run(2000);
  await game.end();
  await expect(page.getByRole('alert')).toHaveText('This flight was too short to save.');
  expect(await game.stored('sessions')).toEqual([]);
  await game.fly('Fly Again');
  expect(await game.hud('time')).toBe(0);
});

test('a long history mounts only the rows near the screen, and scrolls by touch', async ({
  game,
  page,
}) => {
  await game.open({ sessions: manySessions(4000) });
  await game.tap('History');
  await expect(rows(page).nth(20)).toBeAttached();
  const newest = await rows(page).first().innerText();
  await game.fingers.swipe({ x: 200, y: 700 }, { x: 200, y: 150 });
  await expect(rows(page).filter({ hasText: newest.split('\n')[0] })).not.toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(70);
});

test('a long history knows its length at any text size, so one scroll reaches its end', async ({
  game,
  page,
}) => {
  const sessions = manySessions(500).with(0, sessionNumber(0, { prizes: 1234, durationSec: 8000 }));
  await game.open({ sessions });
  await game.tap('History');
  const list = page.getByTestId('history-list');
  const length = () => list.evaluate((view) => view.scrollHeight);
  const rowHeight = async () => (await rows(page).first().boundingBox()).height;
  const lengthInRows = async () => (await length()) / (await rowHeight());
  await expect.poll(lengthInRows).toBe(500);

  await page.addStyleTag({ content: '[dir=auto] { font-size: 30px !important }' });
  await expect.poll(rowHeight).toBeGreaterThan(150);
  await expect.poll(lengthInRows).toBe(500);
  await list.evaluate((view) => (view.scrollTop = view.scrollHeight));
  const oldest = rows(page).filter({ hasText: '1234 prizes' });
  await expect(oldest).toBeInViewport({ ratio: 1 });
  expect((await oldest.boundingBox()).height).toBe(await rowHeight());
});
