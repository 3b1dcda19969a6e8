import { createLineBuilder } from '../../src/community/mapShapes';
import {
  createHighlightLines,
  MAX_PLAIN_LINES,
} from '../../src/domain/mapLayout';
import { encodePolyline } from '../../src/domain/polyline';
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

test('reuses the lines of a route that is in the next response', () => {
  const buildLines = createLineBuilder();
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
  const buildLines = createLineBuilder();
  const [previousLine] = buildLines([buildRoute('first', [100])]);

  const [line] = buildLines([buildRoute('first', [200])]);

  expect(line.coordinates).not.toEqual(previousLine.coordinates);
});

test('highlights each line of one route over a casing', () => {
  const lines = createLineBuilder()([
    buildRoute('first', [100, 200]),
    buildRoute('second'),
  ]);

  expect(
    createHighlightLines(lines, 'first').map(line => line.variant),
  ).toEqual(['casing', 'casing', 'selected', 'selected']);
});

test('limits the line count and still draws part of every route', () => {
  const routes = Array.from({ length: 300 }, (_, index) =>
    buildRoute(`route-${index}`, [100, 200, 300]),
  );

  const lines = createLineBuilder()(routes);

  expect(lines).toHaveLength(MAX_PLAIN_LINES);
  expect(new Set(lines.map(line => getRouteId(line.id))).size).toBe(300);
});
