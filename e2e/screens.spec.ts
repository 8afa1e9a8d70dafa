import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { manySessions } from '../test/sessions';

import { test } from './support/test';

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
];

/** A browser has no system text size, so this scales each text as a phone would. */
function scaleText(factor) {
  const scaled = new WeakSet();
  new MutationObserver(() => {
    for (const text of document.querySelectorAll('[dir="auto"]')) {
      if (scaled.has(text)) continue;
      scaled.add(text);
      text.style.fontSize = `${factor * parseFloat(getComputedStyle(text).fontSize)}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** What is wrong with each control and text, once it has been scrolled into view. */
function layoutFaults(insets) {
  const CONTROL = '[role=button], [role=switch], [role=slider]';
  const root = document.querySelector('[role=dialog]') ?? document;
  const parts = [...root.querySelectorAll(`${CONTROL}, [dir="auto"]`)].filter(
    (part) => part.checkVisibility() && !part.closest('[aria-hidden=true]'),
  );
  const faults = parts.flatMap((part) => {
    part.scrollIntoView({ block: 'nearest' });
    const { left, top, right, bottom, width, height } = part.getBoundingClientRect();
    const isControl = part.matches(CONTROL);
    const isTall = !isControl && height > 150;
    const checks = {
      'is under 44 pt': isControl && Math.min(width, height) < 44,
      'is cut at the side': left < insets.left - 1 || right > innerWidth - insets.right + 1,
      'is out of reach':
        !isTall && (top < insets.top - 1 || bottom > innerHeight - insets.bottom + 1),
      overflows: !isControl && part.scrollWidth > part.clientWidth + 1,
    };
    const name = part.ariaLabel ?? part.textContent;
    return Object.keys(checks)
      .filter((check) => checks[check])
      .map((check) => `"${name}" ${check}`);
  });
  document.querySelectorAll('div').forEach((view) => (view.scrollTop = 0));
  return faults;
}

async function visitEveryScreen(game, page, inspect) {
  await game.open({ sessions: manySessions(3) });
  await inspect('home');
  await game.tap('How to Play');
  await inspect('how-to-play');
  await game.tap('Got it');
  await game.tap('Settings');
  await inspect('settings');
  await game.tap('Reset all data');
  await inspect('question');
  await game.confirm('Cancel');
  await game.tap('Back');
  await game.tap('History');
  await inspect('history');
  await game.tapOn(page.getByTestId('history-row').first());
  await inspect('detail');
  await game.tap('Back');
  await expect(game.heading('History')).toBeVisible();
  await game.tap('Back');
  await game.tap('Fly');
  await expect(page.getByTestId('radar')).toBeVisible();
  await game.run(400);
  await inspect('flight');
  await game.tap('Pause');
  await inspect('pause');
  await game.tap('End Session');
  await inspect('summary');
}

for (const { width, height, insets } of PHONES) {
  for (const textScale of [1, 2]) {
    test(`every screen fits ${width}×${height} with text at ${textScale}00%`, async ({
      game,
      page,
    }) => {
      await page.setViewportSize({ width, height });
      const cdp = await page.context().newCDPSession(page);
      await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.addInitScript(scaleText, textScale);
      await visitEveryScreen(game, page, async (screen) => {
        await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
        expect.soft(await page.evaluate(layoutFaults, insets), screen).toEqual([]);
      });
    });
  }
}

test('axe finds nothing serious on any screen', async ({ game, page }) => {
  await visitEveryScreen(game, page, async (screen) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        screen,
      )
      .toEqual([]);
  });
});

test('a page says that more lies below, until its end is in view', async ({ game, page }) => {
  const moreBelow = page.getByText('More below').filter({ visible: true }).locator('..');
  await page.setViewportSize({ width: 844, height: 390 });
  await game.open();
  await expect(moreBelow).toHaveCount(0);
  await game.tap('How to Play');
  await expect(moreBelow).toHaveCSS('opacity', '1');
  await page.mouse.move(422, 200);
  await page.mouse.wheel(0, 5000);
  await expect(moreBelow).toHaveCSS('opacity', '0');
});
