import type { Settings } from '@/models/settings';
import type { NamedStar } from '@/models/star';
import type { Thumbs } from '@/modules/flight/controls';
import type { Flight } from '@/modules/flight/step';
import type { Instruments } from '@/modules/instruments/instruments';
import type { Layout } from '@/modules/instruments/layout';
import type { SkyState, StarField } from '@/modules/sky/sky';

/** What is the same in every flight. */
export interface World {
  readonly namedStars: readonly NamedStar[];
  readonly starField: StarField;
}

/** What React passes to the frame. */
export interface Setup {
  readonly layout: Layout;
  readonly settings: Settings;
  /** 1, or less with Reduce Motion. */
  readonly motionScale: number;
}

/** What one frame hands to the next. */
export interface Game {
  readonly flight: Flight;
  readonly sky: SkyState | null;
  readonly instruments: Instruments;
}

/** All that there is to draw. */
export interface Scene extends Game {
  readonly sky: SkyState;
  readonly thumbs: Thumbs;
  readonly setup: Setup;
}

/** The part of a scene that stands in front of the sky. */
export type Foreground = Omit<Scene, 'sky'>;
