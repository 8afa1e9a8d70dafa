'worklet';

import { BORESIGHT_RADIUS_PT } from '@/constants/instruments';
import {
  LABEL_CHARACTER_PT,
  LABEL_EDGE_FADE_PT,
  LABEL_FADE_SEC,
  LABEL_HEIGHT_PT,
  LABEL_PADDING_PT,
  LABEL_RANGE_PC,
  MAX_LABELS,
  STAR_MARK_PT,
} from '@/constants/labels';
import { GEM } from '@/constants/prize';
import { toCameraFrame } from '@/models/camera';
import type { Eye } from '@/models/eye';
import { clamp } from '@/models/scalar';
import { type NamedStar, starsWithin } from '@/models/star';
import { dot } from '@/models/vec3';
import { type Box, type Point, project, type Size, squareAround } from '@/models/viewport';

import { clearanceOf } from './clearance';
import type { Gem } from './gem';
import { choosePlace, glide, offsetOf } from './labelPlace';
import type { Layout } from './layout';

/** A new label is faint rather than unseen, since in warp its star is gone in 0.3 s. */
const FIRST_ALPHA = 0.4;

export interface Label {
  readonly name: string;
  readonly star: Point;
  readonly box: Box;
  readonly alpha: number;
  /** The place beside its star that it is gliding to, and where it is now from that star. */
  readonly place: number;
  readonly offset: Point;
  readonly shownSec: number;
}

export interface Labels {
  readonly shown: readonly Label[];
  /** Hidden for now, but still in range. One that comes back does not fade in again. */
  readonly hidden: readonly Label[];
}

export const NO_LABELS: Labels = { shown: [], hidden: [] };

/** What labels keep off. The covers are the panels that come and go. */
export interface Surrounds {
  readonly layout: Layout;
  readonly covers: readonly Box[];
  readonly gem: Gem | null;
}

interface Sighting {
  readonly name: string;
  readonly at: Point;
  readonly distanceSq: number;
  readonly clearancePt: number;
}

function nearestInView(near: readonly NamedStar[], eye: Eye, around: Surrounds): Sighting[] {
  const sightings: Sighting[] = [];
  for (const star of near) {
    const local = toCameraFrame(star, eye.position, eye.axes);
    const at = project(local, eye.viewport);
    const clearancePt = at ? clearanceOf(at, around.layout, around.covers) : 0;
    if (at && clearancePt > 0) {
      sightings.push({ name: star.name, at, distanceSq: dot(local, local), clearancePt });
    }
  }
  return sightings.sort((a, b) => a.distanceSq - b.distanceSq).slice(0, MAX_LABELS);
}

function obstaclesFor(sightings: readonly Sighting[], { layout, covers, gem }: Surrounds): Box[] {
  return [
    ...sightings.map(({ at }) => squareAround(at, STAR_MARK_PT)),
    squareAround(layout.viewport.centre, BORESIGHT_RADIUS_PT),
    ...(gem ? [squareAround(gem.at, gem.halfHeightPt + GEM.labelGapPt)] : []),
    ...covers,
    ...layout.panels,
    layout.gauge,
    layout.radar,
  ];
}

/** Slides along the screen's sides, so that it is never cut. */
function boxAt(star: Point, offset: Point, { width, height }: Size, area: Box): Box {
  const x = clamp(star.x + offset.x - width / 2, area.x, area.x + area.width - width);
  const y = clamp(star.y + offset.y - height / 2, area.y, area.y + area.height - height);
  return { x, y, width, height };
}

/** Nearest first. */
export function placeLabels(
  stars: readonly NamedStar[],
  eye: Eye,
  around: Surrounds,
  previous: Labels,
  elapsedSec: number,
): Labels {
  const near = starsWithin(stars, eye.position, LABEL_RANGE_PC);
  if (near.length === 0) return NO_LABELS;
  const sightings = nearestInView(near, eye, around);
  const known = [...previous.shown, ...previous.hidden];
  const { area } = around.layout.clearView;
  const sights = (around.gem ? [...sightings, around.gem] : sightings).map(({ at }) => at);
  const room = {
    area,
    sights,
    obstacles: sightings.length > 0 ? obstaclesFor(sightings, around) : [],
  };

  const shown = sightings.map(({ name, at, clearancePt }): Label => {
    const last = known.find((label) => label.name === name);
    const width = name.length * LABEL_CHARACTER_PT + 2 * LABEL_PADDING_PT;
    const size = { width, height: LABEL_HEIGHT_PT };
    const place = choosePlace(at, size, room, last?.place ?? null);
    const goal = offsetOf(place, size);
    room.obstacles.push(boxAt(at, goal, size, area));

    const offset =
      last && previous.shown.includes(last) ? glide(last.offset, goal, elapsedSec) : goal;
    const shownSec = last ? last.shownSec + elapsedSec : 0;
    const fadedIn = clamp(shownSec / LABEL_FADE_SEC, FIRST_ALPHA, 1);
    const alpha = fadedIn * Math.min(1, clearancePt / LABEL_EDGE_FADE_PT);
    return { name, star: at, box: boxAt(at, offset, size, area), alpha, place, offset, shownSec };
  });

  const isHidden = ({ name }: Label): boolean =>
    !shown.some((label) => label.name === name) && near.some((star) => star.name === name);
  return { shown, hidden: known.filter(isHidden) };
}
