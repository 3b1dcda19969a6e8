// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
import { PbfWriter } from 'pbf';
import type { Coordinate } from '../../src/types/geo';

const UNITS_PER_DEGREE = 1e7;

export interface OsmWay {
  tags: Record<string, string>;
  path: Coordinate[];
}

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

/** Returns the index of `key` in order of insertion, and inserts it if it is new. */
function internKey(indices: Map<string, number>, key: string): number {
  const index = indices.get(key) ?? indices.size;
  indices.set(key, index);
  return index;
}

function encodePrimitiveBlock(ways: OsmWay[]): Uint8Array {
  const stringIndices = new Map([['', 0]]);
  const nodeIndices = new Map<string, number>();
  const [nodeGroup, wayGroup] = [new PbfWriter(), new PbfWriter()];

  function internString(text: string): number {
    return internKey(stringIndices, text);
  }

  function internNode({ latitude, longitude }: Coordinate): number {
    const [lat, lon] = [latitude, longitude].map(degrees =>
      Math.round(degrees * UNITS_PER_DEGREE),
    );
    const nodeCount = nodeIndices.size;
    const id = internKey(nodeIndices, `${lat},${lon}`) + 1;
    if (id > nodeCount) {
      const node = encodeMessage(writer => {
        writer.writeSVarintField(1, id);
        writer.writeSVarintField(8, lat);
        writer.writeSVarintField(9, lon);
      });
      nodeGroup.writeBytesField(1, node);
    }
    return id;
  }

  ways.forEach(({ tags, path }, wayIndex) => {
    const nodeIdDeltas = path
      .map(internNode)
      .map((id, index, ids) => id - (ids[index - 1] ?? 0));
    const way = encodeMessage(writer => {
      writer.writeVarintField(1, wayIndex + 1);
      writer.writePackedVarint(2, Object.keys(tags).map(internString));
      writer.writePackedVarint(3, Object.values(tags).map(internString));
      writer.writePackedSVarint(8, nodeIdDeltas);
    });
    wayGroup.writeBytesField(3, way);
  });

  const stringTable = encodeMessage(writer =>
    stringIndices.forEach((_, text) => writer.writeStringField(1, text)),
  );
  return encodeMessage(writer => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, nodeGroup.finish());
    writer.writeBytesField(2, wayGroup.finish());
  });
}

function encodeFileBlock(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage(writer => writer.writeBytesField(1, content));
  const header = encodeMessage(writer => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** Returns the contents of an uncompressed `.osm.pbf` file. */
export function encodeOsmPbf(ways: OsmWay[]): Buffer {
  const headerBlock = encodeMessage(writer =>
    writer.writeStringField(4, 'OsmSchema-V0.6'),
  );
  return Buffer.concat([
    encodeFileBlock('OSMHeader', headerBlock),
    encodeFileBlock('OSMData', encodePrimitiveBlock(ways)),
  ]);
}
