import { NO_STATS } from './flightStats';
import { sessionOf } from './session';

const identity = {
  id: 'a',
  startedAt: '2027-01-02T18:00:00.000Z',
  endedAt: '2027-01-02T18:05:00.000Z',
  status: 'completed',
};

test('warp time never exceeds the duration', () => {
  const session = sessionOf(identity, { ...NO_STATS, elapsedSec: 5.9, warpSec: 5.8 });
  expect(session).toMatchObject({ ...identity, durationSec: 5, warpSec: 5 });
});

test('a flight lasts as long as it was flown, even if the clock is set back', () => {
  const setBack = { ...identity, endedAt: '2027-01-02T17:01:04.000Z' };
  expect(sessionOf(setBack, { ...NO_STATS, elapsedSec: 64 }).endedAt).toBe(
    '2027-01-02T18:01:04.000Z',
  );
});
