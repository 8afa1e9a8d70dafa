import { DOUBLE_TAP_MS, SAME_SPOT_PT } from '@/constants/taps';
import { type Point, screenDistance } from '@/models/viewport';

/** The touches of one control. */
export interface Taps {
  readonly begin: (point?: Point) => void;
  /** The finger has lifted. Returns whether the control should act. */
  readonly end: () => boolean;
}

/**
 * Lets a tap act only on what the player could see. It drops the second half of a double tap whose
 * first half changed the view, and a touch that was already down when another control acted or the
 * view changed.
 */
export class TapGuard {
  /** Where the last control to act was touched. A key or a screen reader gives no point. */
  lastTap: Point | undefined;
  /** When the view first changed after that tap, if it has. */
  private viewChangedAtMs: number | undefined;
  /** Goes up whenever a control acts or the view changes. */
  private version = 0;

  constructor(private readonly nowMs: () => number) {}

  /** A screen, overlay or dialog has opened or closed. */
  readonly noteViewChange = (): void => {
    this.version++;
    this.viewChangedAtMs ??= this.nowMs();
  };

  /** A control is about to act. */
  noteTap(point?: Point): void {
    this.version++;
    this.lastTap = point;
    this.viewChangedAtMs = undefined;
  }

  /** Whether a finger landing here now is the second half of a double tap. */
  isRepeat(point?: Point): boolean {
    if (!point || !this.lastTap || this.viewChangedAtMs === undefined) return false;
    const isSoon = this.nowMs() - this.viewChangedAtMs < DOUBLE_TAP_MS;
    return isSoon && screenDistance(point, this.lastTap) <= SAME_SPOT_PT;
  }

  watch(): Taps {
    let touch: { point?: Point; version: number; isRepeat: boolean } | undefined;
    return {
      begin: (point) => {
        touch = { point, version: this.version, isRepeat: this.isRepeat(point) };
      },
      end: () => {
        const shouldAct = !touch || (!touch.isRepeat && touch.version === this.version);
        if (shouldAct) this.noteTap(touch?.point);
        touch = undefined;
        return shouldAct;
      },
    };
  }
}
