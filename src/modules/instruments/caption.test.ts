import { layoutFor } from '@bench/screens';
import { fromStart } from '@test/flying';
import { viewpointOf } from '@test/viewpoint';

import { advanceCaption } from './caption';

const star = (name, mag, aheadPc = -1) => ({ name, mag, ...fromStart({ z: aheadPc }) });
const [vega, maia, alcyone, atlas] = [
  star('Vega', 0),
  star('Maia', 3.9),
  star('Alcyone', 2.9),
  star('Atlas', 3.6),
];

/** What shows in each quarter of a second, given what is passed in each and the speed in pc/s. */
function shownFor(quarters, passes, speed = 0) {
  let caption = null;
  return Array.from({ length: quarters }, (_, quarter) => {
    const viewpoint = { ...viewpointOf(), position: fromStart({ z: (speed * quarter) / 4 }) };
    caption = advanceCaption(caption, passes[quarter] ?? [], viewpoint, 0.25);
    return caption && `${caption.star.name}+${caption.others}`;
  });
}
const times = (count, shown) => Array(count).fill(shown);

test('a star is named at once, for just over two seconds', () => {
  expect(shownFor(11, { 1: [vega] })).toEqual([null, ...times(9, 'Vega+0'), null]);
});

test('later stars never cut a caption short, and share the next under the brightest name', () => {
  expect(shownFor(19, { 0: [vega], 1: [maia], 2: [alcyone, atlas] })).toEqual([
    ...times(9, 'Vega+0'),
    ...times(9, 'Alcyone+2'),
    null,
  ]);
});

test.each([
  ['behind', 4.9, 1],
  ['over 5 pc ahead', 0.1, -1],
])('a caption stays until its star is %s, though another is waiting', (_, aheadPc, speed) => {
  const passes = { 0: [star('Cursa', 2.8, aheadPc)], 1: [vega] };
  expect(shownFor(21, passes, speed)).toEqual([...times(20, 'Cursa+0'), 'Vega+0']);
});

test('a star still close ahead is named before a brighter one behind', () => {
  expect(shownFor(1, { 0: [vega, star('Cursa', 2.8, 3)] })).toEqual(['Cursa+1']);
});

test.each([
  [320, 568],
  [360, 640],
  [568, 320],
])(
  'at %d×%d there is room for four lines as long as "About 400 pc from the Sun"',
  (width, height) => {
    const insets = { top: 24, right: 0, bottom: 0, left: 0 };
    const { caption } = layoutFor({ width, height }, { insets });
    expect(caption.width).toBeGreaterThanOrEqual(196);
    expect(caption.height).toBeGreaterThanOrEqual(78);
  },
);
