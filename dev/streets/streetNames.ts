import { hasRiver, type District } from './districts';

const STEM_STARTS =
  'Ash Beech Birch Briar Cedar Cherry Clover Elm Fern Glen Hazel Heather Holly Ivy Larch Laurel Linden Maple Oak Rose Rowan Spring Thorn Willow'.split(
    ' ',
  );
const STEM_ENDS =
  'bank brook burn croft dale dene field ford gate hill holme lea mere mount vale view wood'.split(
    ' ',
  );
const STREET_TYPES =
  'Road Street Avenue Park Gardens Drive Terrace Lane Crescent Place Grove Parade Close Row Court Walk'.split(
    ' ',
  );
const EAST_WEST_ROADS =
  'Abbey Castle Chapel College Harbour Market Mill Priory Station Strand'.split(
    ' ',
  );
const NORTH_SOUTH_ROADS =
  'Canal Church Convent Forge Glebe Manor Mountain Orchard Quarry School'.split(
    ' ',
  );
const STEMS_PER_DISTRICT = 6;
/** Names repeat after about this many districts in each direction. */
const NAME_PERIOD = 8;

function getCyclicItem(items: string[], index: number): string {
  return items[((index % items.length) + items.length) % items.length];
}

/** Consecutive streets of a district lie together, and share a stem as an estate's streets do. */
export function getStreetName(
  { column, row }: District,
  streetIndex: number,
): string {
  const stemIndex =
    (row * NAME_PERIOD + column) * STEMS_PER_DISTRICT +
    Math.floor(streetIndex / STREET_TYPES.length);
  // The lengths of the two lists are coprime, so every combination occurs.
  const stem =
    getCyclicItem(STEM_STARTS, stemIndex) + getCyclicItem(STEM_ENDS, stemIndex);
  return `${stem} ${getCyclicItem(STREET_TYPES, streetIndex)}`;
}

/** Returns the names in the order of `mainRoads`: south, east, north, west and the bridge. */
export function getMainRoadNames({ column, row }: District): string[] {
  const [south, north] = [row, row + 1].map(
    index => `${getCyclicItem(EAST_WEST_ROADS, index)} Road`,
  );
  const [west, east] = [column, column + 1].map(
    index => `${getCyclicItem(NORTH_SOUTH_ROADS, index)} Road`,
  );
  return [
    south,
    hasRiver(column + 1) ? 'West Quay' : east,
    north,
    hasRiver(column) ? 'East Quay' : west,
    south,
  ];
}
