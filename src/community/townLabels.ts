import type { Town } from '../api/generated';
import type { Point } from '../types/geo';
import { locateTown, type IslandFrame } from './islandPaths';

const MAX_LABEL_COUNT = 12;
/** An upper estimate for the `small` text variant, in points. */
const CHARACTER_WIDTH = 7.5;
const LABEL_HEIGHT = 16;
const DOT_RADIUS = 3;
const LABEL_GAP = 6;
/** Any closer, a waiting town's name reads as that of the covered town beside it. */
const COVERED_TOWN_CLEARANCE = 14;

export interface TownLabel {
  town: Town;
  left: number;
  top: number;
  width: number;
}

/** Each label reserves the dot below it too. */
function doLabelsOverlap(first: TownLabel, second: TownLabel): boolean {
  return (
    Math.abs(first.top - second.top) < LABEL_HEIGHT + 2 * LABEL_GAP &&
    first.left < second.left + second.width &&
    second.left < first.left + first.width
  );
}

function doesLabelCover(
  { left, top, width }: TownLabel,
  { x, y }: Point,
  margin = 0,
): boolean {
  return (
    x > left - margin &&
    x < left + width + margin &&
    y > top - DOT_RADIUS - margin &&
    y < top + LABEL_HEIGHT + DOT_RADIUS + margin
  );
}

/** Returns the positions above and below `town` that are inside `frame`. */
function listLabelOptions(town: Town, frame: IslandFrame): TownLabel[] {
  const { x, y } = locateTown(town, frame);
  const width = town.name.length * CHARACTER_WIDTH + 2 * LABEL_GAP;
  const left = x - width / 2;
  if (left < 0 || left + width > frame.width) {
    return [];
  }
  return [y - LABEL_HEIGHT - LABEL_GAP, y + LABEL_GAP]
    .filter(top => top >= 0 && top + LABEL_HEIGHT <= frame.height)
    .map(top => ({ town, left, top, width }));
}

function isCountyNamesake({ name, county }: Town): boolean {
  return name === county;
}

function compareByPriority(first: Town, second: Town): number {
  return (
    Number(isCountyNamesake(second)) - Number(isCountyNamesake(first)) ||
    Number(second.covered) - Number(first.covered) ||
    second.radius_m - first.radius_m
  );
}

/** Places a name at as many of `towns` as fit: the county's namesake, the covered ones, then the largest. */
export function placeTownLabels(
  towns: readonly Town[],
  frame: IslandFrame,
): TownLabel[] {
  const labels: TownLabel[] = [];
  const coveredPoints = towns
    .filter(town => town.covered)
    .map(town => locateTown(town, frame));
  for (const town of [...towns].sort(compareByPriority)) {
    const margin = town.covered ? 0 : COVERED_TOWN_CLEARANCE;
    const label = listLabelOptions(town, frame).find(
      option =>
        !labels.some(other => doLabelsOverlap(option, other)) &&
        !coveredPoints.some(point => doesLabelCover(option, point, margin)),
    );
    if (label) {
      labels.push(label);
    }
  }
  return labels.slice(0, MAX_LABEL_COUNT);
}

export function findLabelledTown(
  labels: readonly TownLabel[],
  point: Point,
): Town | undefined {
  return labels.find(label => doesLabelCover(label, point))?.town;
}
