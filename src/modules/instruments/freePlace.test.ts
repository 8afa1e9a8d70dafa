import { freePlaceNear } from './freePlace';

const AREA = { x: 10, y: 20, width: 200, height: 100 };
const box = (x, y) => ({ x, y, width: 40, height: 30 });

test.each([
  ['stays where it is free', box(50, 50), [], box(50, 50)],
  ['comes in from above and the left', box(-50, -50), [], box(10, 20)],
  ['comes in from below and the right', box(500, 500), [], box(170, 90)],
  ['steps aside by the shortest way, leaving a gap', box(80, 50), [box(50, 50)], box(96, 50)],
  ['is left out where there is no room', box(50, 50), [AREA], null],
])('a box %s', (_, wanted, taken, place) => {
  expect(freePlaceNear(wanted, AREA, taken)).toEqual(place);
});
