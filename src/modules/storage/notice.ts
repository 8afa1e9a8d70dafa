import type { STORAGE_NOTICES } from '@/constants/texts';

import type { Fault } from './storedValue';

export type Notice = keyof typeof STORAGE_NOTICES;

interface Troubles {
  readonly history: Fault | null;
  readonly settings: Fault | null;
  /** A reset could not remove the damaged histories that were kept aside. */
  readonly isAsideLeft: boolean;
  readonly wasDamaged: boolean;
  readonly isFull: boolean;
}

/** The one thing that the player most needs to know. */
export function noticeOf(troubles: Troubles): Notice | null {
  const { history, settings } = troubles;
  if (history === 'erase') return 'deletionUnsaved';
  if (history === 'read') return 'historyUnread';
  if (history === 'write') return 'historyUnsaved';
  if (settings === 'erase' || troubles.isAsideLeft) return 'resetUnfinished';
  if (troubles.wasDamaged) return 'historyDamaged';
  if (troubles.isFull) return 'historyFull';
  if (settings === 'read') return 'settingsUnread';
  return settings === 'write' ? 'settingsUnsaved' : null;
}
