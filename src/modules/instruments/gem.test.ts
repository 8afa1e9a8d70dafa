import { assert, constantFrom, pre, property } from 'fast-check';

import { screenDistance } from '@/models/viewport';
import { LANDSCAPE, PORTRAIT } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';
import { between, camera } from '@test/arbitraries';
import { flightToward, flownFor, fromStart, hold, seenFrom } from '@test/flying';
import { viewpointOf } from '@test/viewpoint';

import { gemIn } from './gem';
import { NO_INSTRUMENTS, updateInstruments } from './instruments';

const aged = (flight, sec = 9) => ({ ...flight, stats: { ...flight.stats, elapsedSec: sec } });
const gemOf = (flight, ageSec) => gemIn(viewpointOf(flight.camera), aged(flight, ageSec), 1);

/** Every frame of holding each of the controls for its seconds, until the prize is collected. */
function framesOf(local, moves, layout = PORTRAIT) {
  const frames = [{ flight: aged(flightToward(fromStart(local))), ...NO_INSTRUMENTS }];
  for (const [controls, seconds] of moves) {
    for (const { flight } of hold(frames.at(-1).flight, controls, seconds)) {
      const last = frames.at(-1);
      const viewpoint = viewpointOf(flight.camera, layout);
      const step = { before: last.flight, flight, elapsedSec: 1 / 60, viewpoint, layout };
      frames.push({ flight, ...updateInstruments(last, step) });
    }
  }
  return frames.slice(1).filter(({ flight }) => flight.stats.prizes === 0);
}

test("with the aim point inside the gem's ring, letting go collects", () => {
  const miss = between(-1.8, 1.8);
  assert(
    property(camera(300), miss, miss, between(1.6, 80), (from, x, y, z) => {
      const flight = flightToward(seenFrom(from, { x, y, z }), from);
      const { at, ringPt } = gemOf(flight);
      pre(screenDistance(at, PORTRAIT.viewport.centre) < ringPt);
      expect(flownFor(flight, controlsAt(1), 1.7, { hertz: 20 }).stats.prizes).toBeGreaterThan(0);
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['from afar', { x: 1, z: 25 }, 0.5, 21.1],
  ['when it will be missed', { x: 1.5, z: 9 }, 0.5, 158.25],
  ['from a ship at rest', { x: 1, z: 5 }, 0, 84.4],
])('%s, it is drawn exactly where it is', (_, local, throttle, offsetPt) => {
  const { gem } = framesOf(local, [[controlsAt(throttle), 0.4]]).at(-1);
  expect(gem.at.x - 195).toBeCloseTo(offsetPt);
});

test.each([
  ['stops', 0],
  ['crawls on', 0.2],
])(
  'when the ship %s 5 pc short and turns gently, it is released over 0.3 s or more',
  (_, throttle) => {
    const frames = framesOf({ x: 1, z: 20 }, [
      [controlsAt(0.5), 1.2],
      [controlsAt(throttle, { x: -15, y: 0 }), 1.3],
    ]).slice(72);
    const shares = frames.map(({ gemOffsetShare }) => gemOffsetShare);
    const releaseFrames = shares.indexOf(1) - shares.lastIndexOf(Math.min(...shares));
    const steps = frames.slice(1).map(({ gem }, at) => screenDistance(gem.at, frames[at].gem.at));
    expect(releaseFrames / 60).toBeGreaterThanOrEqual(0.3);
    expect(Math.max(...steps)).toBeLessThan(12);
    for (const { gem } of frames.filter(({ flight }) => !flight.radar.isOnCourse)) {
      expect(screenDistance(gem.at, PORTRAIT.viewport.centre)).toBeGreaterThan(gem.ringPt);
    }
  },
);

test('on course, it comes into the middle of the view with no jump, growing all the way', () => {
  assert(
    property(
      between(0, 1.19),
      between(0, 7),
      constantFrom(PORTRAIT, LANDSCAPE),
      (pc, side, layout) => {
        const local = { x: pc * Math.cos(side), y: pc * Math.sin(side), z: 20 };
        const gems = framesOf(local, [[controlsAt(0.55), 1.4]], layout).map(({ gem }) => gem);
        const offCentre = gems.map(({ at }) => screenDistance(at, layout.viewport.centre));
        expect(Math.max(...offCentre)).toBeLessThan(390 / 6);
        expect(offCentre.at(-1)).toBeLessThan(15);
        gems.slice(1).forEach((gem, at) => {
          expect(screenDistance(gem.at, gems[at].at)).toBeLessThan(3);
          expect(gem.halfHeightPt).toBeGreaterThan(gems[at].halfHeightPt);
        });
        expect(gems.at(-1).halfHeightPt).toBeLessThan(72);
      },
    ),
    { numRuns: 20 },
  );
});

test('a new one grows from nothing in half a second', () => {
  const flight = flightToward(fromStart({ z: 60 }));
  const [born, soon, grown, later] = [0, 0.1, 0.5, 3].map((age) => gemOf(flight, age).ringPt);
  expect([born, grown]).toEqual([0, later]);
  expect(soon / grown).toBeCloseTo(0.5, 1);
});
