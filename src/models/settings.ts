import { z } from 'zod';

import { SENSITIVITY_RANGE, VOLUME_RANGE } from '@/constants/settings';

/** A missing or invalid value takes its default, and leaves the others alone. */
export const settingsSchema = z.object({
  soundOn: z.boolean().catch(true),
  hapticsOn: z.boolean().catch(true),
  labelsOn: z.boolean().catch(true),
  volume: z.number().min(VOLUME_RANGE.min).max(VOLUME_RANGE.max).catch(0.8),
  sensitivity: z.number().min(SENSITIVITY_RANGE.min).max(SENSITIVITY_RANGE.max).catch(1),
  invertPitch: z.boolean().catch(false),
  tutorialSeen: z.boolean().catch(false),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
