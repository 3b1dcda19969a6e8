import type { Coordinate } from '../types/geo';

const METERS_PER_DEGREE = 111_320;
/** Exceeds the column count for cells of 1 m or more. */
const ROW_KEY_STEP = 2 ** 26;
const CELL_GROWTH_FACTOR = 1.25;

/** Identifies the cell of `coordinate` in a worldwide grid of squares. */
export function getCellKey(
  { latitude, longitude }: Coordinate,
  cellSizeM: number,
): number {
  const sizeDegrees = cellSizeM / METERS_PER_DEGREE;
  const row = Math.floor(latitude / sizeDegrees);
  const longitudeScale = Math.cos((row * sizeDegrees * Math.PI) / 180);
  return (
    row * ROW_KEY_STEP + Math.floor((longitude * longitudeScale) / sizeDegrees)
  );
}

/** Keeps the first of `items` in each cell, and enlarges the cells until at most `maxCount` remain. */
export function thinByCell<Item>(
  items: readonly Item[],
  getCoordinate: (item: Item) => Coordinate,
  { cellSizeM, maxCount }: { cellSizeM: number; maxCount: number },
): Item[] {
  const itemsByCell = new Map<number, Item>();
  for (const item of items) {
    const key = getCellKey(getCoordinate(item), cellSizeM);
    if (!itemsByCell.has(key)) {
      itemsByCell.set(key, item);
    }
  }
  const retainedItems = [...itemsByCell.values()];
  return retainedItems.length <= maxCount
    ? retainedItems
    : thinByCell(retainedItems, getCoordinate, {
        cellSizeM: cellSizeM * CELL_GROWTH_FACTOR,
        maxCount,
      });
}
