import uniq from 'lodash/uniq';
import { getOutingLog, getRecord, type Database } from '../../domain/database';
import { getGameReplay, listChartedAppearances, type ChartedAppearance } from '../../domain/game';
import { formatQuantity, OUTCOME_LABELS } from '../../domain/labels';
import type { Game, PlateAppearance } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { formatBattingLine } from '../hitter';

interface AppearanceSequence {
    readonly charted: ChartedAppearance;
    /** "Double, 2 runs". */
    readonly outcomeText: string;
}

export interface HitterSequences {
    readonly hitterId: string;
    readonly name: string;
    /** "1 for 3, 1 K · Batted left". */
    readonly summaryText: string;
    readonly appearances: readonly AppearanceSequence[];
}

function describeOutcomeWithDetails({ outcome, outsOnPlay, runsOnPlay }: PlateAppearance): string {
    const details = [
        outsOnPlay === 2 && 'double play',
        outsOnPlay === 3 && 'triple play',
        outcome === 'K' && outsOnPlay === 0 && 'reached base',
        runsOnPlay > 0 && formatQuantity(runsOnPlay, 'run'),
    ];
    return [OUTCOME_LABELS[outcome], ...details].filter(Boolean).join(', ');
}

/** Groups the game's plate appearances by hitter, in the order in which the hitters first came up. */
export function listHitterSequences(database: Database, game: Game): HitterSequences[] {
    const allCharted = listChartedAppearances(getOutingLog(database.outings, game.id));
    const openAppearance = game.status === 'active' ? getGameReplay(database, game).state.openAppearance : null;
    return uniq(allCharted.map(({ appearance }) => appearance.hitterId)).map((hitterId) => {
        const hitterCharted = allCharted.filter(({ appearance }) => appearance.hitterId === hitterId);
        const sides = uniq(hitterCharted.map(({ appearance }) => (appearance.batterSide === 'L' ? 'left' : 'right')));
        return {
            hitterId,
            name: formatPlayerName(getRecord(database.hitters, hitterId)),
            summaryText: [formatBattingLine(hitterCharted), `Batted ${sides.join(' and ')}`].filter(Boolean).join(' · '),
            appearances: hitterCharted.map((charted) => ({
                charted,
                outcomeText: charted.appearance === openAppearance ? 'At bat' : describeOutcomeWithDetails(charted.appearance),
            })),
        };
    });
}
