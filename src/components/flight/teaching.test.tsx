import { screen } from '@testing-library/react-native';

import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';
import { sessionNumber } from '@test/sessions';

import { lessonsFor } from '../screens/lessons';

const textsOf = (elements) => elements.map(({ props }) => props.children);
const hints = () => textsOf(screen.queryAllByText(/^(Steer to|Drag up)/));

async function openHowToPlay(settings) {
  await player.launch(settings);
  await player.tap('How to Play');
}

beforeEach(withSmallSky);

test('a flight says to steer, and once on course, to drag up a little', async () => {
  await takeOff();
  await player.fly(2, 200);
  expect(hints()).toEqual(['Steer to\nthe dot']);
  expect(screen.queryByText(/keys/)).toBeNull();
  await player.aim();
  await player.fly(0.5);
  expect(hints()).toEqual(['Drag up\na little']);
  player.drag('throttle-zone', 0, -40);
  await player.fly(0.2);
  expect(hints()).toEqual([]);
});

test('"Don\'t show again" removes both hints', async () => {
  await openHowToPlay();
  await player.tap("Don't show again");
  await player.tap('Fly');
  expect(hints()).toEqual([]);
  await player.aim();
  await player.fly(0.5);
  expect(hints()).toEqual([]);
});

test.each([
  [[4, 5], 1],
  [[4, 6], 0],
])('after flights of %j prizes, a flight opens with %d hint', async (counts, shown) => {
  await player.launch({}, { sessions: counts.map((prizes, at) => sessionNumber(at, { prizes })) });
  await player.tap('Fly');
  expect(hints()).toHaveLength(shown);
});

test('How to Play starts with the goal, explains a parsec, and names no keys on a phone', async () => {
  await openHowToPlay();
  expect(textsOf(screen.getAllByRole('heading'))).toEqual([
    'How to Play',
    'Collect gold prizes',
    'Left thumb: steer',
    'Right thumb: speed',
    'Radar',
    'Warp',
  ]);
  expect(screen.getByText(/yellow under 50 .* is 3\.3 light-years/)).toBeOnTheScreen();
  expect(screen.getAllByText(/dot is the prize|speed stays when you lift/)).toHaveLength(2);
  expect(screen.queryByText(/keys|wheel|Escape/)).toBeNull();
});

test.each([
  [false, /^Drag toward the dot\. Ease off as the ring closes/],
  [true, /^Turn toward the dot.*Down climbs, up dives\.$/],
])('with Invert pitch %s, How to Play tells how to steer', async (invertPitch, words) => {
  await openHowToPlay({ invertPitch });
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test.each([false, true])('with a mouse %s, the lessons stay under 90 words', (hasMouse) => {
  const lessons = lessonsFor({ invertPitch: true }, hasMouse);
  expect(lessons.flatMap(({ title, text }) => `${title} ${text}`.split(' ')).length).toBeLessThan(
    90,
  );
});
