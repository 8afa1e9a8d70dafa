import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { useLogbook } from './useLogbook';

import { AUTOSAVE_SEC } from '@/constants/storage';
import type { FlightStats } from '@/models/flightStats';
import { type Session, sessionOf } from '@/models/session';

/** Saves the flight at its start, every ten seconds and when paused. Returns what ends it. */
export function useSessionRecorder(stats: FlightStats, isPaused: boolean): () => Session {
  const logbook = useLogbook();
  const [identity] = useState(() => ({ id: randomUUID(), startedAt: new Date().toISOString() }));

  const save = (status: Session['status']): Session => {
    const session = sessionOf({ ...identity, endedAt: new Date().toISOString(), status }, stats);
    void logbook.saveSession(session);
    return session;
  };

  // A pause saves at once, in case the app is about to die, and again with its last readout.
  const checkpoint = isPaused ? stats : Math.floor(stats.elapsedSec / AUTOSAVE_SEC);
  const autosave = useEffectEvent(() => void save('active'));
  useEffect(() => autosave(), [checkpoint]);

  return () => save('completed');
}
