/** `index` wraps around at both ends of `items`, which must not be empty. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  return items[((index % items.length) + items.length) % items.length];
}
