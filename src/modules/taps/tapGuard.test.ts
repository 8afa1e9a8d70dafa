import { TapGuard } from './tapGuard';

const SPOT = { x: 200, y: 500 };
let guard;
let nowMs;

beforeEach(() => {
  nowMs = 0;
  guard = new TapGuard(() => nowMs);
});

test.each(['noteViewChange', 'noteTap'])(
  'a touch that is down through %s does nothing, and the next one acts',
  (change) => {
    const shouldAct = guard.beginTouch(SPOT);
    guard[change]();
    expect([shouldAct(), guard.beginTouch(SPOT)()]).toEqual([false, true]);
  },
);

test('a spot is ignored for 300 ms after its tap changes the view, and not after later changes', () => {
  guard.noteTap(SPOT);
  nowMs = 1000;
  guard.noteViewChange();
  nowMs = 1299;
  expect([32, 33].map((pt) => guard.beginTouch({ x: 200, y: 500 + pt })())).toEqual([false, true]);
  nowMs = 1300;
  guard.noteViewChange();
  expect(guard.beginTouch(SPOT)()).toBe(true);
});
