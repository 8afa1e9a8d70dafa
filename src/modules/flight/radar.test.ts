import { assert, constantFrom, pre, property } from 'fast-check';

import { START_CAMERA } from '@/models/camera';
import { length } from '@/models/vec3';
import { controlsAt } from '@bench/thumbs';
import { between, camera, vector } from '@test/arbitraries';
import { flightToward, flownFor, fromStart, hold, seenFrom } from '@test/flying';

import { advancePulse, centreMarkOf, readRadar, wholeParsecs } from './radar';
import { radarLabel } from './radarLabel';

const read = (local, previous = null, speed = 0) =>
  readRadar({ ...START_CAMERA, speed }, fromStart(local), previous, 0);
const offset = vector(80).filter((local) => length(local) > 2);
const radius = ({ dot }) => Math.hypot(dot.x, dot.y);
const aimError = ({ yawRad, pitchRad }) => Math.acos(Math.cos(yawRad) * Math.cos(pitchRad));

describe('the dot', () => {
  test('is at sin(yaw)·cos(pitch), −sin(pitch) when ahead, and on the rim when behind', () => {
    assert(
      property(camera(300), offset, (from, local) => {
        const radar = readRadar(from, seenFrom(from, local), null, 0);
        const x = Math.sin(radar.yawRad) * Math.cos(radar.pitchRad);
        const y = -Math.sin(radar.pitchRad);
        const stretch = local.z < 0 ? 1 / Math.hypot(x, y) : 1;
        pre(Math.abs(local.z) > 1e-6);
        expect(radar.isBehind).toBe(local.z < 0);
        expect(radar.dot).toEqual({
          x: expect.closeTo(x * stretch, 6),
          y: expect.closeTo(y * stretch, 6),
        });
        expect(radius(radar)).toBeLessThanOrEqual(1 + 1e-9);
      }),
    );
  });

  test.each([
    ['the side', { x: 100, y: 0 }],
    ['overhead', { x: 0, y: 100 }],
  ])('moves without a jump through 90° at %s', (_, drag) => {
    const steps = hold(flightToward(fromStart({ x: 3, y: 3, z: 60 })), controlsAt(0, drag), 2.2);
    const dots = steps.map(({ flight }) => flight.radar.dot);
    const jumps = dots
      .slice(1)
      .map((dot, at) => Math.hypot(dot.x - dots[at].x, dot.y - dots[at].y));
    expect(steps.at(-1).flight.radar.isBehind).toBe(true);
    expect(Math.max(...jumps)).toBeLessThan(0.025);
  });

  test('keeps its last side when the prize is dead astern', () => {
    const left = read({ x: -1, z: -50 });
    expect(read({ x: 1e-9, z: -50 }, left).dot).toEqual({
      x: expect.closeTo(-1),
      y: expect.closeTo(0),
    });
    expect(radius(read({ z: -50 }))).toBeCloseTo(1);
  });

  test('dragging toward it always reduces the error', () => {
    assert(
      property(camera(300), offset, between(0.5, 2), (from, local, sensitivity) => {
        const flight = flightToward(seenFrom(from, local), from);
        const { x, y } = flight.radar.dot;
        const after = flownFor(
          flight,
          controlsAt(0, { x: 200 * x, y: 200 * y }, { sensitivity }),
          1 / 60,
        );
        expect(aimError(after.radar)).toBeLessThan(aimError(flight.radar));
      }),
    );
  });
});

describe('distance', () => {
  test('acceptance 6: from 60 pc the dot goes red, yellow at 50 and green under 15, pulsing faster', () => {
    const flights = hold(flightToward(fromStart({ z: 60 })), controlsAt(0.2), 28).map(
      ({ flight }) => flight,
    );
    const firstIn = (band) => flights.find(({ radar }) => radar.band === band).radar.distancePc;
    expect(['far', 'closer', 'near'].map(firstIn)).toEqual(
      [60, 50, 15].map((pc) => expect.closeTo(pc, 1)),
    );

    const advances = flights
      .slice(1)
      .map(({ pulsePhase }, at) => (pulsePhase - flights[at].pulsePhase + 1) % 1);
    expect(advances.every((advance, at) => at === 0 || advance >= advances[at - 1] - 1e-9)).toBe(
      true,
    );
    expect(advances.at(-1)).toBeGreaterThan(4 * advances[0]);
  });

  test.each([
    [100, 2],
    [25, 0.5],
    [5, 0.25],
  ])('at %d pc the rings repeat every %d s', (distancePc, periodSec) => {
    expect(advancePulse(0, distancePc, periodSec / 2)).toBeCloseTo(0.5);
  });
});

describe('the cues', () => {
  test('"on course" shows within 1.2 pc, and goes before 1.5', () => {
    const locked = read({ x: 1.19, z: 70 });
    expect(
      [locked, read({ x: 1.21, z: 70 }), read({ x: 0.1, z: -70 })].map((r) => r.isOnCourse),
    ).toEqual([true, false, false]);
    expect([1.3, 1.49].map((x) => read({ x, z: 70 }, locked).isOnCourse)).toEqual([true, false]);
  });

  test('"on course" never lies', () => {
    const miss = between(-1.6, 1.6);
    assert(
      property(
        camera(300),
        miss,
        miss,
        between(2, 80),
        constantFrom(20, 30, 60, 120),
        (from, x, y, z, hertz) => {
          const flight = flightToward(seenFrom(from, { x, y, z }), from);
          const wasLocked = { ...flight, radar: { ...flight.radar, isOnCourse: true } };
          const [{ flight: shown }] = hold(wasLocked, controlsAt(0), 1 / hertz, { hertz });
          pre(shown.radar.isOnCourse);
          expect(flownFor(shown, controlsAt(1), 1.7, { hertz }).stats.prizes).toBeGreaterThan(0);
        },
      ),
    );
  });

  test('a dot inside the centre mark is on course', () => {
    const miss = between(-2, 2);
    assert(
      property(miss, miss, between(-80, 80), (x, y, z) => {
        const radar = read({ x, y, z });
        pre(radar.distancePc > 1.5);
        expect(radius(radar) < centreMarkOf(radar)).toBe(radar.isOnCourse);
      }),
    );
  });

  test('under a steady 20 pt drag, the aim arcs close evenly for a second before "on course"', () => {
    const steps = hold(
      flightToward(fromStart({ x: 25, z: 55 })),
      controlsAt(0, { x: 20, y: 0 }),
      2,
    );
    const radars = steps.map(({ flight }) => flight.radar);
    const closing = radars
      .slice(
        0,
        radars.findIndex(({ isOnCourse }) => isOnCourse),
      )
      .map(({ aimAccuracy }) => aimAccuracy)
      .filter(Boolean);
    expect(closing.length / 60).toBeGreaterThan(1);
    closing
      .slice(1)
      .forEach((aimAccuracy, at) => expect(aimAccuracy - closing[at]).toBeCloseTo(0.0153, 3));
  });

  test.each([
    [{ z: 30 }, 1.5, true],
    [{ z: 30 }, 5, false],
    [{ x: 9, z: 30 }, 1.5, false],
  ])('with the prize at %j and at %d pc/s, "speed up" is %s', (local, speed, is) => {
    expect(read(local, null, speed).isTooSlow).toBe(is);
  });
});

test.each([
  [50.3, 51, 'far'],
  [49.7, 50, 'closer'],
  [15.3, 15, 'closer'],
  [14.7, 14, 'near'],
])('%d pc reads as %d, in the %s band', (z, whole, band) => {
  const radar = read({ z });
  expect([wholeParsecs(radar), radar.band, radarLabel(radar)]).toEqual([
    whole,
    band,
    expect.stringContaining(` ${whole} parsecs`),
  ]);
});

test.each([
  [{ x: -8.72, y: 2.2, z: 41 }, 0, 'Prize 42 parsecs, 12 degrees left, 3 degrees up'],
  [{ x: 0.1, y: -0.1, z: 20 }, 9, 'Prize 20 parsecs, 0 degrees right, 0 degrees down, on course'],
  [
    { x: 0.1, y: 0.1, z: 20 },
    1,
    'Prize 20 parsecs, 0 degrees right, 0 degrees up, on course, speed up',
  ],
  [
    { x: 10, y: 0.1, z: -10 },
    50,
    'Prize 14 parsecs, 135 degrees right, 0 degrees up, behind, slow down and turn',
  ],
])('the label for %j', (local, speed, label) => {
  expect(radarLabel(read(local, null, speed))).toBe(label);
});
