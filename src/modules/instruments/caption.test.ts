import { advanceCaption } from './caption';

const [vega, maia, alcyone, atlas] = [
  ['Vega', 0],
  ['Maia', 3.9],
  ['Alcyone', 2.9],
  ['Atlas', 3.6],
].map(([name, mag]) => ({ name, mag }));

/** What shows in each quarter of a second, given what is passed in each. */
function shownFor(quarters, passes) {
  let caption = null;
  return Array.from({ length: quarters }, (_, quarter) => {
    caption = advanceCaption(caption, passes[quarter] ?? [], 0.25);
    return caption && `${caption.star.name}+${caption.others}`;
  });
}
const times = (count, shown) => Array(count).fill(shown);

test('a star is named at once, for two seconds', () => {
  expect(shownFor(11, { 1: [vega] })).toEqual([null, ...times(8, 'Vega+0'), null, null]);
});

test('a cluster takes one more caption, under its brightest star, and nothing is left waiting', () => {
  expect(shownFor(14, { 0: [vega], 1: [maia], 2: [alcyone, atlas] })).toEqual([
    ...times(4, 'Vega+0'),
    ...times(8, 'Alcyone+2'),
    null,
    null,
  ]);
});
