import { normalizeName } from './players';

/** Keeps the `items` whose `getSearchText` contains every word of `query`, ignoring case and accents. */
export function filterByQuery<Item>(items: readonly Item[], query: string, getSearchText: (item: Item) => string): readonly Item[] {
    const words = normalizeName(query).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    return items.filter((item) => {
        const searchText = normalizeName(getSearchText(item));
        return words.every((word) => searchText.includes(word));
    });
}
