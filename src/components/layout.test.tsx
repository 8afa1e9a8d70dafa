import { screen } from '@testing-library/react-native';

import { layOut } from '@test/phone/layout';
import { player } from '@test/phone/player';
import { withSmallSky } from '@test/phone/takeOff';
import { textOf } from '@test/phone/yoga';
import { manySessions } from '@test/sessions';

const SIDEWAYS = { width: 844, height: 390, insets: { right: 47, bottom: 21, left: 47 } };
const PHONES = [
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  SIDEWAYS,
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
];

/** The buttons that lead through every screen, dialog and overlay. */
const TOUR = [
  ...['How to Play', 'Got it', 'Settings', 'Reset all data', 'Cancel', 'Back'],
  ...['History', /3 prizes/, 'Back', 'Back', 'Fly', 'Pause', 'End Session'],
];

beforeEach(async () => {
  withSmallSky();
  await player.launch({}, { sessions: manySessions(1) });
});

test.each(PHONES)(
  "at $width×$height, a phone's Yoga stretches nothing that CSS would not",
  async (phone) => {
    const placesOfText = async (isLikeCss) => {
      const boxes = await layOut(phone, isLikeCss);
      const texts = screen.getAllByText(/./).filter(({ parent }) => parent.type !== 'Text');
      return texts.map((text) => {
        const { x, y } = boxes.get(text);
        return `${textOf(text)} at ${Math.round(x)}, ${Math.round(y)}`;
      });
    };
    for (const name of TOUR) {
      await player.tap(name);
      expect(await placesOfText(false)).toEqual(await placesOfText(true));
    }
  },
);

test("sideways, a summary's stars stand beside its figures", async () => {
  for (const name of ['Fly', 'Pause', 'End Session']) await player.tap(name);
  const boxes = await layOut(SIDEWAYS);
  const [figures, stars] = ['Duration', 'Named stars passed'].map((name) =>
    boxes.get(screen.getByText(name)),
  );
  expect([stars.y - figures.y, stars.x - figures.x > 350]).toEqual([0, true]);
});

test("sideways, iOS's largest text leaves every page room for two lines", async () => {
  for (const name of TOUR) {
    await player.tap(name);
    const boxes = await layOut({ ...SIDEWAYS, fontScale: 3.57 });
    const [page = screen.root] = screen.queryAllByTestId(/^(scroller|history-list)$/);
    expect(boxes.get(page).height).toBeGreaterThan(140);
  }
});
