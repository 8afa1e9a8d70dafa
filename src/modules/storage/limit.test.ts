import { MAX_HISTORY_BYTES } from '@/constants/storage';
import { active, flightsIn, launch, storing } from '@test/logbooks';
import { fullHistory, sessionNumber } from '@test/sessions';

jest.useFakeTimers();

const FULL = fullHistory();
const NEARLY_FULL = FULL.slice(2);
const flight = sessionNumber(9000);
const outgrown = { ...flight, prizes: 40, namedStarsPassed: Array(300).fill('Sirius') };

test('a full history says so from launch, loses nothing, and has room after a deletion', async () => {
  const store = storing(FULL);
  const { logbook, notice } = await launch(store);
  expect(notice).toBe('historyFull');
  await logbook.saveSession(flight);
  expect(store.items.get('sessions') === JSON.stringify(FULL)).toBe(true);

  await logbook.deleteSession(FULL[0].id);
  expect(logbook.getState().notice).toBeNull();
  await logbook.saveSession(sessionNumber(9001));
  expect(flightsIn(store).at(-1)).toEqual(sessionNumber(9001));
});

test('a flight that crosses the limit midway keeps its earlier save', async () => {
  const store = storing(NEARLY_FULL);
  const { logbook } = await launch(store);
  await logbook.saveSession(active(flight));
  expect(logbook.getState().notice).toBeNull();
  await logbook.saveSession(active(outgrown));
  expect(flightsIn(store).at(-1)).toEqual(active(flight));
  await logbook.saveSession(outgrown);
  const { sessions, notice } = logbook.getState();
  expect([flightsIn(store).at(-1), sessions[0], notice]).toEqual([flight, flight, 'historyFull']);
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
