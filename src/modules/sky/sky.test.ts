import { START_CAMERA } from '@/models/camera';
import { moveCamera } from '@/modules/flight/motion';
import { realCatalog } from '@bench/catalog';
import { controlsAt } from '@bench/thumbs';
import { fromStart } from '@test/flying';
import { fieldOf, look } from '@test/sky';

const field = fieldOf(realCatalog);
const after = (controls) => moveCamera(START_CAMERA, controls, 1 / 60);

test.each([
  ['stays at rest', false, after(controlsAt(0)), {}],
  ['turns', true, after(controlsAt(0, { x: 1, y: 0 })), {}],
  ['creeps', true, after(controlsAt(0.01)), {}],
  ['rests somewhere else', true, { ...START_CAMERA, position: fromStart({ x: 0.01 }) }, {}],
  ['adapts its exposure', true, START_CAMERA, { exposureMag: 0.01 }],
  ['gets a wider screen', true, START_CAMERA, { size: { width: 400, height: 844 } }],
  ['gets a shorter screen', true, START_CAMERA, { size: { width: 390, height: 800 } }],
])('when a ship at rest %s, its stars are projected again: %s', (_, isAgain, camera, how) => {
  look(field, START_CAMERA);
  field.placed = 0;
  expect(look(field, camera, how).drawn.length).toBeGreaterThan(500);
  expect(field.placed > 0).toBe(isAgain);
});
