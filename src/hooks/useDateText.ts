import { useCalendars } from 'expo-localization';

import { dateText } from '@/models/format';

/** A browser does not report the clock setting, so its language's default is used. */
const languageUses24Hours = (): boolean =>
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

/** Writes a date with its time by the device's 12- or 24-hour clock. */
export function useDateText(): (iso: string) => string {
  const [{ uses24hourClock }] = useCalendars();
  return (iso) => dateText(iso, uses24hourClock ?? languageUses24Hours());
}
