/** Returns `items` by descending `getValue`. The sort is stable, so ties keep their input order. */
export function sortDescending<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
    return items
        .map((item) => ({ item, value: getValue(item) }))
        .sort((first, second) => second.value - first.value)
        .map(({ item }) => item);
}
