import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { COLORS, FONTS } from '@/constants/theme';
import * as achievements from '@/models/achievements';
import { player } from '@test/phone/player';
import { withSmallSky } from '@test/phone/takeOff';
import { sessionNumber } from '@test/sessions';
import { fail } from '@test/stores';

const newBest = () => screen.queryByText(/^New best/);
const firstTime = () => screen.queryByText('For the first time')?.parent ?? null;
/** The list of stars comes before the next flight's destination. */
const listedSirius = () => screen.getAllByText('Sirius')[0];
const starCount = () => screen.getByTestId('named-stars-passed');

const launchWith = (flights, faults) =>
  player.launch({}, { sessions: flights.map((flight, at) => sessionNumber(at, flight)), faults });

async function takeOffAfter(flights, faults) {
  await launchWith(flights, faults);
  await player.tap('Fly');
}

async function endSession() {
  player.lift('throttle-zone');
  await player.tap('Pause');
  await player.tap('End Session');
}

/** Sirius lies near the starting course. */
async function passSirius(seconds = 6) {
  player.drag('throttle-zone', 0, -130);
  await player.fly(seconds, 200);
  await endSession();
}

const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => {
  withSmallSky();
  AccessibilityInfo.announceForAccessibility.mockClear();
});

describe('a new best', () => {
  test('shows in the HUD with the prize that beats the best flight, and in the summary', async () => {
    await takeOffAfter([{ prizes: 1 }, { prizes: 0 }]);
    await player.collect(1);
    expect(newBest()).toBeNull();
    await player.collect(2);
    expect(newBest().parent.parent).toHaveTextContent('Prizes2New best');
    expect(announced()).toEqual(['New best']);
    await endSession();
    expect(newBest()).toHaveTextContent('New best: 2 prizes');
    expect(announced()).toEqual(['New best', 'New best: 2 prizes']);
  });

  test('is not claimed by a first flight, nor by a second that equals it', async () => {
    await launchWith([]);
    for (const button of ['Fly', 'Fly Again']) {
      await player.tap(button);
      await player.collect(1);
      expect(newBest()).toBeNull();
      await endSession();
      expect(newBest()).toBeNull();
    }
  });
});

test.each([
  ['a first flight', 61, [], '1.0'],
  ['a slower flight', 61, [{ prizes: 9, durationSec: 600 }], '1.0, your best'],
  ['an equal flight', 61, [{ prizes: 2, durationSec: 120 }], '1.0'],
  ['a brief, quick flight', 61, [{ prizes: 9, durationSec: 59 }, { prizes: 0 }], '1.0, your best'],
  ['a slower flight', 59, [{ prizes: 0 }], null],
])('after %s, one prize in %d s is rated', async (_, seconds, earlier, rate) => {
  await takeOffAfter(earlier);
  await player.collect(1);
  player.drag('throttle-zone', 0, 0);
  await player.fly(seconds - player.hud('time'), 1000);
  await endSession();
  const row = screen.queryByText('Prizes a minute')?.parent;
  expect(row?.children[1].props.children ?? null).toBe(rate);
});

test('a notice is announced', async () => {
  await takeOffAfter([]);
  await endSession();
  expect(announced()).toEqual(['This flight was too short to save.']);
});

test('a star stands out in the summary the first time only, and Home counts it once', async () => {
  await takeOffAfter([{ namedStarsPassed: ['Vega'] }]);
  await passSirius();
  expect(firstTime()).toHaveTextContent(/time1$/);
  expect(listedSirius()).toHaveStyle({
    fontFamily: FONTS.semibold,
    color: COLORS.text,
  });
  expect(listedSirius().parent).toHaveStyle({ color: COLORS.muted });

  await player.tap('Fly Again');
  await passSirius();
  expect(firstTime()).toBeNull();
  expect(listedSirius()).toHaveStyle({ fontFamily: FONTS.regular });
  await player.tap('Home');
  expect(starCount()).toHaveTextContent('2 of 392');
});

test.each([
  ['the flight is too short to save', 2, {}],
  ["the earlier flights can't be read", 6, { read: fail }],
])('no star is called new when %s', async (_, seconds, faults) => {
  await takeOffAfter([], faults);
  await passSirius(seconds);
  expect(listedSirius()).toBeOnTheScreen();
  expect(firstTime()).toBeNull();
});

test("Home's count, the best to beat and the new stars all follow a deletion", async () => {
  await launchWith([
    { prizes: 0, namedStarsPassed: ['Vega'] },
    { prizes: 9, namedStarsPassed: ['Sirius', 'Vega'] },
  ]);
  expect(starCount()).toHaveTextContent('2 of 392');
  await player.tap('History');
  await player.tap(/9 prizes/);
  await player.tap('Delete');
  const confirm = await player.hold(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await confirm();
  await player.tap('Back');
  expect(starCount()).toHaveTextContent('1 of 392');

  await player.tap('Fly');
  player.drag('throttle-zone', 0, -130);
  await player.fly(0.2);
  await player.collect(1);
  expect(newBest()).toBeOnTheScreen();
  await endSession();
  expect(newBest()).toHaveTextContent('New best: 1 prize');
  expect(firstTime()).toHaveTextContent(/time1$/);
});

test("the history's stars are gathered once for Home and once for a flight, and not at each save", async () => {
  const count = jest.spyOn(achievements, 'starsEverPassed');
  await launchWith([{}]);
  expect(count).toHaveBeenCalledTimes(1);
  await player.tap('Fly');
  await player.fly(11, 1000);
  expect(count).toHaveBeenCalledTimes(2);
});
