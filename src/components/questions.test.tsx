import { fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { StyleSheet } from 'react-native';

import { QUESTIONS } from '@/constants/texts';
import { contains, overlaps, squareAround } from '@/models/viewport';
import { player } from '@test/phone/player';
import { withSmallSky } from '@test/phone/takeOff';
import { manySessions } from '@test/sessions';

const { clearHistory, deleteFlight, resetData } = QUESTIONS;
const row = () => screen.getByTestId('history-row');
const ancestors = ({ parent }) => (parent ? [parent, ...ancestors(parent)] : []);

/** The box of the nearest view that is placed by coordinates. */
function areaAround(node) {
  const { left, top, width, height } = ancestors(node)
    .map(({ props }) => StyleSheet.flatten(props.style))
    .find((style) => style?.position === 'absolute');
  return { x: left, y: top, width, height };
}

function isScrolledInDialog(node) {
  const types = ancestors(node).map(({ type }) => type);
  return types.slice(0, types.indexOf('Modal')).includes('RCTScrollView');
}

async function openDetail() {
  await player.tap('History');
  await player.pressKey(row());
}

const inset = fc.nat(60);
const situations = fc.record({
  sides: fc.tuple(fc.integer({ min: 320, max: 1100 }), fc.integer({ min: 568, max: 1400 })),
  isWide: fc.boolean(),
  insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
  percents: fc.tuple(fc.nat(100), fc.nat(100)),
});

beforeEach(withSmallSky);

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
  '%s asks clear of the finger, with both answers in view, on any screen',
  async (_, { action }, open, ask) => {
    await player.launch({}, { sessions: manySessions(1) });
    await open();
    let nowMs = performance.now();
    jest.spyOn(performance, 'now').mockImplementation(() => nowMs);

    const asksClear = fc.asyncProperty(situations, async ({ sides, isWide, insets, percents }) => {
      const [width, height] = isWide ? sides.toReversed() : sides;
      const spot = {
        x: Math.round((percents[0] * width) / 100),
        y: Math.round((percents[1] * height) / 100),
      };
      const { top, right, bottom, left } = insets;
      const safeArea = {
        x: left,
        y: top,
        width: width - left - right,
        height: height - top - bottom,
      };
      await fireEvent(screen.getByTestId('window'), 'insetsChange', {
        nativeEvent: { frame: { x: 0, y: 0, width, height }, insets },
      });
      nowMs += 1000;
      await ask(action, spot);

      for (const name of [action, 'Cancel']) {
        const answer = screen
          .getAllByLabelText(name)
          .findLast((node) => ancestors(node).some(({ type }) => type === 'Modal'));
        expect(overlaps(areaAround(answer), squareAround(spot, 32))).toBe(false);
        expect(contains(safeArea, areaAround(answer))).toBe(true);
        expect(isScrolledInDialog(answer)).toBe(false);
      }
      await player.tap('Cancel');
    });
    await fc.assert(asksClear, { numRuns: 25 });
  },
);

test('answers that would leave no room for the question scroll with it', async () => {
  await player.launch();
  await player.tap('Settings');
  await player.tap('Reset all data', { x: 200, y: 420 });
  await fireEvent(screen.getByLabelText('Cancel').parent.parent, 'layout', {
    nativeEvent: { layout: { height: 250 } },
  });
  expect(isScrolledInDialog(screen.getByLabelText('Cancel'))).toBe(true);
});
