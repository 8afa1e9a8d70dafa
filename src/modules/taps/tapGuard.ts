import { DOUBLE_TAP_MS, SAME_SPOT_PT, SCROLL_SETTLE_MS } from '@/constants/taps';
import { type Point, screenDistance } from '@/models/viewport';

/**
 * Drops a tap only if the view changed under it, or if it repeats a tap that has just changed the
 * view. A page that scrolls under a finger has changed too.
 */
export class TapGuard {
  /** Where the last tap to change the view landed. A key or a screen reader gives no point. */
  lastTap: Point | undefined;
  /** When that change showed, if it has. */
  private viewChangedAtMs: number | undefined;
  private viewChanges = 0;

  constructor(private readonly nowMs: () => number) {}

  /** A tap is about to change the view. This counts at once, since React renders it later. */
  noteTap(point?: Point): void {
    this.viewChanges++;
    this.lastTap = point;
    this.viewChangedAtMs = undefined;
  }

  /** A screen, overlay or dialog has opened or closed. */
  readonly noteViewChange = (): void => {
    this.viewChanges++;
    this.viewChangedAtMs ??= this.nowMs();
  };

  /** Whether a finger landing here now is the second half of a double tap. */
  isRepeat(point: Point): boolean {
    if (!this.lastTap || this.viewChangedAtMs === undefined) return false;
    const isSoon = this.nowMs() - this.viewChangedAtMs < DOUBLE_TAP_MS;
    return isSoon && screenDistance(point, this.lastTap) <= SAME_SPOT_PT;
  }

  /** Call as a finger lands. When it lifts, the returned function says whether it should act. */
  beginTouch(point: Point, scrolledAtMs = (): number => -Infinity): () => boolean {
    const { viewChanges } = this;
    const landedAtMs = this.nowMs();
    const isRepeat = this.isRepeat(point);
    return () =>
      !isRepeat &&
      viewChanges === this.viewChanges &&
      landedAtMs - scrolledAtMs() >= SCROLL_SETTLE_MS;
  }
}

/** Every control on every screen shares it. */
export const tapGuard = new TapGuard(() => performance.now());
