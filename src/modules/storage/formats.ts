import { DEFAULT_SETTINGS } from '@/constants/settings';
import { STORAGE_KEYS } from '@/constants/storage';
import { type Settings, settingsSchema } from '@/models/settings';

import { type History, historyText, parseHistory } from './history';
import type { Format } from './storedValue';

/** Text that cannot be parsed goes to `onDamage`, and is replaced only once that has succeeded. */
export function historyFormat(onDamage: (text: string) => Promise<void>): Format<History> {
  return {
    key: STORAGE_KEYS.sessions,
    empty: [],
    stringify: historyText,
    async parse(text) {
      try {
        return parseHistory(text);
      } catch {
        await onDamage(text);
        return null;
      }
    },
  };
}

export const SETTINGS_FORMAT: Format<Settings> = {
  key: STORAGE_KEYS.settings,
  empty: DEFAULT_SETTINGS,
  stringify: JSON.stringify,
  async parse(text) {
    try {
      return settingsSchema.parse(JSON.parse(text));
    } catch {
      return DEFAULT_SETTINGS;
    }
  },
};
