import { expect } from '@playwright/test';

import { manySessions } from '../test/sessions';

import { middleOf } from './support/fingers';
import { test } from './support/test';

const SIRIUS_LABEL = { x: 45, y: 528, width: 52, height: 20 };
const isText = (red, green) => red > 130 && green > 130;

/** Changes settings on their screen, relaunches, and takes off. */
async function flyAfter(game, change) {
  await game.open();
  await game.tap('Settings');
  await change();
  await game.relaunch();
  await game.fly();
}

async function slide(game, page, name, from, to) {
  const { x, y, width, height } = await page.getByRole('slider', { name }).boundingBox();
  const at = (share) => ({ x: x + share * width, y: y + height / 2 });
  await game.fingers.swipe(at(from), at(to));
}

const toggle = (game, name) => game.tapOn(game.control('switch', name));

for (const [off, on, name] of [
  ['chime', 'vibration', 'Sound'],
  ['vibration', 'chime', 'Haptics'],
]) {
  test(`with ${name} off, a collection has its ${on} and no ${off}`, async ({ game }) => {
    await flyAfter(game, () => toggle(game, name));
    await game.collect(1);
    expect([(await game.feedbackLog(off)).length, (await game.feedbackLog(on)).length]).toEqual([
      0, 1,
    ]);
  });
}

test('acceptance 8: Sirius is labelled, unless Star labels is off', async ({ game, page }) => {
  const textPixelsAfter = async (change) => {
    await flyAfter(game, change);
    await game.run(400);
    const count = await game.countPixels(isText, SIRIUS_LABEL);
    await page.clock.resume();
    return count;
  };
  expect(await textPixelsAfter(() => undefined)).toBeGreaterThan(50);
  expect(await textPixelsAfter(() => toggle(game, 'Star labels'))).toBeLessThan(15);
});

test('with Invert pitch on, dragging up drops the nose', async ({ game }) => {
  await flyAfter(game, () => toggle(game, 'Invert pitch'));
  const before = await game.radar();
  await game.steer(0, -50);
  await game.run(600);
  expect((await game.radar()).up).toBeGreaterThan(before.up + 10);
});

test('the sliders set the volume and the rate of turn', async ({ game, page }) => {
  await flyAfter(game, async () => {
    await slide(game, page, 'Master volume', 0.8, 0.5);
    await slide(game, page, 'Steering sensitivity', 0.33, 1);
    await expect(page.getByText(/^(50%|2\.0×)$/)).toHaveCount(2);
  });
  expect(await game.feedbackLog('ambient')).toMatchObject([{ volume: expect.closeTo(0.1) }]);
  const before = await game.radar();
  await game.steer(50, 0);
  await game.run(1000);
  expect(before.right - (await game.radar()).right).toBeGreaterThan(55);
});

test('a scroll that starts on a slider scrolls the page, and a tap or a key moves the slider', async ({
  game,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await game.open();
  await game.tap('Settings');
  const volume = game.control('slider', 'Master volume');
  const { x, y, height } = await volume.boundingBox();
  await game.fingers.swipe({ x: x + 20, y: y + height / 2 }, { x: x + 8, y: y - 120 });
  await expect.poll(async () => (await volume.boundingBox()).y).toBeLessThan(y - 80);
  await expect(volume).toHaveAttribute('aria-valuetext', '80%');
  await game.tapOn(volume);
  await volume.press('ArrowRight');
  await expect(volume).toHaveAttribute('aria-valuetext', '55%');
});

test('a scroll at a slant leaves the slider that it starts on alone', async ({ game, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await game.open();
  await game.tap('Settings');
  await game.run(500);
  const slider = game.control('slider', 'Steering sensitivity');
  const scroller = page.getByTestId('scroller').filter({ visible: true });
  const { y } = await middleOf(slider);
  // The second starts on the knob.
  for (const [x, right, steps] of [
    [240, 70, 12],
    [115, 110, 40],
    [280, -120, 4],
  ]) {
    await scroller.evaluate((view) => (view.scrollTop = 0));
    await game.fingers.swipe({ x, y }, { x: x + right, y: y - 140 }, steps);
    await expect.poll(() => scroller.evaluate((view) => view.scrollTop)).toBeGreaterThan(40);
    await expect(slider).toHaveAttribute('aria-valuetext', '1.0×');
  }
});

test('Reset all data asks, and then clears history and settings', async ({ game, page }) => {
  await game.open({ sessions: manySessions(2), settings: { soundOn: false } });
  await game.tap('Settings');
  await game.tap('Reset all data');
  await game.confirm('Cancel');
  await expect(page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  await game.tap('Reset all data');
  await game.confirm('Reset all data');
  await expect(page.getByTestId('total-sessions')).toHaveText('0');
  await game.tap('Settings');
  await expect(page.getByRole('switch', { name: 'Sound' })).toBeChecked();
  expect([await game.stored('sessions'), await game.stored('settings')]).toEqual([[], null]);
});
