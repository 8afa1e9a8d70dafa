import { TapGuard } from './tapGuard';

const guard = new TapGuard(() => 0);

test('of two touches that are down together, the first to lift acts, before anything is redrawn', () => {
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
