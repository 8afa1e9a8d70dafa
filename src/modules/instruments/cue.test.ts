import { controlsAt } from '@bench/thumbs';
import { flightToward, flownFor, fromStart } from '@test/flying';

import { cueOf } from './cue';

function cueAfter(seconds, throttle, prizes) {
  const flight = flightToward(fromStart({ z: 80 }));
  const start = { ...flight, stats: { ...flight.stats, prizes } };
  return cueOf(flownFor(start, controlsAt(throttle), seconds));
}

test('ON COURSE stays for the first three prizes, and from the fourth fades after a second', () => {
  expect(cueAfter(5, 0.5, 2)).toEqual({ name: 'onCourse', alpha: 1 });
  expect([0.95, 1.15, 1.35].map((seconds) => cueAfter(seconds, 0.5, 3))).toEqual([
    { name: 'onCourse', alpha: 1 },
    { name: 'onCourse', alpha: expect.closeTo(0.5, 1) },
    null,
  ]);
});

test('SPEED UP leaves a drifting player alone, and stays while the ship is stopped', () => {
  expect([cueAfter(1.9, 0.1, 0), cueAfter(2.4, 0.1, 0), cueAfter(9, 0, 9)]).toEqual([
    { name: 'speedUp', alpha: 1 },
    null,
    { name: 'speedUp', alpha: 1 },
  ]);
});
