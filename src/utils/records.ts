export function indexById<Item extends {id: string}>(items: readonly Item[]): Record<string, Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

export function mapValues<Value, Result>(
  record: Record<string, Value>,
  getResult: (value: Value) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, getResult(value)]));
}

export function filterValues<Value>(
  record: Record<string, Value>,
  predicate: (value: Value) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => predicate(value)));
}
