import { expect } from '@playwright/test';

import { CANVAS_RETRY_MS } from '../src/constants/launch';

import { test } from './support/test';

const VIEWPORT = { width: 320, height: 480 };

test.use({ viewport: VIEWPORT });

test('with WebGL off, the page says that it needs it', async ({
  playwright,
  launchOptions,
  baseURL,
}) => {
  const args = ['--disable-3d-apis'];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  const page = await browser.newPage();
  await page.goto(baseURL);
  await expect(page.getByRole('alert')).toContainText('It needs WebGL');
  await browser.close();
});

test('a lost context pauses the flight, and the sky comes back', async ({ game, page }) => {
  // The nebula starts purple. A lost canvas is white, and a missing one is nearly black.
  const nebulaShare = async () =>
    (await game.countPixels((r, g, b) => r > g + 3 && b > r)) / (VIEWPORT.width * VIEWPORT.height);
  await game.open();
  await game.fly();
  await page.locator('canvas').evaluateAll((canvases) => {
    for (const canvas of canvases) {
      canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext();
    }
  });
  await expect(game.button('Resume')).toBeVisible();
  await game.run(CANVAS_RETRY_MS);
  await game.tap('Resume');
  await expect(game.button('Resume')).toBeHidden();
  await game.run(100);
  expect(await nebulaShare()).toBeGreaterThan(0.5);

  await game.end();
  await game.tap('Home');
  await expect.poll(nebulaShare).toBeGreaterThan(0.2);
});

test('on a first launch, Try Again after a failed frame leads to Home', async ({ game, page }) => {
  await page.goto('/');
  await game.tap('Got it');
  await game.fly();
  await game.steer(30, 0);
  await page.evaluate(() => {
    const { prototype } = window.CanvasKit.Canvas;
    const { drawAtlas } = prototype;
    prototype.drawAtlas = () => {
      prototype.drawAtlas = drawAtlas;
      throw new Error('Out of memory.');
    };
  });
  await game.run(100);
  await expect(page.getByRole('alert')).toContainText('The game could not be drawn');
  await game.letGo();
  await page.clock.resume();
  await game.tap('Try Again');
  await expect(game.button('Fly')).toBeEnabled();
});
