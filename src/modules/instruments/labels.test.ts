import { START_CAMERA } from '@/models/camera';
import { facing, fromRotationVector, turn } from '@/models/quat';
import { seededRandom } from '@/models/random';
import { clamp, lerp } from '@/models/scalar';
import { contains, inflate, overlaps, screenDistance, squareAround } from '@/models/viewport';
import { moveCamera } from '@/modules/flight/motion';
import { realCatalog } from '@bench/catalog';
import { firstGame } from '@bench/flights';
import { normalize, randomPose } from '@bench/poses';
import { LANDSCAPE, layoutFor, PORTRAIT } from '@bench/screens';
import { controlsAt, thumbsAt } from '@bench/thumbs';
import { setupWith } from '@test/drawing';
import { flightToward, fromStart, seenFrom } from '@test/flying';
import { gameWith, namedStar, play } from '@test/playing';
import { viewpointOf } from '@test/viewpoint';

import { NO_LABELS, placeLabels } from './labels';

const star = (name, local) => ({ name, ...fromStart(local) });
const names = ({ shown }) => shown.map(({ name }) => name);

function place(stars, { from = START_CAMERA, last = NO_LABELS, ...around } = {}) {
  const { layout = PORTRAIT, temporaryPanels = [], gem = null } = around;
  return placeLabels(
    stars,
    viewpointOf(from, layout),
    { layout, temporaryPanels, gem },
    last,
    1 / 60,
  );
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
  expect(names(place(stars, { temporaryPanels: [PORTRAIT.cuePill] }))).toEqual([
    'Dead ahead',
    'Near',
  ]);
});

test('in a flight, a star loses its label while the cue hides it', () => {
  const { cuePill, viewport } = setupWith().layout;
  const aboveRad = Math.atan(
    (viewport.centre.y - cuePill.y - cuePill.height / 2) / viewport.focalLength,
  );
  const orientation = turn(
    facing(normalize(namedStar('Vega'))),
    fromRotationVector({ x: -aboveRad, y: 0, z: 0 }),
  );
  const camera = { ...START_CAMERA, orientation };
  const [offCourse, onCourse] = [{ x: 9, z: 60 }, { z: 60 }].map((prize) => {
    const [{ scene }] = play(gameWith(flightToward(seenFrom(camera, prize), camera)), 1 / 60);
    return names(scene.instruments.labels);
  });
  expect(offCourse).toContain('Vega');
  expect(onCourse).not.toContain('Vega');
});

describe.each([
  [320, 568],
  [568, 320],
  [360, 640],
  [375, 667],
  [390, 844],
])('at %d×%d, with either hint', (width, height) => {
  const layouts = [true, false].map((steer) =>
    layoutFor({ width, height }, { hints: { steer, throttle: !steer } }),
  );

  /** The names of the labels that lie on one of `boxes`, or whose tie line runs through one. */
  const coveredBy = (boxes, { shown }) =>
    names({
      shown: shown.filter(({ star: { x, y }, box }) => {
        const [endX, endY] = [
          clamp(x, box.x, box.x + box.width),
          clamp(y, box.y, box.y + box.height),
        ];
        const line = Array.from({ length: 50 }, (_, at) => ({
          x: lerp(x, endX, at / 50),
          y: lerp(y, endY, at / 50),
        }))
          .filter((at) => screenDistance(at, { x, y }) > 12)
          .map((at) => squareAround(at, 0));
        return [inflate(box, -0.01), ...line].some((part) =>
          boxes.some((other) => overlaps(part, other)),
        );
      }),
    });

  test('no label or tie line in the opening view is under a panel, the gem or the knob', () => {
    for (const layout of layouts) {
      for (let seed = 1; seed <= 8; seed++) {
        const frames = play(firstGame(seed), 1, thumbsAt(0), { ...setupWith(), layout });
        const { labels, gem } = frames.at(-1).scene.instruments;
        expect(labels.shown.length).toBeGreaterThan(1);
        const { x, y, width: across, height: down } = layout.gauge;
        const knob = squareAround({ x: x + across - 11, y: y + down - 8 }, 8);
        expect(
          coveredBy([...layout.panels, knob, squareAround(gem.at, gem.ringPt)], labels),
        ).toEqual([]);
      }
    }
  });

  test('none is under a panel in any other view from the Sun', () => {
    const random = seededRandom(width);
    const covered = layouts.flatMap((layout) =>
      Array.from({ length: 200 }, () =>
        coveredBy(
          layout.panels,
          place(realCatalog.namedStars, { from: randomPose(random, 0), layout }),
        ),
      ),
    );
    expect(covered.flat()).toEqual([]);
  });
});

test('a label moves when a panel comes over its tie line', () => {
  const stars = [star('Keid', { y: 2, z: 10 })];
  const last = place(stars);
  const [{ star: at, place: before }] = last.shown;
  const placeWith = (x, y) =>
    place(stars, { last, temporaryPanels: [squareAround({ x: at.x + x, y: at.y + y }, 2)] })
      .shown[0].place;
  expect(placeWith(11, 11)).not.toBe(before);
  expect(placeWith(14, 7)).toBe(before);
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
      screenDistance(centre, {
        x: clamp(centre.x, x, x + width),
        y: clamp(centre.y, y, y + height),
      }) <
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
    expect(screenDistance(label.box, labels[at].box)).toBeLessThan(20);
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
