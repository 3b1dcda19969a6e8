import alea from 'alea';
import { createSampleGroup } from '../../dev/mockServer/sampleGroupData';
import type {
  Group,
  GroupGeometry,
  StreetGeometry,
} from '../../src/api/generated';
import { applyOffset } from '../../src/domain/geometry';
import { encodePolyline } from '../../src/domain/polyline';
import { decodeStreets } from '../../src/groups/streetNetwork';
import {
  createStreetList,
  type StreetProgress,
} from '../../src/groups/streets';
import { splitIntoBatches } from '../../src/utils/splitIntoBatches';
import { TimeSlicer } from '../../src/utils/TimeSlicer';
import { DEFAULT_START_MS, GALWAY } from './walkBuilders';

const SECTION_LENGTH_M = 50;
const POINT_FRACTIONS = [0, 0.3, 0.7, 1];
const SECTIONS_PER_STREET = 4;

export function buildGroup(overrides: Partial<Group> = {}): Group {
  return { ...createSampleGroup(false, DEFAULT_START_MS), ...overrides };
}

export function encodeBitset(bits: boolean[]): string {
  return splitIntoBatches(bits, 4)
    .map(digitBits =>
      digitBits
        .reduce((sum, bit, index) => sum + Number(bit) * 2 ** index, 0)
        .toString(16),
    )
    .join('');
}

/** A square grid north-east of Galway, with 50 m and 4 points to a section. */
export function buildGridGeometry(sectionCount: number): GroupGeometry {
  const size = Math.ceil(Math.sqrt(sectionCount / 2));
  const paths = Array.from({ length: sectionCount }, (_, index) => {
    const row = Math.floor(index / size);
    return POINT_FRACTIONS.map(fraction => {
      const alongM = ((index % size) + fraction) * SECTION_LENGTH_M;
      const acrossM = Math.floor(row / 2) * SECTION_LENGTH_M;
      return applyOffset(
        GALWAY,
        row % 2 === 0 ? { x: alongM, y: acrossM } : { x: acrossM, y: alongM },
      );
    });
  });
  const streets = splitIntoBatches(
    paths,
    SECTIONS_PER_STREET,
  ).map<StreetGeometry>((sections, index) => ({
    street_id: index + 1,
    name: `Sráid ${index + 1}`,
    polyline: encodePolyline(sections.flat()),
    point_counts: sections.map(path => path.length),
    lengths_m: sections.map(() => SECTION_LENGTH_M),
  }));
  return { version: '1', streets };
}

/** Sets bits independently, which scatters the sections more than any walks would. */
export function buildRandomBitset(length: number, probability: number): string {
  const getRandom = alea('sections');
  return encodeBitset(Array.from({ length }, () => getRandom() < probability));
}

export async function buildStreetList(
  geometry: GroupGeometry,
  progress: StreetProgress = {},
) {
  const slicer = new TimeSlicer();
  const streets = await decodeStreets(geometry, slicer);
  return createStreetList({ key: 'network', streets }, progress, slicer);
}
