import { DOUBLE_TAP_MS, DOUBLE_TAP_PT } from '@/constants/taps';
import { type Point, pointsApart } from '@/models/viewport';

/** The touches of one control. */
export interface Taps {
  /** A finger has landed. A key has no point. */
  readonly begin: (point?: Point) => void;
  /** Whether the control should act. A screen reader's tap has no `begin`, and always does. */
  readonly end: () => boolean;
}

/**
 * Lets a tap act only on what the player could see. It drops the second half of a double tap, and
 * a touch that was already down when another one acted or the view changed.
 */
export class TapGuard {
  /** Counts the taps that acted and the changes of view. */
  private turn = 0;
  private lastTap: Point | undefined;
  private changedAtMs = -Infinity;

  constructor(private readonly nowMs: () => number) {}

  /** A screen, overlay or dialog has come or gone. */
  readonly noteViewChange = (): void => {
    this.turn++;
    this.changedAtMs = this.nowMs();
  };

  /** Whether a finger landing here now is the second half of a double tap. */
  isRepeat(point: Point): boolean {
    const { lastTap } = this;
    if (!lastTap || this.nowMs() - this.changedAtMs >= DOUBLE_TAP_MS) return false;
    return pointsApart(point, lastTap) <= DOUBLE_TAP_PT;
  }

  /** An urgent control always acts, and still counts against the others. */
  watch(isUrgent = false): Taps {
    let touch: { point: Point | undefined; turn: number; isRepeat: boolean } | null = null;
    return {
      begin: (point) => {
        touch = { point, turn: this.turn, isRepeat: point !== undefined && this.isRepeat(point) };
      },
      end: () => {
        const ended = touch;
        touch = null;
        const isSlip = ended !== null && (ended.isRepeat || ended.turn !== this.turn);
        if (isSlip && !isUrgent) return false;
        this.turn++;
        this.lastTap = ended?.point;
        return true;
      },
    };
  }
}
