/** Returns the item with the lowest value, or undefined for an empty list. */
export function findMinBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  let minItem: Item | undefined;
  let minValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minValue) [minItem, minValue] = [item, value];
  }
  return minItem;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
