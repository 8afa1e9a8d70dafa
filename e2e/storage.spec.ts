import { expect } from '@playwright/test';

import { manySessions, sessionNumber } from '../test/sessions';

import { test } from './support/test';

const flightCount = (page) => page.getByTestId('total-sessions');

const spareIn = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval').objectStore('keyval');
    return JSON.parse((await resultOf(store.get('sessions-spare'))) ?? '[]');
  });

async function deleteNewest(game, page) {
  await game.tap('History');
  await game.tapOn(page.getByTestId('history-row').first());
  await game.tap('Delete');
  await game.confirm('Delete');
}

test('a flight that localStorage never put on disk is restored from IndexedDB', async ({
  game,
  page,
}) => {
  await game.open({ sessions: manySessions(2) });
  await page.evaluate(() => void (Storage.prototype.setItem = () => undefined));
  await game.fly();
  await page.clock.fastForward(6000);
  await game.end();
  await expect.poll(() => spareIn(page)).toHaveLength(3);
  expect(await game.stored('sessions')).toHaveLength(2);
  await game.relaunch();
  await expect(flightCount(page)).toHaveText('3');
  expect(await game.stored('sessions')).toEqual(await spareIn(page));
});

test('a deletion and a reset reach IndexedDB, so nothing comes back', async ({ game, page }) => {
  await game.open({ sessions: manySessions(3) });
  await deleteNewest(game, page);
  await expect.poll(() => spareIn(page)).toEqual(manySessions(2));
  await game.relaunch();
  await expect(flightCount(page)).toHaveText('2');
  await game.tap('Settings');
  await game.tap('Reset all data');
  await game.confirm('Reset all data');
  await expect.poll(() => spareIn(page)).toEqual([]);
  expect([await game.stored('sessions'), await game.stored('settings')]).toEqual([[], null]);
});

for (const [how, takeAway] of [
  ['lacks', () => Object.defineProperty(window, 'indexedDB', { value: undefined })],
  [
    'forbids',
    () => {
      IDBFactory.prototype.open = () => {
        throw new DOMException('Access is denied.', 'SecurityError');
      };
    },
  ],
]) {
  test(`a browser that ${how} IndexedDB deletes with no notice`, async ({ game, page }) => {
    await page.addInitScript(takeAway);
    await game.open({ sessions: manySessions(3) });
    await deleteNewest(game, page);
    await game.run(6000);
    expect(await game.stored('sessions')).toEqual(manySessions(2));
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
}

test('a flight that another tab left unfinished counts at once', async ({
  game,
  page,
  context,
}) => {
  await game.open();
  const other = await context.newPage();
  await other.goto('/metadata.json');
  const unfinished = JSON.stringify([sessionNumber(0, { status: 'active', prizes: 9 })]);
  await other.evaluate((text) => void (localStorage.sessions = text), unfinished);
  await expect(page.getByTestId('best-session')).toHaveText('9');
});

test('returning to the tab reads what it missed, and a key that has gone loses nothing', async ({
  game,
  page,
}) => {
  // A page gets no event for its own writes.
  const returnTo = (items) =>
    page.evaluate((stored) => {
      localStorage.clear();
      Object.assign(localStorage, stored);
      document.dispatchEvent(new Event('visibilitychange'));
    }, items);
  await game.open();
  await returnTo({ sessions: JSON.stringify(manySessions(3)) });
  await expect(flightCount(page)).toHaveText('3');
  await returnTo({});
  await deleteNewest(game, page);
  expect(await game.stored('sessions')).toEqual(manySessions(2));
});
