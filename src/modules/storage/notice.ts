import type { STORAGE_NOTICES } from '@/constants/texts';

import type { Fault } from './storedValue';

export type Notice = keyof typeof STORAGE_NOTICES;

interface StorageStatus {
  readonly history: Fault | null;
  readonly settings: Fault | null;
  /** A reset could not remove the backups of damaged histories. */
  readonly areBackupsLeft: boolean;
  readonly wasDamaged: boolean;
  readonly isFull: boolean;
}

/** Only one notice shows at a time, so this picks the most serious. */
export function noticeOf(status: StorageStatus): Notice | null {
  const { history, settings } = status;
  if (history === 'delete') return 'deletionUnsaved';
  if (history === 'read') return 'historyUnread';
  if (history === 'write') return 'historyUnsaved';
  if (settings === 'delete' || status.areBackupsLeft) return 'resetUnfinished';
  if (status.wasDamaged) return 'historyDamaged';
  if (status.isFull) return 'historyFull';
  if (settings === 'read') return 'settingsUnread';
  return settings === 'write' ? 'settingsUnsaved' : null;
}
