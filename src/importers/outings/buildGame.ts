import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import type { OutingLog, RecordContext } from '../../domain/database';
import { replayGame, splitLineup } from '../../domain/game';
import { MAX_LINEUP_SIZE, type Game, type Hitter, type Pitcher } from '../../domain/model';
import { findMostFrequent } from '../findMostFrequent';
import type { PitchRow } from '../rows/PitchRow';
import { GameLogBuilder } from './GameLogBuilder';
import type { RowGroup } from './groupRows';
import type { SourceAppearance } from './splitAppearances';

const MAX_RUNS = 999;

/** One team's pitching in one game. */
export interface SourceGame {
    readonly ourRows: RowGroup;
    /** The other team's pitches, which hold our runs. */
    readonly theirRows: readonly PitchRow[];
    readonly appearances: readonly SourceAppearance[];
    readonly opponent: string;
    readonly isLastInningComplete: boolean;
}

interface GameReferences {
    readonly gameId: string;
    readonly opponent: string;
    readonly getPitcher: (row: PitchRow) => Pitcher;
    readonly getHitter: (appearance: SourceAppearance) => Hitter;
}

export function hasRunData(rows: readonly PitchRow[]): boolean {
    return rows.some((row) => row.runsOnPlay !== null || row.battingScoreBefore !== null);
}

function countRuns(battingRows: readonly PitchRow[], fieldingRows: readonly PitchRow[]): number {
    const statedScore = max([...battingRows.map((row) => row.battingScore), ...fieldingRows.map((row) => row.fieldingScore)]);
    return (
        statedScore ??
        Math.min(
            MAX_RUNS,
            sumBy(battingRows, (row) => row.runsOnPlay ?? 0)
        )
    );
}

/** The starting order is the first hitters to bat. Its length is the usual distance between one hitter's appearances. */
function inferLineup({ plateAppearances }: OutingLog): string[] {
    const hitterIds = plateAppearances.map(({ hitterId }) => hitterId).filter((id, index, ids) => id !== ids[index - 1]);
    const lastIndexes = new Map<string, number>();
    const distances = hitterIds.flatMap((id, index) => {
        const lastIndex = lastIndexes.get(id);
        lastIndexes.set(id, index);
        return lastIndex === undefined ? [] : index - lastIndex;
    });
    return [...lastIndexes.keys()].slice(0, findMostFrequent(distances) ?? MAX_LINEUP_SIZE);
}

/** Charges a walk to the pitcher who left in mid-count, where the rules say so. */
function assignInheritedWalks(game: Game, log: OutingLog): OutingLog {
    const walkSteps = replayGame(game, log).steps.filter((step) => step.closesAppearance && step.appearance?.outcome === 'BB');
    const pitcherIds = new Map(walkSteps.map(({ appearance, before }) => [appearance, before.walkPitcherId]));
    return {
        ...log,
        plateAppearances: log.plateAppearances.map((item) => ({ ...item, pitcherId: pitcherIds.get(item) ?? item.pitcherId })),
    };
}

export function buildGame(
    source: SourceGame,
    references: GameReferences,
    context: RecordContext
): { record: Game; log: OutingLog } {
    const { ourRows, theirRows, appearances, isLastInningComplete } = source;
    const { gameId, opponent, getPitcher, getHitter } = references;
    const builder = new GameLogBuilder({
        gameId,
        facts: { hasRuns: hasRunData(ourRows), isLastInningComplete },
        getPitcher,
        context,
    });
    appearances.forEach((appearance, index) => {
        builder.addAppearance(appearance, getHitter(appearance), appearances[index + 1]?.countedRows[0].row);
    });
    const log = builder.buildLog();
    const record: Game = {
        id: gameId,
        date: ourRows[0].day,
        opponent,
        level: ourRows[0].level,
        status: 'final',
        notes: '',
        ourRuns: countRuns(theirRows, ourRows),
        theirRuns: countRuns(ourRows, theirRows),
        ...splitLineup(inferLineup(log)),
    };
    const hasSharedWalk = appearances.some(
        ({ play, countedRows, lastRow }) => play === 'BB' && countedRows[0].row.pitcherName !== lastRow.pitcherName
    );
    return { record, log: hasSharedWalk ? assignInheritedWalks(record, log) : log };
}
