import type { Town } from '../api/generated';
import type { Coordinate } from '../types/geo';
import { normalizeForSearch } from '../utils/text';

export interface TownProgress {
  coveredCount: number;
  townCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export interface CountyProgress extends TownProgress {
  name: string;
}

/** Ignores accents. `localeCompare` is avoided because each call is slow on Android's Hermes. */
export function sortByName<Item extends { name: string }>(
  items: readonly Item[],
): Item[] {
  return items
    .map(item => ({ item, key: normalizeForSearch(item.name) }))
    .sort(
      (first, second) =>
        Number(first.key > second.key) - Number(first.key < second.key),
    )
    .map(({ item }) => item);
}

export function getTownCenter({ lat, lng }: Town): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function calculateTownProgress(towns: readonly Town[]): TownProgress {
  const coveredCount = towns.filter(town => town.covered).length;
  return {
    coveredCount,
    townCount: towns.length,
    fraction: coveredCount / Math.max(1, towns.length),
  };
}

export function filterByCounty(towns: readonly Town[], county: string): Town[] {
  return towns.filter(town => town.county === county);
}

export function listCounties(towns: readonly Town[]): CountyProgress[] {
  const names = [...new Set(towns.map(town => town.county))];
  return sortByName(
    names.map(name => ({
      name,
      ...calculateTownProgress(filterByCounty(towns, name)),
    })),
  );
}
