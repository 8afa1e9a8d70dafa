import { z } from 'zod';

import { DEFAULT_SETTINGS, SENSITIVITY_RANGE, VOLUME_RANGE } from '@/constants/settings';

/** A missing or invalid value takes its default, and leaves the others alone. */
const settingsSchema = z.object({
  soundOn: z.boolean().catch(DEFAULT_SETTINGS.soundOn),
  hapticsOn: z.boolean().catch(DEFAULT_SETTINGS.hapticsOn),
  labelsOn: z.boolean().catch(DEFAULT_SETTINGS.labelsOn),
  volume: z.number().min(VOLUME_RANGE.min).max(VOLUME_RANGE.max).catch(DEFAULT_SETTINGS.volume),
  sensitivity: z
    .number()
    .min(SENSITIVITY_RANGE.min)
    .max(SENSITIVITY_RANGE.max)
    .catch(DEFAULT_SETTINGS.sensitivity),
  invertPitch: z.boolean().catch(DEFAULT_SETTINGS.invertPitch),
  tutorialSeen: z.boolean().catch(DEFAULT_SETTINGS.tutorialSeen),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

/** Text that is missing or cannot be parsed gives the defaults. */
export function parseSettings(text: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(text ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}
