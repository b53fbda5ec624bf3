import { PITCH_TYPES, type Bats, type PitchType, type Side } from '../../domain/model';
import type { PitchRow } from '../rows/PitchRow';
import type { PlayerRole, SourcePlayer } from './ImportSource';

/** A rarer type is more likely a wrong tag than a part of the arsenal. */
const MIN_ARSENAL_SHARE = 0.03;
/** A smaller share from the other side is more likely a mistake than a switch hitter. */
const MIN_SWITCH_SHARE = 0.15;

interface Tally extends Pick<SourcePlayer, 'key' | 'role' | 'name' | 'teamName'> {
    pitchCount: number;
    readonly handCounts: Record<Bats, number>;
    readonly typeCounts: Partial<Record<PitchType, number>>;
}

export function getPitcherKey({ pitcherName }: PitchRow): string {
    return `pitcher\n${pitcherName}`;
}

export function getHitterKey(teamName: string, name: string): string {
    return `hitter\n${teamName}\n${name}`;
}

function selectHand({ role, handCounts: { L, R, S } }: Tally): Bats | null {
    if (L + R + S === 0) return null;
    if (role === 'hitter' && (S > 0 || Math.min(L, R) >= MIN_SWITCH_SHARE * (L + R))) return 'S';
    return L > R ? 'L' : 'R';
}

/** A pitch that hits the batter is on his side of the plate. */
function inferHitBatterSide({ play, zone }: PitchRow): Side | null {
    const insideSides = (['L', 'R'] as const).filter((side) => play === 'HBP' && (zone?.[side] === 10 || zone?.[side] === 12));
    return insideSides.length === 1 ? (insideSides[0] ?? null) : null;
}

/** Accumulates what the rows say about each player. */
export class PlayerTally {
    private readonly talliesByKey = new Map<string, Tally>();

    /** Returns the pitcher's key. */
    addPitcherRow(row: PitchRow): string {
        const tally = this.countRow(
            'pitcher',
            getPitcherKey(row),
            row.pitcherName,
            row.pitcherTeam,
            row.pitcherThrows ?? row.releaseSide
        );
        tally.typeCounts[row.type] = (tally.typeCounts[row.type] ?? 0) + 1;
        return tally.key;
    }

    /** Returns the hitter's key. */
    addHitterRow(row: PitchRow, teamName: string, name: string): string {
        return this.countRow('hitter', getHitterKey(teamName, name), name, teamName, row.batterSide ?? inferHitBatterSide(row)).key;
    }

    listPlayers(): SourcePlayer[] {
        return [...this.talliesByKey.values()].map((tally) => {
            const { key, role, name, teamName, pitchCount, typeCounts } = tally;
            const arsenal = PITCH_TYPES.filter(
                (type) => type !== 'OTHER' && (typeCounts[type] ?? 0) >= MIN_ARSENAL_SHARE * pitchCount
            );
            const jerseyNumber = /^#(\d{1,3})$/.exec(name)?.[1] ?? '';
            return { key, role, name, teamName, jerseyNumber, hand: selectHand(tally), arsenal, pitchCount };
        });
    }

    private countRow(role: PlayerRole, key: string, name: string, teamName: string, hand: Bats | null): Tally {
        let tally = this.talliesByKey.get(key);
        if (!tally) {
            tally = { key, role, name, teamName, pitchCount: 0, handCounts: { L: 0, R: 0, S: 0 }, typeCounts: {} };
            this.talliesByKey.set(key, tally);
        }
        tally.pitchCount += 1;
        if (hand) tally.handCounts[hand] += 1;
        return tally;
    }
}
