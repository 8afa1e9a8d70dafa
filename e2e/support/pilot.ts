import { expect } from '@playwright/test';

import { dragFor, parseRadarLabel } from '../../test/radarLabel';

/** The part of a player that reads the radar and works the two controls. */
export function pilotOf(game, page) {
  const { fingers } = game;
  const stickOrigin = () => ({
    x: page.viewportSize().width / 4,
    y: page.viewportSize().height / 2,
  });

  return {
    throttle: 0,

    radar: async () => parseRadarLabel(await page.getByTestId('radar').getAttribute('aria-label')),

    /** Holds the right thumb down, and moves it to give this throttle. */
    async setThrottle(level) {
      const { width, height } = page.viewportSize();
      const at = (value) => [0.75 * width, 0.5 * height + 110 - 200 * value];
      if (!fingers.isDown('right')) await fingers.press('right', ...at(game.throttle));
      await fingers.move('right', ...at(level));
      game.throttle = level;
    },

    async steer(right, down) {
      const { x, y } = stickOrigin();
      if (!fingers.isDown('left')) await fingers.press('left', x, y);
      await fingers.move('left', x + right, y + down);
    },

    async letGo() {
      if (fingers.isDown('left')) await fingers.lift('left');
    },

    /** Steers toward the dot, and lets go when the radar says "on course". */
    async followRadar() {
      const drag = dragFor(await game.radar());
      await (drag ? game.steer(...drag) : game.letGo());
      await game.run(100);
    },

    async chaseUntil(isDone) {
      for (let glance = 0; !(await isDone()); glance++) {
        expect(glance, 'the chase should end within a minute').toBeLessThan(600);
        await game.followRadar();
      }
      await game.letGo();
    },

    async collect(prizes) {
      await game.setThrottle(0.65);
      await game.chaseUntil(async () => (await game.hud('prizes')) >= prizes);
      await fingers.lift('right');
    },
  };
}
