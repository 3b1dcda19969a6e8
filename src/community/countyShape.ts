import type { Town } from '../api/generated';
import type { Point } from '../types/geo';
import { getTownPoint } from './islandPaths';

/** Hardly any land is further than this from a town, on either axis. */
const MAX_REACH_KM = 15;

function getSquaredDistance(first: Point, second: Point): number {
  return (first.x - second.x) ** 2 + (first.y - second.y) ** 2;
}

/** Returns the part of the convex `polygon` that is nearer to `site` than to `neighbor`. */
function clipPolygon(polygon: Point[], site: Point, neighbor: Point): Point[] {
  const margins = polygon.map(
    point =>
      getSquaredDistance(point, neighbor) - getSquaredDistance(point, site),
  );
  const clippedPolygon: Point[] = [];
  polygon.forEach((point, index) => {
    const nextIndex = (index + 1) % polygon.length;
    const isInside = margins[index] >= 0;
    const isNextInside = margins[nextIndex] >= 0;
    if (isInside) {
      clippedPolygon.push(point);
    }
    if (isInside !== isNextInside) {
      const fraction = margins[index] / (margins[index] - margins[nextIndex]);
      clippedPolygon.push({
        x: point.x + fraction * (polygon[nextIndex].x - point.x),
        y: point.y + fraction * (polygon[nextIndex].y - point.y),
      });
    }
  });
  return clippedPolygon;
}

/** Approximates `county` by polygons that cover what is nearer to one of its towns than to any other. */
export function listCountyPolygons(
  towns: readonly Town[],
  county: string,
): Point[][] {
  const sites = towns.filter(town => town.county === county).map(getTownPoint);
  const [xs, ys] = [sites.map(({ x }) => x), sites.map(({ y }) => y)];
  const [left, right] = [
    Math.min(...xs) - MAX_REACH_KM,
    Math.max(...xs) + MAX_REACH_KM,
  ];
  const [top, bottom] = [
    Math.min(...ys) - MAX_REACH_KM,
    Math.max(...ys) + MAX_REACH_KM,
  ];
  const neighbors = towns
    .filter(town => town.county !== county)
    .map(getTownPoint)
    .filter(({ x, y }) => x > left && x < right && y > top && y < bottom);

  return sites.map(site => {
    const square = [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
    ].map(([x, y]) => ({
      x: site.x + x * MAX_REACH_KM,
      y: site.y + y * MAX_REACH_KM,
    }));
    return neighbors
      .filter(
        neighbor =>
          getSquaredDistance(site, neighbor) < (2 * MAX_REACH_KM) ** 2,
      )
      .reduce(
        (polygon, neighbor) => clipPolygon(polygon, site, neighbor),
        square,
      );
  });
}
