import { assert, constantFrom, pre, property, record } from 'fast-check';

import { START_CAMERA, toCameraFrame } from '@/models/camera';
import { distance, length } from '@/models/vec3';
import { isOnScreen, project } from '@/models/viewport';
import { moveCamera } from '@/modules/flight/motion';
import stars from '@assets/stars.json';
import { realCatalog } from '@bench/catalog';
import { between, camera } from '@test/arbitraries';
import { catalogOf } from '@test/catalogs';
import { fromStart } from '@test/flying';
import { fieldOf, look } from '@test/sky';

import { crowdLimitMag } from './crowding';

const field = fieldOf(realCatalog);
const lookAtOne = (local, star, ...how) =>
  look(fieldOf(catalogOf([{ ...fromStart(local), ...star }])), ...how);
const placeOf = (star, { position, axes, viewport }) =>
  project(toCameraFrame(star, position, axes), viewport);
const turn = record({ yaw: between(-1.5, 1.5), pitch: between(-1.5, 1.5) });
const atSpeed = (speed) => ({ ...START_CAMERA, speed });
const ofKind = (drawn, ...kinds) => drawn.filter(({ kind }) => kinds.includes(kind));

/** The textbook way: every star, by its apparent magnitude from the camera. */
function bruteForce(view, exposureMag) {
  const limitMag = Math.min(8 + exposureMag, crowdLimitMag(length(view.position), view.viewport));
  return stars.flatMap((star) => {
    const at = placeOf(star, view);
    const magnitude = star.mag + 5 * Math.log10(distance(star, view.position) / length(star));
    return at && isOnScreen(at, view.viewport, -6) && magnitude < limitMag ? [{ at }] : [];
  });
}

const places = (drawn) => drawn.map(({ at }) => `${at.x.toFixed(3)} ${at.y.toFixed(3)}`).sort();
const size = constantFrom(
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 800, height: 800 },
);

test.each([5, 150, 1500])('up to %d pc out, it draws just what brute force does', (rangePc) => {
  assert(
    property(camera(rangePc), between(0, 2), size, (from, exposureMag, screen) => {
      const { view, drawn } = look(field, { ...from, speed: 0 }, { exposureMag, size: screen });
      expect(places(ofKind(drawn, 'dot', 'core'))).toEqual(places(bruteForce(view, exposureMag)));
    }),
    { numRuns: 25 },
  );
});

test('a brighter star is a dot, then a core, and then gains a glow', () => {
  const kinds = (mag) => lookAtOne({ z: 100 }, { mag }, START_CAMERA).drawn.map(({ kind }) => kind);
  expect([8.1, 6, 3, 1].map(kinds)).toEqual([[], ['dot'], ['core'], ['core', 'glow']]);
});

describe('streaks', () => {
  const streakAt = (speed, conditions, star = {}) =>
    lookAtOne({ y: 70, z: 100 }, star, atSpeed(speed), conditions).drawn[0];

  test('acceptance 5: appear above 30 pc/s, 6 pt long for each pc/s and at most 120', () => {
    expect(streakAt(30).kind).toBe('dot');
    expect([31, 40, 50, 60].map((speed) => streakAt(speed).size)).toEqual(
      [6, 60, 120, 120].map((pt) => expect.closeTo(pt)),
    );
  });

  test('are shorter with Reduce Motion', () => {
    expect(streakAt(50, { motionScale: 0.3 }).size).toBeCloseTo(36);
  });

  test('are drawn for every star that would show as a dot, however faint', () => {
    assert(
      property(camera(200), turn, between(0, 2), (from, rates, exposureMag) => {
        const { view, drawn } = look(field, { ...from, speed: 0 }, { exposureMag });
        const dots = ofKind(drawn, 'dot').filter(({ at }) => isOnScreen(at, view.viewport, 0));
        const inWarp = look(field, { ...from, speed: 50 }, { exposureMag, turn: rates }).drawn;
        const kept = new Set(places(inWarp));
        expect(places(dots).filter((place) => !kept.has(place))).toEqual([]);
        // Only at the point that they stream from are stars too still to streak.
        expect(ofKind(inWarp, 'dot').length).toBeLessThan(5 + 0.02 * dots.length);
      }),
      { numRuns: 25 },
    );
  });

  test("lie along the star's real movement on the screen, turning included", () => {
    assert(
      property(between(-0.4, 0.4), between(-0.9, 0.9), between(5, 500), turn, (x, y, z, rates) => {
        const local = { x: x * z, y: y * z, z };
        const [streak] = lookAtOne(local, {}, atSpeed(50), { turn: rates }).drawn;
        pre(streak.kind === 'streak');
        const moved = moveCamera(START_CAMERA, { throttle: 1, turn: rates }, 1e-6);
        const next = placeOf(fromStart(local), lookAtOne(local, {}, moved).view);
        const movement = Math.atan2(next.y - streak.at.y, next.x - streak.at.x);
        expect(Math.cos(streak.angle - movement)).toBeCloseTo(1, 5);
      }),
    );
  });

  test("are in their star's own colour", () => {
    const tintsAt = (speed) =>
      [
        { r: 165, b: 255 },
        { r: 255, b: 75 },
      ].map((color) => streakAt(speed, {}, color).tint);
    expect([tintsAt(0), tintsAt(50)]).toEqual([
      [0, 11],
      [0, 11],
    ]);
  });

  test('reach in from a star that is still off the side that the ship turns toward', () => {
    const local = { x: (300 * 280) / 422, z: 300 };
    const [streak] = lookAtOne(local, {}, atSpeed(50), { turn: { yaw: 1.5, pitch: 0 } }).drawn;
    expect(streak.at.x).toBeCloseTo(475);
    expect(streak.at.x + streak.size * Math.cos(streak.angle)).toBeLessThan(390);
  });
});
