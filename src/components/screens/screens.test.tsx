import '@test/phone/nativeLibraries';

import { fireEvent, screen, within } from '@testing-library/react-native';

import { STORAGE_NOTICES } from '@/constants/texts';
import * as startingSky from '@/hooks/useStartingSky';
import { player } from '@test/phone/player';
import { withSmallSky } from '@test/phone/takeOff';
import { toUI } from '@test/phone/uiRuntime';
import { sessionNumber } from '@test/sessions';
import { fail } from '@test/stores';

beforeEach(withSmallSky);

test('Home follows a rotation, with its menu beside the title and its sky drawn again', async () => {
  const useStartingSky = jest.spyOn(startingSky, 'useStartingSky');
  const picture = () => toUI(useStartingSky.mock.results.at(-1).value).get();
  const titlePart = () => screen.getByRole('heading').parent;
  await player.launch();
  const upright = picture();
  expect(titlePart()).not.toHaveStyle({ flex: 1 });

  const frame = { x: 0, y: 0, width: 844, height: 390 };
  const insets = { top: 0, right: 47, bottom: 21, left: 47 };
  await fireEvent(screen.getByTestId('window'), 'insetsChange', { nativeEvent: { frame, insets } });
  expect(titlePart()).toHaveStyle({ flex: 1 });
  expect(useStartingSky).toHaveBeenLastCalledWith(frame);
  expect(picture() === upright).toBe(false);
});

test('Session Detail gives the start and the end', async () => {
  const [startedAt, endedAt] = [5, 40].map((minute) =>
    new Date(2026, 2, 7, 21, minute).toISOString(),
  );
  await player.launch({}, { sessions: [sessionNumber(0, { startedAt, endedAt })] });
  await player.tap('History');
  await fireEvent.press(screen.getByText(/3 prizes/));
  expect(screen.getByText('Started').parent).toHaveTextContent('Started7 Mar 2026, 21:05');
  expect(screen.getByText('Ended').parent).toHaveTextContent('Ended7 Mar 2026, 21:40');
});

test('the pause menu says when the flight is not being saved', async () => {
  await player.launch({}, { faults: { write: fail } });
  await player.tap('Fly');
  await player.tap('Pause');
  const menu = within(screen.getByText('Paused').parent);
  expect(menu.getByText(STORAGE_NOTICES.historyUnsaved)).toBeOnTheScreen();
});
