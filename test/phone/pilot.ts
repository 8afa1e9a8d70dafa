import { screen } from '@testing-library/react-native';

import { dragFor, parseRadarLabel } from '../radarLabel';

import { device } from './device';
import { settle } from './settle';
import { toUI } from './uiRuntime';

const FRAME_MS = 1000 / 30;
/** The fingers on the flight controls. */
export const touches = new Map();

const fingersOn = (wanted) => [...touches.values()].filter(({ zone }) => zone === wanted);
const send = (event, { zone, ...touch }) =>
  toUI(device.pans[zone][event])(toUI({ changedTouches: [touch] }));

/** The part of a player that flies. */
export const pilot = {
  /** Moves a finger to this offset from where it landed. */
  drag(zone, x, y, finger = 'thumb') {
    const key = `${zone} ${finger}`;
    if (!touches.has(key)) {
      // As on both systems, a finger takes the lowest id that is free.
      const taken = fingersOn(zone).map(({ id }) => id);
      const id = [0, 1, 2, 3].find((free) => !taken.includes(free));
      touches.set(key, { zone, id, x: 100, y: 500 });
      send('onTouchesDown', touches.get(key));
    }
    send('onTouchesMove', Object.assign(touches.get(key), { x: 100 + x, y: 500 + y }));
  },

  lift(zone, finger = 'thumb') {
    const touch = touches.get(`${zone} ${finger}`);
    if (!touches.delete(`${zone} ${finger}`)) return;
    send('onTouchesUp', touch);
    if (fingersOn(zone).length === 0) toUI(device.pans[zone].onFinalize)();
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
  radar: () => screen.getByTestId('radar', { includeHiddenElements: true }).props['aria-label'],

  /** The prize's direction in degrees, as the radar's label gives it. */
  bearing() {
    const { right, up } = parseRadarLabel(pilot.radar());
    return { right, up };
  },

  /** Steers toward the dot, and lets go when the radar says "on course". */
  async chaseUntil(isDone) {
    for (let glance = 0; glance < 400 && !isDone(); glance++) {
      const drag = dragFor(parseRadarLabel(pilot.radar()));
      if (drag) pilot.drag('steer-zone', ...drag);
      else pilot.lift('steer-zone');
      await pilot.fly(0.1);
    }
    pilot.lift('steer-zone');
  },

  async aim() {
    await pilot.chaseUntil(() => pilot.radar().includes('on course'));
    expect(pilot.radar()).toContain('on course');
  },

  async collect(prizes) {
    pilot.drag('throttle-zone', 0, -130);
    await pilot.chaseUntil(() => pilot.hud('prizes') >= prizes);
    expect(pilot.hud('prizes')).toBe(prizes);
  },
};
