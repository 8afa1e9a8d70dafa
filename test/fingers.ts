import { NO_TOUCHES, thumbsOf, withZone } from '@/modules/flight/touchState';
import { afterRotation, land, lift, move } from '@/modules/flight/zone';

/** Speeds of a finger, in points a second. */
export const [CREEP, SLOW, BRISK] = [3.5, 8, 200];

/** Works one control. Fingers have names, and move a point at a time as real ones do. */
export function zone(name) {
  const places = {};
  let timeSec = 0;
  const send = (change, id) => {
    const next = change(self.state[name], { id, ...places[id], timeSec });
    self.state = withZone(self.state, name, next, self.isPaused);
    return self;
  };
  const self = {
    state: NO_TOUCHES,
    isPaused: false,
    land(id, x = 100, y = 500) {
      places[id] = { x, y };
      return send(land, id);
    },
    drag(id, right, down, speed = BRISK) {
      const [from, length] = [places[id], Math.hypot(right, down)];
      const steps = Math.ceil(length);
      for (let step = 1; step <= steps; step++) {
        places[id] = { x: from.x + (right * step) / steps, y: from.y + (down * step) / steps };
        timeSec += length / steps / speed;
        send(move, id);
      }
      return self;
    },
    wait(seconds) {
      timeSec += seconds;
      return self;
    },
    rotate() {
      for (const [id, { x, y }] of Object.entries(places)) places[id] = { x: y, y: 390 - x };
      return send(afterRotation);
    },
    lift: (id) => send(lift, id),
    offset: () => thumbsOf(self.state).stick?.offset ?? null,
    throttle: () => thumbsOf(self.state).throttle,
  };
  return self;
}
