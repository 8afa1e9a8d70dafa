import { screen } from '@testing-library/react-native';

import { player } from '@test/phone/player';
import { takeOff } from '@test/phone/takeOff';
import { sessionNumber } from '@test/sessions';
import { fail } from '@test/stores';

const line = () => screen.queryByTestId('destination');
const destinationName = () => /^To (.+), \d+ pc$/.exec(line().props.children)[1];

async function endAfterSixSeconds() {
  await player.fly(6, 500);
  await player.tap('Pause');
  await player.tap('End Session');
}

test('a first flight counts down to Betelgeuse', async () => {
  await takeOff();
  expect(line()).toHaveTextContent('To Betelgeuse, 153 pc');
  player.drag('throttle-zone', 0, -200);
  await player.fly(1.05, 50);
  expect(line()).toHaveTextContent(/^To Betelgeuse, 10\d pc$/);
});

test('the line goes with Star labels off', async () => {
  await takeOff({ labelsOn: false });
  expect(line()).toBeNull();
});

test('a flight sets out for a star that the history does not hold', async () => {
  const namedStarsPassed = ['Betelgeuse', 'Canopus', 'Hadar', 'Acrux'];
  await player.launch({}, { sessions: [sessionNumber(0, { namedStarsPassed })] });
  await player.tap('Fly');
  expect(destinationName()).toBe('Spica');
});

test.each([
  ['is empty', {}],
  ["can't be read", { read: fail }],
])(
  'the summary names where Fly Again goes, a new star each time, when the history %s',
  async (_, faults) => {
    await player.launch({}, { faults });
    await player.tap('Fly');
    const names = new Set();
    for (let flight = 0; flight < 3; flight++) {
      await endAfterSixSeconds();
      const promised = screen.getByText(/^Next: /).props.children.at(-1).props.children;
      await player.tap('Fly Again');
      expect(destinationName()).toBe(promised);
      names.add(promised);
    }
    expect(names.size).toBe(3);
  },
);
