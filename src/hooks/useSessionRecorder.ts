import { getRandomBytes } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as uuid } from 'uuid';

import { AUTOSAVE_SEC } from '@/constants/storage';
import type { FlightStats } from '@/models/flightStats';
import { isTooShort, type Session, sessionOf } from '@/models/session';

import { useLogbook } from './useLogbook';

/** A browser has no `randomUUID` over plain HTTP, which is how a phone reaches a local server. */
const newId = (): string => uuid({ random: getRandomBytes(16) });

/**
 * Saves the flight at its start, once it is worth keeping, every ten seconds and when paused.
 * Returns what ends it.
 */
export function useSessionRecorder(stats: FlightStats, isPaused: boolean): () => Session {
  const logbook = useLogbook();
  const [identity] = useState(() => ({ id: newId(), startedAt: new Date().toISOString() }));

  const save = (status: Session['status']): Session => {
    const session = sessionOf({ ...identity, endedAt: new Date().toISOString(), status }, stats);
    void logbook.saveSession(session);
    return session;
  };

  // A pause saves at once, in case the app is about to die, and again with its last readout.
  const checkpoint = isPaused ? stats : Math.floor(stats.elapsedSec / AUTOSAVE_SEC);
  const isWorthKeeping = !isTooShort({ durationSec: stats.elapsedSec, prizes: stats.prizes });
  const autosave = useEffectEvent(() => void save('active'));
  useEffect(() => autosave(), [checkpoint, isWorthKeeping]);

  // A drawing failure removes the screen without End Session.
  const endOnUnmount = useEffectEvent(() => void save('completed'));
  useEffect(() => () => endOnUnmount(), []);

  return () => save('completed');
}
