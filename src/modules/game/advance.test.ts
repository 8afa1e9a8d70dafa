import { START_CAMERA } from '@/models/camera';
import { facing } from '@/models/quat';
import { overlaps, screenDistance, squareAround } from '@/models/viewport';
import { realCatalog } from '@bench/catalog';
import { normalize } from '@bench/poses';
import { thumbsAt } from '@bench/thumbs';
import { setupWith } from '@test/drawing';
import { flightToward, fromStart, seenFrom } from '@test/flying';
import { gameWith, namedStar, play } from '@test/playing';

const shown = (frames, part) => frames.map(({ scene }) => scene.instruments[part]);
const toward = (local) => gameWith(flightToward(fromStart(local)));

describe('a collection', () => {
  const collect = (setup, local = { x: 1, z: 10 }) => {
    const frames = play(toward(local), 1.6, thumbsAt(0.6), setup);
    const at = frames.findIndex(({ events }) => events.includes('collected'));
    return { frames, at, burst: shown(frames, 'burst')[at] };
  };

  test('breaks the gem where it was last drawn, for 0.8 s, as the next one arrives', () => {
    const { frames, at, burst } = collect();
    const gems = shown(frames, 'gem');
    expect(burst).toMatchObject({ origin: gems[at - 1].at, sizePt: gems[at - 1].halfHeightPt });
    expect(shown(frames, 'burst').filter(Boolean).length / 60).toBeCloseTo(0.8, 1);
    expect([gems[at - 1].arrival, gems[at].arrival, gems[at + 15].arrival]).toEqual(
      [1, 0, 0.5].map((share) => expect.closeTo(share, 1)),
    );
  });

  test('differs from the last, and is calmer with Reduce Motion', () => {
    const flown = ({ burst }) => screenDistance(burst.shards[0].from, burst.shards[0].to);
    expect(collect(undefined, { x: 1, z: 11 }).burst.shards[0].angleRad).not.toBe(
      collect().burst.shards[0].angleRad,
    );
    expect(flown(collect(setupWith({}, 0.3))) / flown(collect())).toBeCloseTo(0.3);
  });
});

describe('a named star', () => {
  const towardVega = gameWith(
    flightToward(fromStart({ z: -200 }), {
      ...START_CAMERA,
      orientation: facing(normalize(namedStar('Vega'))),
    }),
  );

  test('is captioned as it approaches, and leaving the Sun passes none of the seven around it', () => {
    const frames = play(towardVega, 2.5, thumbsAt(0.25));
    const announced = new Set(shown(frames, 'caption').map((caption) => caption?.star.name));
    expect([...announced]).toEqual([undefined, 'Vega']);
    expect(frames[0].scene.flight.stats.namedStarsPassed).toEqual([]);
  });

  test('brings the pointer only while its caption hides the gem', () => {
    const { viewport, caption: place } = setupWith().layout;
    const y = (50 * (viewport.centre.y - place.y - place.height / 2)) / viewport.focalLength;
    const game = toward({ y, z: 50 });
    const caption = { star: namedStar('Vega'), startedAtSec: -2.1 };
    const frames = play({ ...game, instruments: { ...game.instruments, caption } }, 0.2);
    expect(shown(frames, 'pointer').map(Boolean)).toEqual(shown(frames, 'caption').map(Boolean));
    expect(new Set(shown(frames, 'pointer').map(Boolean))).toEqual(new Set([true, false]));
  });

  test('has neither caption nor label with labels off, and is still recorded', () => {
    const frames = play(towardVega, 2.5, thumbsAt(0.25), setupWith({ labelsOn: false }));
    expect(shown(frames, 'caption').filter(Boolean)).toEqual([]);
    expect(shown(frames, 'labels').flatMap((labels) => labels.shown)).toEqual([]);
    expect(frames.at(-1).scene.flight.stats.namedStarsPassed).toContain('Vega');
  });

  test('acceptance 8: is labelled within 15 pc', () => {
    const heading = normalize(namedStar('Aldebaran'));
    const start = flightToward(fromStart({ z: -200 }), {
      ...START_CAMERA,
      orientation: facing(heading),
    });
    const frames = play(gameWith(start), 0.6, thumbsAt(0.5));
    const first = frames.find(({ scene }) =>
      scene.instruments.labels.shown.some(({ name }) => name === 'Aldebaran'),
    );
    const { x, y, z } = realCatalog.namedStars.find(({ name }) => name === 'Aldebaran');
    expect(Math.hypot(x, y, z) - first.scene.flight.stats.distancePc).toBeCloseTo(14.9, 0);
  });
});

test('a straight run at full throttle brings the pointer, and then the thin-sky notice', () => {
  const frames = play(toward({ x: 20, z: 50 }), 7.5, thumbsAt(1), undefined, 20);
  const firstSec = (part) => shown(frames, part).findIndex(Boolean) / 20;
  expect([firstSec('pointer'), firstSec('thinSkyNotice')]).toEqual(
    [0.2, 6.8].map((sec) => expect.closeTo(sec, 0.5)),
  );
});

test('the thin-sky notice gives way to a caption, whose place it shares', () => {
  const deneb = { ...START_CAMERA, position: namedStar('Deneb') };
  const camera = { ...deneb, position: seenFrom(deneb, { x: 2, z: -40 }) };
  const game = gameWith(flightToward(seenFrom(camera, { z: 80 }), camera));
  const states = play(game, 4, thumbsAt(0.55), undefined, 20).map(
    ({ scene: { instruments } }) => `${!!instruments.caption} ${!!instruments.thinSkyNotice}`,
  );
  expect([...new Set(states)]).toEqual(['false true', 'true false']);
});

test('a new prize is placed clear of the instruments on this screen', () => {
  const nextGem = (layout) =>
    shown(play(toward({ z: 2 }), 0.1, thumbsAt(0.5), { ...setupWith(), layout }), 'gem').at(-1).at;
  const { layout } = setupWith();
  const panel = squareAround(nextGem(layout), 10);
  const clearView = { ...layout.clearView, obstacles: [...layout.clearView.obstacles, panel] };
  expect(overlaps(squareAround(nextGem({ ...layout, clearView }), 15), panel)).toBe(false);
});

describe('the sky', () => {
  const viewAfter = (thumbs, setup) =>
    play(toward({ z: 60 }), 0.1, thumbs, setup).at(-1).scene.sky.view;

  test('bends its streaks with the turn, and shortens them with Reduce Motion', () => {
    const { curvature } = viewAfter(thumbsAt(1, { x: 100, y: -50 }));
    expect(curvature).toEqual({
      yaw: expect.closeTo(1.2 / 50, 6),
      pitch: expect.closeTo(0.6 / 50, 6),
    });
    expect(viewAfter(thumbsAt(1), setupWith({}, 0.3)).streakPt).toBeCloseTo(36);
  });

  test('shows its stars brighter after a while where they are few', () => {
    const camera = { ...START_CAMERA, position: fromStart({ x: 300 }) };
    const start = gameWith(flightToward(fromStart({ x: 300, z: 60 }), camera));
    const gains = play(start, 3, thumbsAt(0), undefined, 20).map(
      ({ scene }) => scene.sky.view.exposureCurve.gain,
    );
    expect([gains[0], gains.at(-1) < 0.5]).toEqual([1, true]);
  });
});
