/** The first `limit` items of an order, found without sorting the rest. */
export function firstInOrder<Item>(
  items: Iterable<Item>,
  limit: number,
  compare: (a: Item, b: Item) => number,
): Item[] {
  const first: Item[] = [];
  for (const item of items) {
    let index = first.length;
    while (index > 0 && compare(item, first[index - 1] as Item) < 0) index--;
    if (index >= limit) continue;
    first.splice(index, 0, item);
    if (first.length > limit) first.pop();
  }
  return first;
}
