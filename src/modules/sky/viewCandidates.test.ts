import { array, assert, constant, integer, oneof, option, property, record } from 'fast-check';

import { START_CAMERA, throttleFor } from '@/models/camera';
import { addScaled } from '@/models/vec3';
import { moveCamera } from '@/modules/flight/motion';
import { realCatalog } from '@bench/catalog';
import { PHONE } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';
import { between, camera, vector } from '@test/arbitraries';
import { fieldOf, skyAfter } from '@test/sky';

const [flown, fresh] = [fieldOf(realCatalog), fieldOf(realCatalog)];

/** The first slot at which the two batches differ, to Skia's precision, or -1. */
function firstDifference(a, b) {
  const isSame = (slot, key) =>
    Math.fround(a.transforms[slot][key]) === Math.fround(b.transforms[slot][key]);
  return a.rects.findIndex(
    (rect, slot) =>
      rect !== b.rects[slot] || !['cos', 'sin', 'x', 'y'].every((key) => isSame(slot, key)),
  );
}

/** The next frame, which must draw and count just what a search from nothing does. */
function checkedFrame(last, ship, conditions) {
  const sky = skyAfter(last, flown, ship, conditions);
  skyAfter({ exposureMag: last.exposureMag }, fresh, ship, conditions);
  const [got, wanted] = [flown.batch, fresh.batch];
  expect([got.starCount, got.rects.length]).toEqual([wanted.starCount, wanted.rects.length]);
  expect(firstDifference(got, wanted)).toBe(-1);
  return sky;
}

const anywhere = oneof(camera(30), camera(200), camera(800));
const rate = oneof(constant(0), between(-0.05, 0.05), between(-1.5, 1.5));
const side = integer({ min: 100, max: 1366 });
const manoeuvre = record({
  throttle: oneof(constant(0), between(0, 1), constant(1)),
  turn: record({ yaw: rate, pitch: rate }),
  newSize: option(record({ width: side, height: side }), { freq: 2 }),
  elapsedSec: between(1 / 120, 0.05),
  frames: integer({ min: 1, max: 15 }),
});

test('through turns, warp, stops and resizes, every frame is what a search from nothing gives', () => {
  assert(
    property(anywhere, array(manoeuvre, { minLength: 3, maxLength: 6 }), (start, manoeuvres) => {
      let [ship, size, sky] = [start, PHONE, { exposureMag: 0 }];
      for (const { throttle, turn, newSize, elapsedSec, frames } of manoeuvres) {
        size = newSize ?? size;
        for (let frame = 0; frame < frames; frame++) {
          ship = moveCamera(ship, { throttle, turn }, elapsedSec);
          sky = checkedFrame(sky, ship, { size, turn, elapsedSec });
        }
      }
    }),
    { numRuns: 40 },
  );
});

test('so is the frame after a jump in any direction', () => {
  assert(
    property(anywhere, vector(8), (start, jump) => {
      const moved = { ...start, position: addScaled(start.position, jump, 1) };
      checkedFrame(skyAfter(null, flown, start), moved);
    }),
  );
});

test('flying straight, under a tenth of the frames search, and most of the list is in view', () => {
  const lists = new Set();
  let [ship, sky] = [START_CAMERA, null];
  for (let frame = 0; frame < 300; frame++) {
    ship = moveCamera(ship, controlsAt(throttleFor(15)), 1 / 60);
    sky = skyAfter(sky, flown, ship, { elapsedSec: 1 / 60 });
    lists.add(sky.viewCandidates);
    expect(flown.batch.starCount).toBeGreaterThan(0.6 * sky.viewCandidates.stars.length);
  }
  expect(lists.size).toBeLessThan(30);
});
