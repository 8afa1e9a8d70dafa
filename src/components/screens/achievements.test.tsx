import { fireEvent, screen } from '@testing-library/react-native';

import { COLORS, FONTS } from '@/constants/theme';
import * as achievements from '@/models/achievements';
import { player } from '@test/phone/player';
import { withSmallSky } from '@test/phone/takeOff';
import { sessionNumber } from '@test/sessions';
import { fail } from '@test/stores';

const newBest = () => screen.queryByText(/^New best/);
const firstTime = () => screen.queryByText('For the first time')?.parent ?? null;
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

beforeEach(withSmallSky);

describe('a new best', () => {
  test('shows in the HUD with the prize that beats the best flight, and in the summary', async () => {
    await takeOffAfter([{ prizes: 1 }, { prizes: 0 }]);
    await player.collect(1);
    expect(newBest()).toBeNull();
    await player.collect(2);
    expect(newBest().parent).toHaveTextContent('New best2');
    await endSession();
    expect(newBest()).toHaveTextContent('New best: 2 prizes');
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

test('a star stands out in the summary the first time only, and Home counts it once', async () => {
  await takeOffAfter([{ namedStarsPassed: ['Vega'] }]);
  await passSirius();
  expect(firstTime()).toHaveTextContent(/time1$/);
  expect(screen.getByText('Sirius')).toHaveStyle({
    fontFamily: FONTS.semibold,
    color: COLORS.text,
  });
  expect(screen.getByText('Sirius').parent).toHaveStyle({ color: COLORS.muted });

  await player.tap('Fly Again');
  await passSirius();
  expect(firstTime()).toHaveTextContent(/time0$/);
  expect(screen.getByText('Sirius')).toHaveStyle({ fontFamily: FONTS.regular });
  await player.tap('Home');
  expect(starCount()).toHaveTextContent('2 of 392');
});

test.each([
  ['the flight is too short to save', 2, {}],
  ["the earlier flights can't be read", 6, { read: fail }],
])('no star is called new when %s', async (_, seconds, faults) => {
  await takeOffAfter([], faults);
  await passSirius(seconds);
  expect(screen.getByText('Sirius')).toBeOnTheScreen();
  expect(firstTime()).toBeNull();
});

test("Home's count, the best to beat and the new stars all follow a deletion", async () => {
  await launchWith([
    { prizes: 0, namedStarsPassed: ['Vega'] },
    { prizes: 9, namedStarsPassed: ['Sirius', 'Vega'] },
  ]);
  expect(starCount()).toHaveTextContent('2 of 392');
  await player.tap('History');
  await fireEvent.press(screen.getByText(/9 prizes/));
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

test('Home counts the stars once, and not again on loading the sky or saving a flight in progress', async () => {
  const count = jest.spyOn(achievements, 'starsEverPassed');
  await takeOffAfter([{}]);
  await player.fly(11, 1000);
  expect(count).toHaveBeenCalledTimes(1);
});
