import { assert, constantFrom, property } from 'fast-check';

import { isInPlainView } from '@/models/clearView';
import { length } from '@/models/vec3';
import { screenDistance, squareAround } from '@/models/viewport';
import { LANDSCAPE, layoutFor, PORTRAIT } from '@bench/screens';
import { vector } from '@test/arbitraries';
import { flightToward, fromStart } from '@test/flying';
import { viewpointOf } from '@test/viewpoint';

import { gemIn } from './gem';
import { pointerTo } from './pointer';

const SPLIT = layoutFor({ width: 360, height: 370 }, { hints: { steer: true, throttle: true } });

function seen(local, layout = PORTRAIT, temporaryPanels = []) {
  const flight = flightToward(fromStart(local));
  const gem = gemIn(viewpointOf(undefined, layout), flight, 1);
  return { gem, pointer: pointerTo(flight.radar.dot, gem, layout, temporaryPanels) };
}

test.each([
  ['right', { x: 50, z: 40 }, { x: 377, y: 422 }],
  ['left and behind', { x: -5, z: -40 }, { x: 13, y: 422 }],
])('a prize to the %s has a pointer at that edge', (_, local, { x, y }) => {
  const at = { x: expect.closeTo(x, -1), y: expect.closeTo(y) };
  expect(seen(local).pointer).toMatchObject({ at, alpha: 1 });
});

test('there is none while the gem shows, and one while the radar or a caption hides it', () => {
  expect(seen({ x: 9, y: 9, z: 60 }).pointer).toBeNull();
  expect(seen({ y: -40, z: 60 }).pointer).toMatchObject({ angleRad: expect.closeTo(Math.PI / 2) });
  expect(
    seen({ y: 20, z: 60 }, PORTRAIT, [squareAround({ x: 195, y: 280 }, 30)]).pointer.alpha,
  ).toBe(1);
});

test('wherever the prize is, the gem or a whole pointer is on the screen', () => {
  const places = vector(80).filter((local) => length(local) > 2);
  assert(
    property(places, constantFrom(PORTRAIT, LANDSCAPE, SPLIT), (local, layout) => {
      const { gem, pointer } = seen(local, layout);
      const clear = { area: layout.clearView.area, obstacles: layout.panels };
      const at = pointer?.alpha === 1 ? pointer.at : gem.at;
      expect(isInPlainView(squareAround(at, 0), clear)).toBe(true);
      expect(screenDistance(at, layout.radarCentre)).toBeGreaterThan(layout.radar.width / 2);
    }),
    { numRuns: 500 },
  );
});

test.each([PORTRAIT, LANDSCAPE, SPLIT])(
  'it glides round the view, clear of the instruments and the caption',
  (layout) => {
    const clear = {
      ...layout.clearView,
      obstacles: [...layout.panels, layout.gauge, layout.radar, layout.caption],
    };
    const track = Array.from({ length: 721 }, (_, step) => {
      const angle = (step * Math.PI) / 360;
      return pointerTo({ x: Math.cos(angle), y: Math.sin(angle) }, null, layout, []).at;
    });
    expect(track.filter((at) => !isInPlainView(squareAround(at, 10), clear))).toEqual([]);
    expect(
      Math.max(...track.slice(1).map((at, step) => screenDistance(at, track[step]))),
    ).toBeLessThan(7);
  },
);
