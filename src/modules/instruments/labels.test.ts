import { assert, constantFrom, property } from 'fast-check';

import { START_CAMERA } from '@/models/camera';
import { overlaps } from '@/models/viewport';
import { startFlight } from '@/modules/flight/step';
import { realCatalog } from '@bench/catalog';
import { layoutFor, PHONE } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';
import { camera } from '@test/arbitraries';
import { fromStart, hold } from '@test/flying';
import { viewOf } from '@test/sky';

import { placeLabels } from './labels';

const star = (name, local) => ({ name, ...fromStart(local) });
const place = (stars, from = START_CAMERA, previous = [], size = PHONE) =>
  placeLabels(stars, viewOf(from, { size }), layoutFor(size).clearView, previous, 1 / 60);
const names = (labels) => labels.map(({ name }) => name);

test('a label needs its star within 15 pc, in front and on the screen', () => {
  const stars = [
    star('Near', { y: 3, z: 14.6 }),
    star('Far', { y: -3, z: 14.8 }),
    star('Behind', { z: -5 }),
    star('Aside', { x: 5, z: 2 }),
  ];
  expect(names(place(stars))).toEqual(['Near']);
});

test('the eight nearest are shown, nearest first, and a star off the screen takes no place', () => {
  const column = Array.from({ length: 10 }, (_, at) =>
    star(`S${at}`, { x: -2, y: 0.7 * at, z: 10 }),
  );
  const stars = [...column].reverse().concat(star('Aside', { x: 3, z: 1 }));
  expect(names(place(stars))).toEqual(names(column.slice(0, 8)));
});

test('labels stay inside their area, off the instruments and off each other', () => {
  assert(
    property(
      camera(8),
      constantFrom(PHONE, { width: 844, height: 390 }, { width: 320, height: 568 }),
      (from, size) => {
        const { area, obstacles } = layoutFor(size).clearView;
        const boxes = place(realCatalog.namedStars, from, [], size).map(({ box }) => box);
        boxes.forEach((box, at) => {
          expect(
            [...obstacles, ...boxes.slice(0, at)].filter((other) => overlaps(box, other)),
          ).toEqual([]);
          expect(
            box.x >= area.x && box.x + box.width <= area.x + area.width + 1e-9 && box.y >= area.y,
          ).toBe(true);
        });
      },
    ),
    { numRuns: 300 },
  );
});

test('a trembling thumb does not make labels flicker', () => {
  assert(
    property(camera(6), (from) => {
      let [flight, labels] = [{ ...startFlight(1), camera: from }, []];
      const changes = new Map();
      for (let frame = 0; frame < 55; frame++) {
        [{ flight }] = hold(
          flight,
          controlsAt(0, frame % 2 ? { x: 20, y: 20 } : { x: -20, y: -20 }),
          1 / 60,
        );
        labels = place(realCatalog.namedStars, flight.camera, labels);
        for (const { name } of labels.filter(({ ageSec }) => ageSec === 0)) {
          changes.set(name, (changes.get(name) ?? 0) + 1);
        }
      }
      expect([...changes].filter(([, times]) => times > 3)).toEqual([]);
    }),
  );
});
