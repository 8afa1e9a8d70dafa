import '@test/phone/nativeLibraries';

import { readFileSync } from 'node:fs';

import { screen, within } from '@testing-library/react-native';

import { STORAGE_NOTICES } from '@/constants/texts';
import * as startingSky from '@/hooks/useStartingSky';
import { resize } from '@test/phone/layout';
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

  await resize(844, 390, { right: 47, bottom: 21, left: 47 });
  expect(titlePart()).toHaveStyle({ flex: 1 });
  expect(useStartingSky).toHaveBeenLastCalledWith({ x: 0, y: 0, width: 844, height: 390 });
  expect(picture() === upright).toBe(false);
});

test('Session Detail gives the start and the end', async () => {
  const [startedAt, endedAt] = [5, 40].map((minute) =>
    new Date(2026, 2, 7, 21, minute).toISOString(),
  );
  await player.launch({}, { sessions: [sessionNumber(0, { startedAt, endedAt })] });
  await player.tap('History');
  await player.tap(/3 prizes/);
  expect(screen.getByText('Started').parent).toHaveTextContent('Started7 Mar 2026, 21:05');
  expect(screen.getByText('Ended').parent).toHaveTextContent('Ended7 Mar 2026, 21:40');
});

test('Settings makes the same promises as PRIVACY.md', async () => {
  await player.launch();
  await player.tap('Settings');
  const policy = readFileSync('PRIVACY.md', 'utf8').replace(/\s+/g, ' ');
  for (const promise of [/collects no data and sends none/, /stored on your device only/]) {
    expect(screen.getByText(promise)).toBeOnTheScreen();
    expect(policy).toMatch(promise);
  }
});

test('the pause menu says when the flight is not being saved', async () => {
  await player.launch({}, { faults: { write: fail } });
  await player.tap('Fly');
  await player.tap('Pause');
  const menu = within(screen.getByText('Paused').parent.parent);
  expect(menu.getByText(STORAGE_NOTICES.historyUnsaved)).toBeOnTheScreen();
});
