import { fireEvent, screen } from '@testing-library/react-native';

import { player } from '@test/phone/player';
import { withSmallSky } from '@test/phone/takeOff';
import { toUI } from '@test/phone/uiRuntime';
import { sessionNumber } from '@test/sessions';

const PRIZES = [2, 5, 7];
const row = (prizes) => screen.getByRole('button', { name: new RegExp(`${prizes} prizes`) });
const question = () => screen.queryByRole('heading', { name: 'Delete this flight?' });

beforeEach(async () => {
  withSmallSky();
  await player.launch({}, { sessions: PRIZES.map((prizes, at) => sessionNumber(at, { prizes })) });
  await player.tap('History');
});

describe.each([
  ['a swipe', player.dragRow],
  ["a screen reader's Delete", (chosen) => fireEvent(chosen, 'accessibilityAction')],
  [
    "the detail's Delete",
    async (chosen) => {
      await player.pressKey(chosen);
      await player.tap('Delete');
    },
  ],
])('%s', (_, askToDelete) => {
  test.each(PRIZES)('names and deletes the flight of %d prizes, and no other', async (prizes) => {
    await askToDelete(row(prizes));
    expect(screen.getByLabelText('Delete this flight?')).toHaveTextContent(`${prizes} prizes`, {
      exact: false,
    });
    await player.pressKey(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    const left = (await player.stored()).map((session) => session.prizes);
    expect(left.sort()).toEqual(PRIZES.filter((other) => other !== prizes));
  });
});

test.each([
  ['a scroll that drifts left', { isScrolling: true }],
  ["a swipe that Android's Back gesture cancels", { canceled: true }],
  ['a swipe that stops short', { pt: 30 }],
])('%s asks nothing, and leaves the row in place', async (_, drag) => {
  await player.dragRow(row(5), drag);
  expect(question()).not.toBeOnTheScreen();
  const [{ translateX }] = row(5).parent.props.style.at(-1).transform;
  expect(toUI(translateX).get()).toBe(0);
});
