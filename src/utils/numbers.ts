export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns [0, 1, …, length - 1]. */
export function createRange(length: number): number[] {
  return Array.from({length}, (_, index) => index);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
