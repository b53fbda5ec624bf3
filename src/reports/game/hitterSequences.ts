import uniq from 'lodash/uniq';
import { findRecord, getOutingLog, getRecord, type Database } from '../../domain/database';
import { describeRunners, getGameReplay, listChartedAppearances, type ChartedAppearance } from '../../domain/game';
import { formatOrdinal, formatQuantity, OUTCOME_LABELS } from '../../domain/labels';
import type { Game, PlateAppearance } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import type { Insight } from '../reportParts';

export interface AppearanceSequence {
    readonly charted: ChartedAppearance;
    /** "Double, 2 runs". */
    readonly outcomeText: string;
    readonly tone: Insight['tone'];
    /** "3rd inning, 1 out, runner on first". */
    readonly situationText: string;
    /** Everyone who pitched in the appearance. */
    readonly pitcherNames: string;
}

export interface HitterSequences {
    readonly hitterId: string;
    readonly name: string;
    /** "Batted left". */
    readonly sideText: string;
    readonly appearances: readonly AppearanceSequence[];
}

function getOutcomeTone({ outcome }: PlateAppearance): Insight['tone'] {
    if (outcome === 'K' || outcome === 'out') return 'positive';
    return outcome === 'ROE' || outcome === 'incomplete' ? 'neutral' : 'negative';
}

function describeOutcome({ outcome, outsOnPlay, runsOnPlay }: PlateAppearance): string {
    const details = [
        (outsOnPlay ?? 0) > 1 && `${outsOnPlay} outs on the play`,
        outcome === 'K' && outsOnPlay === 0 && 'reached base',
        runsOnPlay > 0 && formatQuantity(runsOnPlay, 'run'),
    ];
    return [OUTCOME_LABELS[outcome], ...details].filter(Boolean).join(', ');
}

function createSequence(database: Database, charted: ChartedAppearance, isAtBat: boolean): AppearanceSequence {
    const { appearance, pitches } = charted;
    const { inning, outsStart, runners } = appearance;
    const pitcherIds = uniq([...pitches, appearance].map(({ pitcherId }) => pitcherId));
    return {
        charted,
        outcomeText: isAtBat ? 'At bat' : describeOutcome(appearance),
        tone: getOutcomeTone(appearance),
        situationText: `${formatOrdinal(inning)} inning, ${formatQuantity(outsStart, 'out')}, ${describeRunners(runners).toLowerCase()}`,
        pitcherNames: pitcherIds.flatMap((pitcherId) => findRecord(database.pitchers, pitcherId)?.name ?? []).join(', then '),
    };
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
            sideText: `Batted ${sides.join(' and ')}`,
            appearances: hitterCharted.map((charted) => createSequence(database, charted, charted.appearance === openAppearance)),
        };
    });
}
