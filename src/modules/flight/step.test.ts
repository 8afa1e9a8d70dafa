import { START_CAMERA, toCameraFrame } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { seededRandom } from '@/models/random';
import { distance } from '@/models/vec3';
import { controlsAt } from '@bench/thumbs';
import { flightToward, flownFor, fromStart, hold, worldOf } from '@test/flying';

import { moveCamera } from './motion';
import { stepFlight } from './step';

const FULL = controlsAt(1);
const aside = flightToward(fromStart({ x: 100 }));
const count = (steps, event) => steps.filter(({ events }) => events.includes(event)).length;

describe('motion', () => {
  test.each([
    [0, 0],
    [0.5, 12.5],
    [1, 50],
  ])('a throttle of %d flies %d pc in a second', (throttle, parsecs) => {
    const { camera, stats } = flownFor(aside, controlsAt(throttle), 1);
    expect(distance(camera.position, fromStart({ z: parsecs }))).toBeCloseTo(0);
    expect(stats).toMatchObject({ distancePc: expect.closeTo(parsecs), topSpeedPc: parsecs });
  });

  test('acceptance 4: dragging right yaws right, and the turn stops on release', () => {
    const turned = flownFor(aside, controlsAt(0, { x: 100, y: 0 }), 0.5);
    const { forward } = axesOf(turned.camera.orientation);
    const heading = toCameraFrame(forward, START_CAMERA.position, axesOf(START_CAMERA.orientation));
    expect(Math.atan2(heading.x, heading.z)).toBeCloseTo(0.6);
    expect(flownFor(turned, controlsAt(0), 1).radar.yawRad).toBeCloseTo(turned.radar.yawRad, 9);
  });

  test.each([20, 120])('at %d Hz, a steady turn follows its circle', (hertz) => {
    // 50 pc/s at 1.2 rad/s, for 1.2 rad. By the heading at each step's start it would be 1.4 pc off.
    const radiusPc = 50 / 1.2;
    const { position } = flownFor(aside, controlsAt(1, { x: -100, y: 0 }), 1, { hertz }).camera;
    const onCircle = { x: -radiusPc * (1 - Math.cos(1.2)), z: radiusPc * Math.sin(1.2) };
    expect(distance(position, fromStart(onCircle))).toBeLessThan(0.01);
  });

  test('a stall is 50 ms of flight and of warp, but the clock counts all of it', () => {
    const { stats } = stepFlight(aside, FULL, 2, worldOf()).flight;
    expect(stats).toMatchObject({ distancePc: expect.closeTo(2.5), elapsedSec: 2, warpSec: 0.05 });
  });

  test('the orientation is still a unit quaternion after an hour of turning', () => {
    const random = seededRandom(1);
    let camera = START_CAMERA;
    for (let frame = 0; frame < 3600 * 60; frame++) {
      const turn = { yaw: 3 * random() - 1.5, pitch: 3 * random() - 1.5 };
      camera = moveCamera(camera, { ...FULL, turn }, 1 / 60);
    }
    expect(Math.hypot(...Object.values(camera.orientation))).toBeCloseTo(1, 12);
  });
});

describe('the warp sound', () => {
  const inWarp = flownFor(aside, FULL, 0.1);

  test('acceptance 5: plays once on entering warp, which starts above 30 pc/s', () => {
    expect(count(hold(aside, controlsAt(0.774), 1), 'warpEntered')).toBe(0);
    expect(count(hold(aside, controlsAt(0.775), 3), 'warpEntered')).toBe(1);
  });

  test.each([
    [0.9, 0],
    [1.1, 1],
  ])('after %d s out of warp it plays %d times', (seconds, times) => {
    expect(count(hold(flownFor(inWarp, controlsAt(0), seconds), FULL, 1), 'warpEntered')).toBe(
      times,
    );
  });
});

describe('the prize', () => {
  test.each([
    [1.49, 1],
    [1.51, 0],
  ])('passing at %d pc between two frames collects %d', (missPc, prizes) => {
    const flight = flightToward(fromStart({ x: missPc, z: 11.25 }));
    expect(flownFor(flight, FULL, 0.4, { hertz: 20 }).stats.prizes).toBe(prizes);
  });

  test('the count, the burst and the next dot come in the same step', () => {
    const steps = hold(flightToward(fromStart({ z: 10 })), FULL, 0.3);
    const { flight } = steps.find(({ events }) => events.includes('collected'));
    expect(count(steps, 'collected')).toBe(1);
    expect(flight).toMatchObject({ stats: { prizes: 1 }, sinceCollectionSec: 0 });
    expect(flight.radar.distancePc).toBeGreaterThanOrEqual(40);
  });

  test('respawns ahead, uncounted, once it is over 300 pc away', () => {
    const start = flightToward(fromStart({ z: -290 }));
    expect(flownFor(start, FULL, 0.18).prize).toBe(start.prize);
    const { radar, stats } = flownFor(start, FULL, 0.22);
    expect(radar).toMatchObject({ isBehind: false });
    expect(stats.prizes).toBe(0);
  });

  test('a new one is not on course just because the last one was', () => {
    const flight = flightToward(fromStart({ z: 1.6 }));
    // 1.3 pc off the line is enough to stay on course, and not enough to come on course.
    const plan = { bestNextPrize: fromStart({ x: 1.3, z: 80 }) };
    const { prize, radar } = flownFor(
      { ...flight, route: { ...flight.route, plan }, pace: { ...flight.pace, extraSec: 0 } },
      FULL,
      1 / 60,
    );
    expect(distance(prize.position, plan.bestNextPrize)).toBeCloseTo(0);
    expect([flight.radar.isOnCourse, radar.isOnCourse]).toEqual([true, false]);
  });
});

describe('named stars', () => {
  const star = (name, local) => ({ name, ...fromStart(local) });

  test('are passed within 5 pc of the whole segment, each once', () => {
    const world = worldOf([
      star('Grazed', { x: 4.99, z: 11.25 }),
      star('Missed', { x: 5.01, z: 20 }),
      star('Hit', { z: 30 }),
    ]);
    const { stats } = flownFor(aside, FULL, 1, { hertz: 20, world });
    expect(stats.namedStarsPassed).toEqual(['Grazed', 'Hit']);
  });
});
