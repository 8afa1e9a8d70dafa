import type { ReactElement } from 'react';

import { STORAGE_NOTICES } from '@/constants/texts';
import { useStored } from '@/hooks/useLogbook';

import { Notice } from './Notice';

/** Says what is wrong with storage, if anything is. */
export function StorageNotice(): ReactElement | null {
  const notice = useStored('notice');
  return notice && <Notice>{STORAGE_NOTICES[notice]}</Notice>;
}
