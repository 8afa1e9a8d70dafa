import { START_CAMERA } from '@/models/camera';
import { seededRandom } from '@/models/random';
import { clamp } from '@/models/scalar';
import { contains, overlaps, pointsApart, squareAround } from '@/models/viewport';
import { moveCamera } from '@/modules/flight/motion';
import { realCatalog } from '@bench/catalog';
import { randomPose } from '@bench/poses';
import { LANDSCAPE, PORTRAIT } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';
import { eyeOf } from '@test/eye';
import { fromStart } from '@test/flying';

import { NO_LABELS, placeLabels } from './labels';

const star = (name, local) => ({ name, ...fromStart(local) });
const names = ({ shown }) => shown.map(({ name }) => name);

function place(stars, { from = START_CAMERA, last = NO_LABELS, ...around } = {}) {
  const { layout = PORTRAIT, covers = [], gem = null } = around;
  return placeLabels(stars, eyeOf(from, layout), { layout, covers, gem }, last, 1 / 60);
}

/** The labels in each frame of turning on the spot, with this drag for each frame. */
function turning(stars, drags) {
  let [from, last] = [START_CAMERA, NO_LABELS];
  return drags.map((drag) => {
    from = moveCamera(from, controlsAt(0, drag), 1 / 60);
    return (last = place(stars, { from, last })).shown;
  });
}

test('a label needs its star within 15 pc, in front, on the screen and not hidden', () => {
  const stars = [
    star('Near', { y: 3, z: 14.6 }),
    star('Far', { y: -3, z: 14.8 }),
    star('Behind', { z: -5 }),
    star('Aside', { x: 5, z: 2 }),
    star('Under the radar', { y: -7, z: 10 }),
    star('Under the figures', { x: -3, y: 8.1, z: 10 }),
    star('Under the cue', { y: 4.4, z: 10 }),
    star('Dead ahead', { z: 10 }),
  ];
  expect(names(place(stars, { covers: [PORTRAIT.cuePill] }))).toEqual(['Dead ahead', 'Near']);
});

test('the eight nearest are shown, nearest first, and a star off the screen takes no place', () => {
  const column = Array.from({ length: 10 }, (_, at) =>
    star(`S${at}`, { x: -2, y: 0.6 * at, z: 10 }),
  );
  const stars = [...column].reverse().concat(star('Aside', { x: 3, z: 1 }));
  expect(names(place(stars))).toEqual(names({ shown: column.slice(0, 8) }));
});

test.each([PORTRAIT, LANDSCAPE])(
  'labels stay on the screen, and 99 in 100 touch nothing else',
  (layout) => {
    const instruments = [...layout.panels, layout.gauge];
    const { radarCentre: centre, radar } = layout;
    const touchesRadar = ({ x, y, width, height }) =>
      pointsApart(centre, { x: clamp(centre.x, x, x + width), y: clamp(centre.y, y, y + height) }) <
      radar.width / 2;
    const random = seededRandom(1);
    const touches = Array.from({ length: 1000 }, () => {
      const { shown } = place(realCatalog.namedStars, {
        from: randomPose(random, 8 * random()),
        layout,
      });
      const marks = shown.map((label) => squareAround(label.star, 7));
      return shown.map(({ box }, at) => {
        expect(contains(layout.clearView.area, box)).toBe(true);
        const others = [...instruments, ...marks, ...shown.slice(0, at).map((label) => label.box)];
        return touchesRadar(box) || others.some((other) => overlaps(box, other));
      });
    }).flat();
    expect(touches.length).toBeGreaterThan(500);
    expect(touches.filter(Boolean).length / touches.length).toBeLessThan(0.01);
  },
);

test("a label keeps away from the gem, so that it is not read as the prize's name", () => {
  const stars = [star('Tabit', { x: 1, y: 2, z: 8 })];
  const [{ box, star: at }] = place(stars).shown;
  const gem = { at: { x: box.x + 20, y: box.y + 25 }, halfHeightPt: 10 };
  const [moved] = place(stars, { gem }).shown;
  expect(overlaps(moved.box, squareAround(gem.at, 28))).toBe(false);
  expect(moved.star).toEqual(at);
});

test("a label's line does not run through another marked star", () => {
  const stars = [star('Maia', { y: 3, z: 10 }), star('Electra', { x: 0.16, y: 2.84, z: 10 })];
  const { box, star: at } = place(stars).shown.find(({ name }) => name === 'Maia');
  expect(box.x > at.x && box.y > at.y).toBe(false);
});

test('a label that must move glides there, at full strength', () => {
  const frames = turning(
    [star('Rigil Kentaurus', { y: 2, z: 10 })],
    Array(45).fill({ x: -35, y: 0 }),
  );
  const labels = frames.flat();
  expect(new Set(labels.map((label) => label.place)).size).toBeGreaterThan(1);
  labels.slice(1).forEach((label, at) => {
    expect(pointsApart(label.box, labels[at].box)).toBeLessThan(20);
    expect(label.alpha).toBeGreaterThanOrEqual(labels[at].alpha);
  });
  expect([labels[0].alpha < 1, labels.at(-1).alpha]).toEqual([true, 1]);
});

test('one that goes off the edge fades out, and does not start its fade again on coming back', () => {
  const away = Array(30).fill({ x: -20, y: 0 });
  const frames = turning(
    [star('Keid', { x: 3.6, z: 10 })],
    [...away, ...away.map(() => ({ x: 20, y: 0 }))],
  );
  const gone = frames.findIndex((shown) => shown.length === 0);
  const back = frames.findLastIndex((shown) => shown.length === 0) + 1;
  expect(frames[gone - 1][0].alpha).toBeLessThan(0.5);
  expect(frames[back + 3][0].alpha).toBe(1);
});
