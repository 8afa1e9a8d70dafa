import { useMemo } from 'react';

import { starsEverPassed } from '@/models/achievements';
import { nextSeed } from '@/models/random';
import { itineraryFor } from '@/modules/route/itinerary';
import type { Itinerary } from '@/modules/route/route';

import { useKnownHistory } from './useKnownHistory';
import { useStored } from './useLogbook';
import { useRenderer } from './useRenderer';

/** Stands in for the number of flights that can't be read, so that each launch goes somewhere else. */
const UNKNOWN_FLIGHTS = nextSeed(Math.random);

/** Where the next flight goes. The summary and that flight agree, since it follows from the history. */
export function useItinerary(): Itinerary {
  const { namedStars } = useRenderer();
  const sessions = useStored('sessions');
  const flightsFlown = sessions.length + (useKnownHistory() ? 0 : UNKNOWN_FLIGHTS);
  return useMemo(
    () => itineraryFor(namedStars, starsEverPassed(sessions), flightsFlown),
    [namedStars, sessions, flightsFlown],
  );
}
