import { createShapeBuilder } from '../../src/community/mapShapes';
import { encodePolyline } from '../../src/domain/polyline';
import { MAX_MAP_AREAS, MAX_MAP_LINES } from '../../src/services/map';
import { getRouteId } from '../../src/utils/lineId';
import { GALWAY, moveNorth } from '../support/walkBuilders';

function buildPolyline(lengthM: number) {
  return encodePolyline([GALWAY, moveNorth(GALWAY, lengthM)]);
}

function buildRoute(routeId: string, lengthsM = [100]) {
  return {
    route_id: routeId,
    display_name: null,
    walker_handle: null,
    is_current_user: false,
    polylines: lengthsM.map(buildPolyline),
  };
}

function buildCells(length: number) {
  return Array.from({ length }, (_, index) => ({
    outline: buildPolyline(index + 1),
    intensity: 0.5,
  }));
}

test('reuses the lines of a route that is in the next response', () => {
  const { buildLines } = createShapeBuilder();
  const previousLines = buildLines([buildRoute('first')]);

  const newLines = buildLines([
    buildRoute('second'),
    buildRoute('first'),
  ]).filter(line => !previousLines.includes(line));

  expect(new Set(newLines.map(line => getRouteId(line.id)))).toEqual(
    new Set(['second']),
  );
});

test('replaces a line whose geometry changed', () => {
  const { buildLines } = createShapeBuilder();
  const [previousLine] = buildLines([buildRoute('first', [100])]);

  const [line] = buildLines([buildRoute('first', [200])]);

  expect(line.coordinates).not.toEqual(previousLine.coordinates);
});

test('replaces only the lines of the selected route', () => {
  const { buildLines } = createShapeBuilder();
  const routes = [buildRoute('first', [100, 200]), buildRoute('second')];
  const previousLines = buildLines(routes);

  const newLines = buildLines(routes, 'first').filter(
    line => !previousLines.includes(line),
  );

  expect(newLines.map(line => line.variant)).toEqual(['selected', 'selected']);
});

test('limits the line count and still draws part of every route', () => {
  const routes = Array.from({ length: 300 }, (_, index) =>
    buildRoute(`route-${index}`, [100, 200, 300]),
  );

  const lines = createShapeBuilder().buildLines(routes);

  expect(lines).toHaveLength(MAX_MAP_LINES);
  expect(new Set(lines.map(line => getRouteId(line.id))).size).toBe(300);
});

test('reuses the area of an unchanged cell', () => {
  const { buildAreas } = createShapeBuilder();
  const [previousArea] = buildAreas(buildCells(1));

  expect(buildAreas(buildCells(2))[0]).toBe(previousArea);
});

test('limits the area count', () => {
  expect(createShapeBuilder().buildAreas(buildCells(500))).toHaveLength(
    MAX_MAP_AREAS,
  );
});
