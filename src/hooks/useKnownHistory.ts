import type { Session } from '@/models/session';

import { useStored } from './useLogbook';

/** The other flights. Null while the stored ones can't be read, so no record can be claimed. */
export function useKnownHistory(): readonly Session[] | null {
  const sessions = useStored('sessions');
  return useStored('isHistoryLoaded') ? sessions : null;
}
