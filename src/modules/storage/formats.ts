import { DEFAULT_SETTINGS } from '@/constants/settings';
import { STORAGE_KEYS } from '@/constants/storage';
import { type Settings, settingsSchema } from '@/models/settings';

import { type History, historyText, parseHistory } from './history';
import type { Format } from './storedValue';

/** Text that is no history is handed over, and is not replaced until that has succeeded. */
export function historyFormat(onDamage: (text: string) => Promise<void>): Format<History> {
  return {
    key: STORAGE_KEYS.sessions,
    nothing: [],
    text: historyText,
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
  nothing: DEFAULT_SETTINGS,
  text: JSON.stringify,
  async parse(text) {
    try {
      return settingsSchema.parse(JSON.parse(text));
    } catch {
      // Not `nothing`, which would make this a first launch.
      return { ...DEFAULT_SETTINGS };
    }
  },
};
