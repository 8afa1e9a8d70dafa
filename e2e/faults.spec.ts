import { expect } from '@playwright/test';

import { fullHistory, manySessions } from '../test/sessions';

import { gameOn } from './support/game';
import { test } from './support/test';

const notice = (page) => page.getByRole('alert').filter({ visible: true });

const breakWrites = (page) =>
  page.evaluate(() => {
    Storage.prototype.setItem = Storage.prototype.removeItem = () => {
      throw new Error('The disk is full.');
    };
  });

async function expectNotice(page, text) {
  await expect(notice(page)).toContainText(text);
  await expect(notice(page)).toBeInViewport({ ratio: 1 });
}

test('damaged history is kept aside and reported once, and flights are saved', async ({
  game,
  page,
}) => {
  await game.open({ sessions: '[{"id":' });
  await expectNotice(page, 'kept aside');
  await game.fly();
  await game.collect(1);
  await game.end();
  await game.relaunch();
  await expect(page.getByTestId('total-prizes')).toHaveText('1');
  await expect(notice(page)).toHaveCount(0);
  expect(await page.evaluate(() => localStorage['sessions-damaged-1'])).toBe('[{"id":');
});

for (const [how, leave] of [
  ['a reload', (page) => page.reload()],
  ['going Back', (page) => page.goBack()],
  ['closing the tab', (page) => page.close({ runBeforeUnload: true })],
]) {
  test(`${how} saves the flight as it stood`, async ({ game, page, context }) => {
    const observer = await context.newPage();
    await observer.goto('/metadata.json');
    const storedSec = () =>
      observer.evaluate(() => JSON.parse(localStorage.sessions)[0].durationSec);
    await game.open();
    await game.fly();
    await page.clock.fastForward(5000);
    await expect.poll(storedSec).toBe(5);
    await page.clock.fastForward(4000);
    await expect(page.getByTestId('hud-time')).toContainText('9');
    expect(await storedSec()).toBe(5);
    await leave(page);
    await expect.poll(storedSec).toBe(9);
  });
}

test('a second tab, opened in mid-flight, loses neither flight', async ({
  game,
  page,
  context,
}) => {
  await game.open();
  await game.fly();
  await page.clock.fastForward(6000);
  await game.pause();
  await page.clock.resume();

  const otherPage = await context.newPage();
  const other = await gameOn(otherPage);
  await otherPage.goto('/');
  await other.fly();
  await page.clock.fastForward(7000);
  await other.end();

  await game.stopClock();
  await game.tap('Resume');
  await expect(game.button('Resume')).toBeHidden();
  await game.run(100);
  await page.clock.fastForward(3000);
  await game.end();
  expect(await game.stored('sessions')).toMatchObject([
    { status: 'completed', durationSec: 7 },
    { status: 'completed', durationSec: 9 },
  ]);
});

test('a full history says so before the next flight', async ({ game, page }) => {
  await game.open({ sessions: fullHistory() });
  await expectNotice(page, 'History is full');
});

test.describe('a change that cannot be stored is reported where the player is:', () => {
  test.beforeEach(async ({ game, page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await game.open({ sessions: manySessions(30) });
    await breakWrites(page);
  });

  test('a deletion, deep in the list', async ({ game, page }) => {
    await game.tap('History');
    for (let swipe = 0; swipe < 3; swipe++) {
      await game.fingers.swipe({ x: 400, y: 300 }, { x: 400, y: 70 });
    }
    await game.fingers.swipe({ x: 600, y: 200 }, { x: 300, y: 200 });
    await game.confirm('Delete');
    await expectNotice(page, "The deletion couldn't be saved");
  });

  test('a deletion, from the detail screen', async ({ game, page }) => {
    await game.tap('History');
    await game.tapOn(page.getByTestId('history-row').nth(8));
    await game.tap('Delete');
    await game.confirm('Delete');
    await expectNotice(page, "The deletion couldn't be saved");
  });

  test('a setting, and a reset', async ({ game, page }) => {
    await game.tap('Settings');
    await game.tapOn(game.control('slider', 'Steering sensitivity'));
    await expectNotice(page, "Your settings couldn't be saved");
    await game.tap('Reset all data');
    await game.confirm('Reset all data');
    await expectNotice(page, "The deletion couldn't be saved");
  });
});

test.describe('a launch ends in a message when', () => {
  const NO_GAME = 'The game could not be loaded — reload the page';

  test('CanvasKit fails', async ({ page }) => {
    await page.route('**/canvaskit.wasm', (route) => route.abort());
    await page.goto('/');
    await expectNotice(page, NO_GAME);
  });

  for (const [file, message] of [
    ['canvaskit.wasm', NO_GAME],
    ['*400Regular*.ttf', 'The graphics could not be loaded'],
  ]) {
    test(`${file} does not answer, and goes on when it does`, async ({ game, page }) => {
      let arrive;
      const arrival = new Promise((resolve) => (arrive = resolve));
      await page.route(`**/${file}`, (route) => arrival.then(() => route.continue()));
      await page.addInitScript(() => (localStorage.settings = '{}'));
      const asked = page.waitForRequest(`**/${file}`);
      await page.goto('/', { waitUntil: 'commit' });
      await asked;
      await game.run(10_000);
      await expectNotice(page, message);
      arrive();
      await expect(game.button('Fly')).toBeEnabled();
      await expect(page.getByRole('alert')).toHaveCount(0);
    });
  }
});
