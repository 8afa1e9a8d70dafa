import { useStored } from './useLogbook';

/** True while the flight under way can't be saved, because storage is failing or history is full. */
export function useIsFlightUnsaved(): boolean {
  return useStored('isFlightUnsaved');
}
