import upperFirst from 'lodash/upperFirst';
import { describeBats, formatInteger, formatQuantities, HAND_LABELS, type Quantity } from '../../domain/labels';
import type { Bats, ChartField, LocationScheme } from '../../domain/model';
import type { ImportTotals } from '../../importers/plan/planImport';
import type { PlayerRole } from '../../importers/sources/ImportSource';
import type { Figure } from '../../reports/reportParts';

const TOTAL_NOUNS: readonly (readonly [keyof ImportTotals, string, string])[] = [
    ['gameCount', 'game', 'games'],
    ['bullpenCount', 'bullpen', 'bullpens'],
    ['pitchCount', 'pitch', 'pitches'],
    ['pitcherCount', 'new pitcher', 'new pitchers'],
    ['hitterCount', 'new hitter', 'new hitters'],
    ['updatedPlayerCount', 'player update', 'player updates'],
    ['noteCount', 'note', 'notes'],
    ['sequenceCount', 'sequence', 'sequences'],
];

export const FIELD_LABELS: Record<ChartField, string> = {
    pitcher: 'Pitcher',
    date: 'Date',
    type: 'Pitch type',
    result: 'Pitch result',
    location: 'Location',
    velocity: 'Speed',
    batter: 'Hitter',
    batterSide: 'Batting side',
    outcome: 'At-bat outcome',
    inning: 'Inning',
    outs: 'Outs',
    balls: 'Balls',
    strikes: 'Strikes',
    count: 'Count, such as 1-2',
    pitcherThrows: 'Throwing arm',
    pitcherTeam: 'Pitcher’s team',
    batterTeam: 'Opponent',
    gameKey: 'Game number',
    target: 'Target',
};

export const LOCATION_SCHEME_LABELS: Record<LocationScheme, { title: string; description: string }> = {
    catcherView: { title: 'Catcher’s view', description: '1 to 9 from his top left; 11 to 14 off the plate' },
    pitcherView: { title: 'Pitcher’s view', description: '1 to 9 from his top left; 11 to 14 off the plate' },
    hitterRelative: { title: 'Inside to away', description: '1 is high-in and 9 low-away; 10 to 13 off the plate' },
    attackZone: { title: 'Attack zones', description: '1 to 9 heart, 11 to 19 edge, 21 to 29 chase, 31 to 39 waste' },
};

export function listTotalFigures(totals: ImportTotals): Figure[] {
    return TOTAL_NOUNS.filter(([key]) => totals[key] > 0).map(([key, singular, plural]) => ({
        label: upperFirst(totals[key] === 1 ? singular : plural),
        value: formatInteger(totals[key]),
    }));
}

/** Formats the first `maxPartCount` totals above zero as "1 game, 104 pitches and 3 new pitchers". Empty when there are none. */
export function describeTotals(totals: ImportTotals, maxPartCount?: number): string {
    const quantities = TOTAL_NOUNS.map(([key, singular, plural]): Quantity => [totals[key], singular, plural]);
    return formatQuantities(quantities.filter(([quantity]) => quantity > 0).slice(0, maxPartCount)) ?? '';
}

export function describeHand(role: PlayerRole, hand: Bats): string {
    return role === 'hitter' ? describeBats(hand) : `Throws ${HAND_LABELS[hand].toLowerCase()}`;
}
