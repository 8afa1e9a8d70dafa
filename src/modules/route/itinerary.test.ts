import { START_CAMERA } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { distance, length, ORIGIN } from '@/models/vec3';
import { startFlight } from '@/modules/flight/step';
import { realCatalog } from '@bench/catalog';
import { isLegal, prizeSeenIn, showsPlainly } from '@bench/chase/measures';
import { firstFlight } from '@bench/flights';
import { LANDSCAPE, PORTRAIT } from '@bench/screens';

import { itineraryFor } from './itinerary';
import { legTo } from './leg';

const { namedStars } = realCatalog;
const ALL = new Set(namedStars.map(({ name }) => name));
const nextStar = (seen, flights) => itineraryFor(namedStars, seen, flights).destination;
const namesFor = (seen, count) =>
  new Set(Array.from({ length: count }, (_, flight) => nextStar(seen, flight + 1).name));

test("a first flight goes to Betelgeuse, and opens on Home's view of Orion with a red dot", () => {
  const { route, camera, radar } = firstFlight(1);
  const [heading, home] = [camera, START_CAMERA].map((view) => axesOf(view.orientation).forward);
  expect([route.destination.name, radar.band]).toEqual(['Betelgeuse', 'far']);
  expect(distance(heading, home)).toBeLessThan(2e-4);
});

test('flights go to new stars: the famous first, and the farthest last', () => {
  const order = [];
  while (order.length < ALL.size) {
    order.push(nextStar(new Set(order.map(({ name }) => name)), order.length));
  }
  expect(new Set(order).size).toBe(392);
  expect(order.slice(0, 20).filter((star) => star.mag > 2.5 || length(star) < 66)).toEqual([]);
  expect(order.slice(0, 350).filter((star) => length(star) > 800)).toEqual([]);
});

test('a player who never gets there is not sent to the same star every time', () => {
  expect(namesFor(new Set(), 3)).toEqual(new Set(['Betelgeuse', 'Canopus', 'Hadar']));
});

test("a flight's route knows which stars the history holds", () => {
  const { route } = startFlight(1, itineraryFor(namedStars, new Set(['Vega']), 1));
  expect(route.seenBefore).toEqual({ Vega: true });
});

test('with all 392 passed, forty flights have forty destinations', () => {
  expect(namesFor(ALL, 40).size).toBe(40);
});

test('a flight to any star starts at the Sun, stopped and north up, with it and a legal prize in view', () => {
  const faulty = namedStars.filter((destination, seed) => {
    const flight = startFlight(seed, { destination, seenBefore: {} });
    const { camera } = flight;
    const sights = [prizeSeenIn(flight), legTo(destination, camera)];
    expect(camera).toMatchObject({ position: ORIGIN, speed: 0 });
    expect(axesOf(camera.orientation).right.z).toBeCloseTo(0);
    const areInView = ({ clearView }) =>
      sights.every((local) => showsPlainly(local, clearView, 15));
    return (
      flight.radar.isOnCourse || !isLegal(sights[0]) || ![PORTRAIT, LANDSCAPE].every(areInView)
    );
  });
  expect(faulty.map(({ name }) => name)).toEqual([]);
});
