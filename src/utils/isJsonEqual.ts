/** Compares by value. Objects must have their keys in the same order. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
