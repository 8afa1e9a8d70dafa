import '@test/phone/nativeLibraries';

import { screen } from '@testing-library/react-native';

import { device } from '@test/phone/device';
import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';
import { fail } from '@test/stores';

/** Makes one of a module's functions throw on demand, on either thread. */
function mockExport(path, name) {
  const { sharedWithUI } = jest.requireActual('@test/phone/uiRuntime');
  const actual = jest.requireActual(path);
  const wrapper = (...args) => {
    if (mockFaults[name]?.(...args)) throw new Error(`${name} broke.`);
    return actual[name](...args);
  };
  sharedWithUI.set(wrapper, wrapper);
  return { ...actual, [name]: wrapper };
}
jest.mock('@/modules/render/renderer', () =>
  mockExport('@/modules/render/renderer', 'buildRenderer'),
);
jest.mock('@/modules/render/frame', () => ({
  ...mockExport('@/modules/render/frame', 'drawScene'),
  drawStartingSky: mockExport('@/modules/render/frame', 'drawStartingSky').drawStartingSky,
}));
jest.mock('@/modules/flight/radarLabel', () =>
  mockExport('@/modules/flight/radarLabel', 'radarLabel'),
);

/** For each wrapped function, a test of its arguments that says whether it throws. */
let mockFaults = {};

function expectFailureOf(name) {
  expect(screen.getByRole('alert')).toHaveTextContent(/^The game could not be drawn/);
  expect(device.caughtErrors.splice(0).join()).toContain(`${name} broke.`);
  expect(console.error.mock.calls.join()).toContain(`${name} broke.`);
}

async function tryAgain() {
  mockFaults = {};
  await player.tap('Try Again');
  expect(screen.getByRole('button', { name: 'Fly' })).toBeEnabled();
}

beforeEach(() => {
  withSmallSky();
  mockFaults = {};
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test.each(['buildRenderer', 'drawStartingSky'])(
  'a throw in %s ends in a message, and Try Again reaches Home',
  async (name) => {
    mockFaults[name] = () => true;
    await player.launch();
    expectFailureOf(name);
    await tryAgain();
  },
);

test.each([
  ['a frame', 'drawScene'],
  ["React's rendering", 'radarLabel'],
])('a throw in %s stops the flight, and saves it up to that moment', async (_, name) => {
  await takeOff();
  await player.fly(8, 500);
  mockFaults[name] = () => true;
  await player.fly(0.2, 200);
  expectFailureOf(name);
  expect([device.frameCallbacks.size, device.awakeLocks]).toEqual([0, 0]);
  expect(device.players.ambient.isPlaying).toBe(false);
  expect(await player.stored()).toMatchObject([{ status: 'completed', durationSec: 7 }]);

  await tryAgain();
  await player.tap('Fly');
  await player.collect(1);
});

test("a throw in a pause's still frame ends in the message too", async () => {
  await takeOff();
  mockFaults.drawScene = () => true;
  await player.emit('change', 'background');
  expectFailureOf('drawScene');
});

test('a prize whose own frame throws is kept, even while storage is failing', async () => {
  mockFaults.drawScene = (_, { flight }) => flight.stats.prizes > 0;
  await player.launch({}, { faults: { write: fail } });
  await player.tap('Fly');
  await expect(player.collect(1)).rejects.toThrow('Unable to find');
  expectFailureOf('drawScene');
  player.lift('throttle-zone');
  player.lift('steer-zone');
  await tryAgain();
  expect(screen.getByTestId('total-prizes')).toHaveTextContent('1');
});
