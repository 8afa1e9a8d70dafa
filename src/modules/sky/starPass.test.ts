import { assert, constantFrom, pre, property, record } from 'fast-check';

import { START_CAMERA, toCameraFrame } from '@/models/camera';
import { distance, length } from '@/models/vec3';
import { project } from '@/models/viewport';
import { moveCamera } from '@/modules/flight/motion';
import stars from '@assets/stars.json';
import { realCatalog } from '@bench/catalog';
import { between, camera } from '@test/arbitraries';
import { catalogOf } from '@test/catalogs';
import { fromStart } from '@test/flying';
import { spritesIn, viewOf } from '@test/sky';

const draw = spritesIn(realCatalog);
const drawOne = (local, mag, view) => spritesIn(catalogOf([{ ...fromStart(local), mag }]))(view);
const placeOf = (star, { position, axes, viewport }) =>
  project(toCameraFrame(star, position, axes), viewport);
const turn = record({ yaw: between(-1.5, 1.5), pitch: between(-1.5, 1.5) });
const atSpeed = (speed) => ({ ...START_CAMERA, speed });

/** The textbook way: every star, by its apparent magnitude from the camera. */
function bruteForce(view, limitMag) {
  const { edges, viewport } = view;
  return stars.flatMap((star) => {
    const at = placeOf(star, view);
    if (!at) return [];
    const [x, y] = [at.x - viewport.centre.x, at.y - viewport.centre.y];
    const magnitude = star.mag + 5 * Math.log10(distance(star, view.position) / length(star));
    const isInView = x >= edges.left && x <= edges.right && y >= edges.top && y <= edges.bottom;
    return isInView && magnitude < limitMag ? [at] : [];
  });
}

const sorted = (places) => places.map(({ x, y }) => `${x.toFixed(3)} ${y.toFixed(3)}`).sort();
const size = constantFrom(
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 800, height: 800 },
);

describe('the index selects exactly the stars that brute force does', () => {
  test.each([5, 150, 1500])('up to %d pc out', (rangePc) => {
    assert(
      property(camera(rangePc), between(0, 2), size, (from, exposureMag, screen) => {
        const view = viewOf({ ...from, speed: 0 }, { exposureMag, size: screen });
        const drawn = draw(view).filter(({ kind }) => kind !== 'glare');
        expect(sorted(drawn.map(({ at }) => at))).toEqual(
          sorted(bruteForce(view, 8 + exposureMag)),
        );
      }),
      { numRuns: 25 },
    );
  });

  test('in a turning warp', () => {
    assert(
      property(camera(150), turn, (from, rates) => {
        const view = viewOf({ ...from, speed: 50 }, { turn: rates });
        const drawn = new Set(sorted(draw(view).map(({ at }) => at)));
        const expected = sorted(bruteForce(view, 8 - 1.25));
        expect(expected.filter((place) => !drawn.has(place))).toEqual([]);
        expect(draw(view).filter(({ kind }) => kind === 'streak').length).toBeLessThanOrEqual(
          expected.length,
        );
      }),
      { numRuns: 25 },
    );
  });
});

describe('size', () => {
  test('only a bright star has a glare', () => {
    const kinds = (mag) => drawOne({ z: 100 }, mag, viewOf(START_CAMERA)).map(({ kind }) => kind);
    expect([8.1, 6, 3, 1].map(kinds)).toEqual([[], ['dot'], ['core'], ['core', 'glare']]);
  });

  test('a star swells as the ship nears it', () => {
    const sizeFrom = (z) =>
      drawOne({ z: 100 }, 5, viewOf({ ...START_CAMERA, position: fromStart({ z }) }))[0].size;
    expect(sizeFrom(90)).toBeGreaterThan(2 * sizeFrom(0));
    expect(sizeFrom(99)).toBeGreaterThan(2 * sizeFrom(90));
  });
});

describe('streaks', () => {
  const streakAt = (speed, conditions) =>
    drawOne({ y: 70, z: 100 }, 5, viewOf(atSpeed(speed), conditions))[0];

  test('acceptance 5: appear above 30 pc/s, 6 pt long for each pc/s and at most 120', () => {
    expect(streakAt(30).kind).toBe('dot');
    expect([31, 40, 50, 60].map((speed) => streakAt(speed).size)).toEqual(
      [6, 60, 120, 120].map((pt) => expect.closeTo(pt)),
    );
  });

  test('are shorter with Reduce Motion', () => {
    expect(streakAt(50, { motion: 0.3 }).size).toBeCloseTo(36);
  });

  test("lie along the star's real movement on the screen, turning included", () => {
    assert(
      property(between(-0.4, 0.4), between(-0.9, 0.9), between(5, 500), turn, (x, y, z, rates) => {
        const local = { x: x * z, y: y * z, z };
        const view = viewOf(atSpeed(50), { turn: rates });
        const [streak] = drawOne(local, 5, view);
        pre(streak.kind === 'streak');
        const next = placeOf(
          fromStart(local),
          viewOf(moveCamera(START_CAMERA, { throttle: 1, turn: rates }, 1e-6)),
        );
        const movement = Math.atan2(next.y - streak.at.y, next.x - streak.at.x);
        expect(Math.cos(streak.angle - movement)).toBeCloseTo(1, 5);
      }),
    );
  });

  test("are in their star's own colour", () => {
    const bandOf = (color, speed) => {
      const [{ rect }] = spritesIn(catalogOf([{ ...fromStart({ y: 70, z: 100 }), ...color }]))(
        viewOf(atSpeed(speed)),
      );
      return Math.floor(rect.y / 96);
    };
    const [blue, red] = [
      { r: 165, b: 255 },
      { r: 255, b: 75 },
    ];
    expect([bandOf(blue, 50), bandOf(red, 50)]).toEqual([bandOf(blue, 0), bandOf(red, 0)]);
    expect(bandOf(blue, 50)).not.toBe(bandOf(red, 50));
  });

  test('reach in from a star that is still off the side that the ship turns toward', () => {
    const view = viewOf(atSpeed(50), { turn: { yaw: 1.5, pitch: 0 } });
    const [streak] = drawOne({ x: (300 * 280) / 422, z: 300 }, 5, view);
    expect(streak.at.x).toBeCloseTo(475);
    expect(streak.at.x + streak.size * Math.cos(streak.angle)).toBeLessThan(390);
  });
});
