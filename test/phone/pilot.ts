import { screen } from '@testing-library/react-native';

import { device } from './device';
import { settle } from './settle';
import { toUI } from './uiRuntime';

const FRAME_MS = 1000 / 30;
/** The fingers on the flight controls. */
export const touches = new Map();

/** The part of a player that flies. */
export const pilot = {
  /** Moves a thumb to this offset from where it landed. */
  drag(zone, x, y) {
    const { onBegin, onUpdate } = device.pans[zone];
    if (!touches.has(zone)) toUI(onBegin)({ x: 100, y: 500 });
    const last = touches.get(zone) ?? { x: 0, y: 0 };
    touches.set(zone, { x, y });
    toUI(onUpdate)({ changeX: x - last.x, changeY: y - last.y });
  },

  lift(zone) {
    if (touches.delete(zone)) toUI(device.pans[zone].onFinalize)();
  },

  async fly(seconds, frameMs = FRAME_MS) {
    for (let frame = 0; frame < Math.round((1000 * seconds) / frameMs); frame++) {
      await settle(() => {
        for (const frames of device.frameCallbacks) {
          frames.run({ timeSincePreviousFrame: frames.hasRun ? frameMs : null });
          frames.hasRun = true;
        }
      });
    }
  },

  hud: (name) => parseInt(screen.getByTestId(`hud-${name}`).props.children, 10),
  radar: () => screen.getByTestId('radar').props['aria-label'],

  async collect(prizes) {
    pilot.drag('throttle-zone', 0, -130);
    for (let glance = 0; glance < 400 && pilot.hud('prizes') < prizes; glance++) {
      const [, yaw, side, pitch, level] = /(\d+) degrees (\w+), (\d+) degrees (\w+)/.exec(
        pilot.radar(),
      );
      if (pilot.radar().includes('on course')) pilot.lift('steer-zone');
      else
        pilot.drag(
          'steer-zone',
          (side === 'right' ? 5 : -5) * yaw,
          (level === 'up' ? -5 : 5) * pitch,
        );
      await pilot.fly(0.1);
    }
    pilot.lift('steer-zone');
    expect(pilot.hud('prizes')).toBe(prizes);
  },
};
