import { MAX_HISTORY_BYTES } from '@/constants/storage';
import { active, flightsIn, launch, storing } from '@test/logbooks';
import { fullHistory, sessionNumber } from '@test/sessions';

jest.useFakeTimers();

const FULL = fullHistory();
const NEARLY_FULL = FULL.slice(2);
const flight = sessionNumber(9000);
const outgrown = { ...flight, prizes: 40, namedStarsPassed: Array(300).fill('Sirius') };

test('a full history says so from launch, loses nothing, and saves waiting flights after a deletion', async () => {
  const store = storing(FULL);
  const { logbook, notice } = await launch(store);
  expect(notice).toBe('historyFull');
  await logbook.saveSession(flight);
  await logbook.saveSession(sessionNumber(9001));
  expect(store.items.get('sessions') === JSON.stringify(FULL)).toBe(true);

  for (const { id } of FULL.slice(0, 3)) await logbook.deleteSession(id);
  expect(flightsIn(store).slice(-3)).toEqual([FULL.at(-1), flight, sessionNumber(9001)]);
  expect(logbook.getState().sessions[1]).toEqual(flight);
  expect(logbook.getState().notice).toBeNull();
});

test.each(['clearSessions', 'reset'])(
  '%s also deletes a flight that waits for room',
  async (method) => {
    const store = storing(FULL);
    const { logbook } = await launch(store);
    await logbook.saveSession(flight);
    await logbook[method]();
    expect(flightsIn(store)).toEqual([]);
  },
);

test('a save does not parse the history again', async () => {
  const { logbook } = await launch(storing(NEARLY_FULL));
  const parse = jest.spyOn(JSON, 'parse');
  await logbook.saveSession(active(flight));
  await logbook.saveSession(active(flight, { prizes: 4 }));
  expect(parse.mock.calls.length).toBe(0);
  parse.mockRestore();
});

test('a flight that crosses the limit midway keeps its earlier save, until there is room', async () => {
  const store = storing(NEARLY_FULL);
  const { logbook } = await launch(store);
  await logbook.saveSession(active(flight));
  expect(logbook.getState().notice).toBeNull();
  await logbook.saveSession(active(outgrown));
  expect(flightsIn(store).at(-1)).toEqual(active(flight));
  await logbook.saveSession(outgrown);
  const { sessions, notice } = logbook.getState();
  expect([flightsIn(store).at(-1), sessions[0], notice]).toEqual([flight, flight, 'historyFull']);

  for (const { id } of NEARLY_FULL.slice(0, 9)) await logbook.deleteSession(id);
  expect([flightsIn(store).at(-1), logbook.getState().notice]).toEqual([outgrown, null]);
});

test.each([
  [0, 1],
  [1, 0],
])('%d bytes over the limit once completed, %d flight is saved', async (over, saved) => {
  const room = MAX_HISTORY_BYTES - Buffer.byteLength(JSON.stringify(['', flight]));
  const { logbook } = await launch(storing([' '.repeat(room + over)]));
  await logbook.saveSession(active(flight));
  await logbook.saveSession(flight);
  expect(logbook.getState().sessions).toHaveLength(saved);
});
