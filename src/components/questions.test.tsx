import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { QUESTIONS } from '@/constants/texts';
import { contains, overlaps, safeAreaOf, squareAround } from '@/models/viewport';
import { closest } from '@test/phone/input';
import { layOut } from '@test/phone/layout';
import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';
import { manySessions } from '@test/sessions';

const { clearHistory, deleteFlight, resetData } = QUESTIONS;
const row = () => screen.getByTestId('history-row');
const answer = (name) =>
  screen.getAllByLabelText(name).find((node) => closest(node, ({ type }) => type === 'Modal'));

/** The scroll view around a node, short of the page that its dialog was opened from. */
function scrollViewOf(node) {
  const view = closest(node, ({ type }) => type === 'RCTScrollView' || type === 'Modal');
  return view?.type === 'RCTScrollView' ? view : undefined;
}

/** Whether a part of the button that is not scrolled out of sight is within 31 pt of the spot. */
const isUnder = (spot, button, boxes) =>
  [button, scrollViewOf(button) ?? button].every((view) =>
    overlaps(boxes.get(view), squareAround(spot, 31)),
  );

async function openDetail() {
  await player.tap('History');
  await player.pressKey(row());
}

const inset = fc.nat(60);
const situations = fc
  .record({
    sides: fc.tuple(fc.integer({ min: 320, max: 1100 }), fc.integer({ min: 568, max: 1400 })),
    isWide: fc.boolean(),
    insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
    fontScale: fc.constantFrom(1, 1, 2, 3.57),
    percents: fc.noBias(fc.tuple(fc.nat(100), fc.nat(100))),
  })
  .map(({ sides, isWide, percents: [across, down], ...rest }) => {
    const [width, height] = isWide ? sides.toReversed() : sides;
    const spot = { x: (across * width) / 100, y: (down * height) / 100 };
    return { phone: { width, height, ...rest }, spot };
  });

let nowMs = 0;

function inAnySituation(check) {
  const property = fc.asyncProperty(situations, check).beforeEach(() => void (nowMs += 1000));
  return fc.assert(property, { numRuns: 15 });
}

beforeEach(() => {
  withSmallSky();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

test.each([
  ['Reset all data', resetData, () => player.tap('Settings'), player.tap],
  ['Clear all', clearHistory, () => player.tap('History'), player.tap],
  ["Session Detail's Delete", deleteFlight, openDetail, player.tap],
  [
    'a swiped row',
    deleteFlight,
    () => player.tap('History'),
    (_, from) => player.dragRow(row(), { from }),
  ],
])(
  '%s puts both answers clear of the finger, and in view at the default text size',
  async (_, { action }, open, ask) => {
    await player.launch({}, { sessions: manySessions(1) });
    await open();
    await inAnySituation(async ({ phone, spot }) => {
      await ask(action, spot);
      const boxes = await layOut(phone);
      const faults = [answer(action), answer('Cancel')].filter((button) => {
        const isInView =
          !scrollViewOf(button) && contains(safeAreaOf(phone, phone.insets), boxes.get(button));
        return isUnder(spot, button, boxes) || (phone.fontScale === 1 && !isInView);
      });
      await player.tap('Cancel');
      expect(faults.map((button) => boxes.get(button))).toEqual([]);
    });
  },
);

test('End Session comes back clear of the tap that closed How to Play', async () => {
  await takeOff();
  await player.tap('Pause');
  await inAnySituation(async ({ phone }) => {
    const { x, y } = (await layOut(phone)).get(screen.getByLabelText('End Session'));
    const spot = { x: x + 20, y: y + 20 };
    await player.tap('How to Play');
    await player.tap('Got it', spot);
    const boxes = await layOut(phone);
    expect(isUnder(spot, screen.getByLabelText('End Session'), boxes)).toBe(false);
  });
});

test('at 320×568, a swipe at any height shows the whole question', async () => {
  await player.launch({}, { sessions: manySessions(1) });
  await player.tap('History');
  for (let y = 80; y < 500; y += 35) {
    await player.dragRow(row(), { from: { x: 280, y } });
    await layOut({ width: 320, height: 568, insets: { top: 20 } });
    expect([y, scrollViewOf(screen.getByText(deleteFlight.message))?.type]).toEqual([y, undefined]);
    await player.tap('Cancel');
  }
});

test('answers that would leave no room for the question scroll with it', async () => {
  await player.launch();
  await player.tap('Settings');
  await player.pressKey(screen.getByLabelText(resetData.action));
  await layOut({ width: 568, height: 320, fontScale: 2 });
  expect(scrollViewOf(answer('Cancel'))).toBeOnTheScreen();
});
