import { TapGuard } from './tapGuard';

const SPOT = { x: 200, y: 500 };
let guard;
let nowMs;

beforeEach(() => {
  nowMs = 0;
  guard = new TapGuard(() => nowMs);
});

test('of two touches that are down together, only the first to lift acts', () => {
  const [one, other] = [guard.watch(), guard.watch()];
  one.begin();
  other.begin();
  expect([other.end(), one.end()]).toEqual([true, false]);
});

test('a touch that is down while the view changes does nothing, and the next one acts', () => {
  const taps = guard.watch();
  taps.begin();
  guard.noteViewChange();
  expect([taps.end(), taps.end()]).toEqual([false, true]);
});

test('a spot is ignored for 450 ms after its tap changes the view, and not after later changes', () => {
  guard.noteTap(SPOT);
  expect(guard.isRepeat(SPOT)).toBe(false);
  guard.noteViewChange();
  nowMs = 449;
  expect(guard.isRepeat(SPOT)).toBe(true);
  nowMs = 450;
  guard.noteViewChange();
  expect(guard.isRepeat(SPOT)).toBe(false);
});
