import { starsWithin } from '@/models/star';
import { realCatalog } from '@bench/catalog';
import { firstFlight } from '@bench/flights';
import { controlsAt } from '@bench/thumbs';
import { hold, worldOf } from '@test/flying';

test('the short list holds every star within 15 pc, and most frames reuse it', () => {
  const { namedStars } = realCatalog;
  const world = worldOf(namedStars);
  const steps = hold(firstFlight(1), controlsAt(0.55, { x: 40, y: 9 }), 12, { world });
  const missing = steps.flatMap(({ flight: { camera, nearby } }) =>
    starsWithin(namedStars, camera.position, 15).filter((star) => !nearby.stars.includes(star)),
  );
  expect(missing).toEqual([]);
  expect(new Set(steps.map(({ flight }) => flight.nearby)).size).toBeLessThan(steps.length / 10);
});
