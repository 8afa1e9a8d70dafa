'worklet';

import { CAPTION } from '@/constants/captions';
import { READOUT_INTERVAL_SEC, STAR_PASSED_PC } from '@/constants/flight';
import { BURST_SEC, SPAWN_RANGE_PC } from '@/constants/prize';
import { toCameraFrame, type TurnRates } from '@/models/camera';
import { type ClearView, isInPlainView } from '@/models/clearView';
import type { NamedStar } from '@/models/star';
import { addScaled, distance, subtract, type Vec3 } from '@/models/vec3';
import type { Viewpoint } from '@/models/viewpoint';
import { isOnScreen, project, squareAround } from '@/models/viewport';
import { starsPassedBetween } from '@/modules/flight/passing';
import type { Flight } from '@/modules/flight/step';

/** Names a star that the ship is about to pass. */
export interface Caption {
  readonly star: NamedStar;
  readonly startedAtSec: number;
}

export interface CaptionStep {
  readonly before: Flight;
  readonly flight: Flight;
  readonly turn: TurnRates;
  readonly namedStars: readonly NamedStar[];
  readonly viewpoint: Viewpoint;
  readonly layout: { readonly clearView: ClearView };
}

/** A star this near is due its caption. */
function leadPc({ camera }: Flight): number {
  return CAPTION.lead.pc + CAPTION.lead.sec * camera.speed;
}

/**
 * The end of the line that the ship is expected to fly: toward the prize in a chase, and otherwise
 * straight on. It reaches the stars that would fall due during a caption that started now.
 */
function pathEnd({ flight, turn, viewpoint }: CaptionStep): Vec3 {
  const { camera, prize, radar, sinceCollectionSec } = flight;
  const reachPc = Math.min(leadPc(flight) + CAPTION.minSec * camera.speed, SPAWN_RANGE_PC.max);
  const isTurning = Math.hypot(turn.yaw, turn.pitch) > CAPTION.steadyRadPerSec;
  const isChasing = radar.isOnCourse || isTurning || sinceCollectionSec < BURST_SEC;
  if (!isChasing) return addScaled(camera.position, viewpoint.axes.forward, reachPc);
  const share = Math.min(1, reachPc / radar.distancePc);
  return addScaled(camera.position, subtract(prize.position, camera.position), share);
}

/** Whether the star will be in plain view for half of a caption, at this speed or at a cruise. */
function willStayInView(star: NamedStar, { flight, viewpoint, layout }: CaptionStep): boolean {
  const flownPc = CAPTION.inViewSec * Math.min(flight.camera.speed, CAPTION.cruisePcPerSec);
  const { x, y, z } = toCameraFrame(star, viewpoint.position, viewpoint.axes);
  const at = project({ x, y, z: z - flownPc }, viewpoint.viewport);
  return at !== null && isInPlainView(squareAround(at, 0), layout.clearView);
}

/** Of the stars on the path: the destination, or else the brightest new one, or the brightest. */
function bestStarOnPath(step: CaptionStep): NamedStar | undefined {
  const { camera, route, stats } = step.flight;
  const end = pathEnd(step);
  const stars = starsPassedBetween(camera.position, end, step.namedStars, stats.namedStarsPassed);
  const inView = stars.filter((star) => willStayInView(star, step)).sort((a, b) => a.mag - b.mag);
  return (
    stars.find(({ name }) => name === route.destination.name) ??
    inView.find(({ name }) => !route.seenBefore[name]) ??
    inView[0]
  );
}

/** A caption stays long enough to be read, and then for as long as its star is near and on screen. */
function stays({ star, startedAtSec }: Caption, { flight, viewpoint }: CaptionStep): boolean {
  if (flight.stats.elapsedSec - startedAtSec < CAPTION.minSec) return true;
  const { position, axes, viewport } = viewpoint;
  const at = project(toCameraFrame(star, position, axes), viewport);
  const isNear = distance(star, position) <= leadPc(flight) + STAR_PASSED_PC;
  return isNear && at !== null && isOnScreen(at, viewport, 0);
}

export function nextCaption(last: Caption | null, step: CaptionStep): Caption | null {
  const { before, flight } = step;
  const kept = last && stays(last, step) ? last : null;
  const nowSec = flight.stats.elapsedSec;
  // A caption reaches the screen with a readout, so searching more often would gain nothing.
  const isSearchDue = nowSec % READOUT_INTERVAL_SEC < nowSec - before.stats.elapsedSec;
  const isUnderWay = flight.camera.speed > 0 && flight.stats.distancePc > CAPTION.takeOffPc;
  if (!isSearchDue || !isUnderWay) return kept;

  const star = bestStarOnPath(step);
  if (!star || distance(star, flight.camera.position) > leadPc(flight)) return kept;
  const cutsIn = star.name === flight.route.destination.name && star.name !== kept?.star.name;
  return !kept || cutsIn ? { star, startedAtSec: nowSec } : kept;
}
