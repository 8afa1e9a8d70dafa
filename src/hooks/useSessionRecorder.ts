import { getRandomBytes } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { v4 as uuid } from 'uuid';

import { AUTOSAVE_SEC } from '@/constants/storage';
import type { FlightStats } from '@/models/flightStats';
import { isTooShort, type Session, sessionOf } from '@/models/session';

import { useLogbook } from './useLogbook';

/** A browser has no `randomUUID` over plain HTTP, which is how a phone reaches a local server. */
const newId = (): string => uuid({ random: getRandomBytes(16) });

/**
 * Saves the flight at its start, once it is long enough to keep, at each prize, every ten seconds,
 * on pausing and on leaving the app. Returns a function that ends it.
 */
export function useSessionRecorder(stats: FlightStats, isPaused: boolean): () => Session {
  const logbook = useLogbook();
  const [identity] = useState(() => ({ id: newId(), startedAt: new Date().toISOString() }));

  const save = (status: Session['status']): Session => {
    const session = sessionOf({ ...identity, endedAt: new Date().toISOString(), status }, stats);
    void logbook.saveSession(session);
    return session;
  };

  // A pause saves at once, and again when its last readout arrives.
  const checkpoint = isPaused ? stats : Math.floor(stats.elapsedSec / AUTOSAVE_SEC);
  const isWorthKeeping = !isTooShort({ durationSec: stats.elapsedSec, prizes: stats.prizes });
  const autosave = useEffectEvent(() => void save('active'));
  useEffect(() => autosave(), [checkpoint, isWorthKeeping, stats.prizes]);

  // Leaving also pauses, but a page that is closing never renders again, so this saves directly.
  useEffect(() => {
    if (isPaused) return;
    const subscription = AppState.addEventListener('change', () => autosave());
    return () => subscription.remove();
  }, [isPaused]);

  const ended = useRef<Session>(null);
  const end = (): Session => (ended.current ??= save('completed'));

  // A drawing failure removes the screen without End Session.
  const endOnUnmount = useEffectEvent(() => void end());
  useEffect(() => () => endOnUnmount(), []);

  return end;
}
