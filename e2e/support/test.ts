import { test as base, expect } from '@playwright/test';

import { gameOn } from './game';

/** Records each sound that starts, and each vibration. */
function recordFeedback() {
  window.feedbackLog = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.feedbackLog.push({ name: /sounds\/(\w+)/.exec(this.src)[1], volume: this.volume });
    return play.call(this);
  };
  navigator.vibrate = () => window.feedbackLog.push({ name: 'vibration' }) > 0;
}

/**
 * Every test also fails on an uncaught error, on a gesture that is used after its view has gone, or
 * on a request that leaves the page's origin.
 */
export const test = base.extend({
  game: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on(
      'console',
      (line) => /No handler for tag/.test(line.text()) && faults.push(line.text()),
    );
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL)
        faults.push(`Outside request: ${request.url()}`);
    });
    await page.addInitScript(recordFeedback);
    await page.clock.install();
    await run(await gameOn(page));
    expect(faults).toEqual([]);
  },
});
