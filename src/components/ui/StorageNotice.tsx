import type { ReactElement } from 'react';

import { MESSAGES } from '@/constants/texts';
import { useStored } from '@/hooks/useLogbook';

import { Notice } from './Notice';

/** Says so when flights are not being saved, and is nothing otherwise. */
export function StorageNotice(): ReactElement | null {
  const hasFailed = useStored('hasStorageFailed');
  const isFull = useStored('isHistoryFull');
  if (hasFailed) return <Notice>{MESSAGES.storageFailed}</Notice>;
  return isFull ? <Notice>{MESSAGES.historyFull}</Notice> : null;
}
