import { controlsAt } from '@bench/thumbs';

describe('the steering law', () => {
  test.each([
    ['100 pt right', { x: 100, y: 0 }, {}, 1.2, 0],
    ['one point left, with no dead zone', { x: -1, y: 0 }, {}, -0.012, 0],
    ['50 pt up', { x: 0, y: -50 }, {}, 0, 0.6],
    ['50 pt up, inverted', { x: 10, y: -50 }, { invertPitch: true }, 0.12, -0.6],
    ['at half sensitivity', { x: 100, y: 100 }, { sensitivity: 0.5 }, 0.6, -0.6],
    ['each rate limited alone', { x: 100, y: 200 }, { sensitivity: 2 }, 1.5, -1.5],
  ])('%s', (_, offset, settings, yaw, pitch) => {
    expect(controlsAt(0, offset, settings).turn).toEqual({
      yaw: expect.closeTo(yaw, 9),
      pitch: expect.closeTo(pitch, 9),
    });
  });
});
