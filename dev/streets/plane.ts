/** Metres east and north on the plane in which streets are straight. */
export type Point = [x: number, y: number];
export type Edge = [start: Point, end: Point];

export const TOLERANCE_M = 0.01;

export function interpolatePoint([start, end]: Edge, fraction: number): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

export function getDistance(start: Point, end: Point): number {
  return Math.sqrt((end[0] - start[0]) ** 2 + (end[1] - start[1]) ** 2);
}

export function getEdgeLength(edge: Edge): number {
  return getDistance(edge[0], edge[1]);
}

export function getEdgeAngle([start, end]: Edge): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

/** The vectors from `point` to the two ends must be collinear and opposed. */
export function containsPoint(street: Edge, point: Point): boolean {
  const startX = street[0][0] - point[0];
  const startY = street[0][1] - point[1];
  const endX = street[1][0] - point[0];
  const endY = street[1][1] - point[1];
  return (
    startX * endX + startY * endY <= 0 &&
    Math.abs(startX * endY - startY * endX) < TOLERANCE_M ** 2
  );
}

export function getPolygonEdges(polygon: Point[]): Edge[] {
  return polygon.map((point, index) => [
    point,
    polygon[(index + 1) % polygon.length],
  ]);
}

export function getPolygonExtent(polygon: Point[], angle: number): number {
  const positions = polygon.map(
    ([x, y]) => x * Math.cos(angle) + y * Math.sin(angle),
  );
  return Math.max(...positions) - Math.min(...positions);
}

/** Applies one step of Chaikin smoothing. */
export function cutCorners(polygon: Point[]): Point[] {
  return getPolygonEdges(polygon).flatMap(edge => [
    interpolatePoint(edge, 0.2),
    interpolatePoint(edge, 0.8),
  ]);
}

/** Cuts a convex `polygon` along the line through the interior point `origin` at `angle`. */
export function splitPolygon(
  polygon: Point[],
  origin: Point,
  angle: number,
): { halves: Point[][]; cut: Edge } {
  const getSignedDistance = ([x, y]: Point): number =>
    (y - origin[1]) * Math.cos(angle) - (x - origin[0]) * Math.sin(angle);
  const halves: Point[][] = [[], []];
  const intersections: Point[] = [];

  for (const edge of getPolygonEdges(polygon)) {
    const [startDistance, endDistance] = edge.map(getSignedDistance);
    halves[startDistance > 0 ? 0 : 1].push(edge[0]);
    if (startDistance > 0 !== endDistance > 0) {
      const fraction = startDistance / (startDistance - endDistance);
      const intersection = interpolatePoint(edge, fraction);
      intersections.push(intersection);
      halves.forEach(half => half.push(intersection));
    }
  }
  return { halves, cut: [intersections[0], intersections[1]] };
}
