import type { Coordinate } from '../types/geo';
import { getCellKey } from '../utils/geoGrid';

interface Vertex {
  coordinate: Coordinate;
  next: Vertex;
}

interface Loop {
  start: Vertex;
  mergedInto?: Loop;
}

/** Draws many paths with few lines, since each line is a native view. */
export interface LoopBuilder {
  addPath(path: readonly Coordinate[]): void;
  /** Returns one line for each group of paths that touch. It follows each path out and back. */
  listLoops(): Coordinate[][];
}

/** Returns the circular list that follows `path` out and back. */
function linkVertices(path: readonly Coordinate[]): Vertex[] {
  const vertices = [...path, ...path.slice(1, -1).reverse()].map(
    coordinate => ({ coordinate }) as Vertex,
  );
  vertices.forEach((vertex, index) => {
    vertex.next = vertices[index + 1] ?? vertices[0];
  });
  return vertices;
}

function findRoot(loop: Loop): Loop {
  return loop.mergedInto ? (loop.mergedInto = findRoot(loop.mergedInto)) : loop;
}

/** Two paths touch when each has a point in the same cell of `cellSizeM`. */
export function createLoopBuilder(cellSizeM: number): LoopBuilder {
  const loops: Loop[] = [];
  const junctionsByCell = new Map<number, { vertex: Vertex; loop: Loop }>();

  return {
    addPath(path) {
      const vertices = linkVertices(path);
      const loop = { start: vertices[0] };
      loops.push(loop);
      for (const vertex of vertices.slice(0, path.length)) {
        const key = getCellKey(vertex.coordinate, cellSizeM);
        const junction = junctionsByCell.get(key);
        if (!junction) {
          junctionsByCell.set(key, { vertex, loop });
        } else if (findRoot(junction.loop) !== findRoot(loop)) {
          // Exchanging the successors turns two circular lists into one.
          [vertex.next, junction.vertex.next] = [
            junction.vertex.next,
            vertex.next,
          ];
          findRoot(loop).mergedInto = findRoot(junction.loop);
        }
      }
    },
    listLoops: () =>
      loops
        .filter(loop => !loop.mergedInto)
        .map(({ start }) => {
          const coordinates = [start.coordinate];
          let vertex = start;
          do {
            vertex = vertex.next;
            coordinates.push(vertex.coordinate);
          } while (vertex !== start);
          return coordinates;
        }),
  };
}
