/** Returns the item with the lowest cost, or undefined for an empty list. */
export function findCheapest<Item>(items: readonly Item[], getCost: (item: Item) => number): Item | undefined {
  let cheapest: Item | undefined;
  let lowestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < lowestCost) [cheapest, lowestCost] = [item, cost];
  }
  return cheapest;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
