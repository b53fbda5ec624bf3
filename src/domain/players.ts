import type { Bats, Pitcher, Side } from './model';

interface NamedPlayer {
    readonly name: string;
    readonly jerseyNumber: string;
}

export function getOppositeSide(side: Side): Side {
    return side === 'L' ? 'R' : 'L';
}

/** A switch hitter takes the side opposite the pitcher's arm. */
export function resolveBatterSide(bats: Bats, pitcherThrows: Side): Side {
    return bats === 'S' ? getOppositeSide(pitcherThrows) : bats;
}

/** Formats "#12 Sam Lee". A hitter who is named by his number prints once. */
export function formatPlayerName({ name, jerseyNumber }: NamedPlayer): string {
    return jerseyNumber === '' || name === `#${jerseyNumber}` ? name : `#${jerseyNumber} ${name}`;
}

/** The name of a hitter who is known only by his zero-based `lineupIndex`. */
export function formatSlotName(lineupIndex: number): string {
    return `Batter ${lineupIndex + 1}`;
}

export function isSlotName(name: string): boolean {
    return /^Batter \d+$/.test(name);
}

/** The comparison key of a player or team name: letter case, accents and spacing are ignored. */
export function normalizeName(name: string): string {
    return name
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/\s+/g, ' ')
        .trim()
        .toLowerCase();
}

const nameCollator = new Intl.Collator('en-US', { numeric: true, sensitivity: 'base' });

export function compareNames(first: string, second: string): number {
    return nameCollator.compare(first, second);
}

export function sortByName<Item extends { readonly name: string }>(items: readonly Item[]): Item[] {
    return [...items].sort((first, second) => compareNames(first.name, second.name));
}

/** Lists the pitchers who are not archived, by name. */
export function listActivePitchers(pitchers: readonly Pitcher[]): Pitcher[] {
    return sortByName(pitchers.filter(({ active }) => active));
}

/** Returns the pitcher of a roster of one, whom forms preselect. */
export function findOnlyActivePitcher(pitchers: readonly Pitcher[]): Pitcher | undefined {
    const [firstPitcher, secondPitcher] = pitchers.filter(({ active }) => active);
    return secondPitcher ? undefined : firstPitcher;
}
