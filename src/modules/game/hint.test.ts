import { FIRST_HINT, nextHint } from './hint';

const onCourse = (seconds, throttle = 0) => ({ seconds, throttle, isOnCourse: true });
const offCourse = (seconds, throttle = 0) => ({ seconds, throttle, isOnCourse: false });

/** The hints that a flight shows, in order. */
function hintsShown(stages) {
  let hint = FIRST_HINT;
  let readouts = 0;
  const shown = [hint.shown];
  for (const { seconds, throttle, isOnCourse } of stages) {
    for (let tenth = 0; tenth < 10 * seconds; tenth++) {
      const stats = { elapsedSec: ++readouts / 10 };
      hint = nextHint(hint, { throttle, radar: { isOnCourse }, stats });
      if (hint.shown !== shown.at(-1)) shown.push(hint.shown);
    }
  }
  return shown;
}

test.each([
  [
    'steers and then speeds up',
    [offCourse(3), onCourse(1), onCourse(0.1, 0.2)],
    ['steer', 'throttle', null],
  ],
  ['only brushes the throttle', [onCourse(3, 0.05)], ['steer', 'throttle']],
  ['swings past the dot', [offCourse(3), onCourse(0.2), offCourse(3)], ['steer']],
  [
    'wobbles around the dot',
    [onCourse(1), offCourse(1), onCourse(0.1), offCourse(1)],
    ['steer', 'throttle'],
  ],
  ['loses the dot again', [onCourse(1), offCourse(2)], ['steer', 'throttle', 'steer']],
  ['speeds up just off course', [onCourse(1), offCourse(0.1, 0.2)], ['steer', 'throttle', null]],
  ['speeds up and never steers', [offCourse(9, 0.5)], ['steer']],
  ['speeds up and then steers', [offCourse(3, 0.5), onCourse(1, 0.5)], ['steer', null]],
  ['stops later in the flight', [onCourse(1, 0.5), offCourse(3), onCourse(3)], ['steer', null]],
])('the hints for a player who %s', (_, stages, expected) => {
  expect(hintsShown(stages)).toEqual(expected);
});
