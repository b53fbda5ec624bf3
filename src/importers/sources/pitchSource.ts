import partition from 'lodash/partition';
import { visitInBatches, type Task } from '../../domain/task';
import { findMostFrequent } from '../findMostFrequent';
import { buildBullpen } from '../outings/buildBullpen';
import { buildGame, hasRunData, type SourceGame } from '../outings/buildGame';
import type { GroupedRows, RowGroup } from '../outings/groupRows';
import { splitAppearances } from '../outings/splitAppearances';
import { RowIssueLog } from '../RowIssueLog';
import { EMPTY_SOURCE, UNNAMED_OPPONENT, type ImportSource, type SourceOuting } from './ImportSource';
import { getHitterKey, getPitcherKey, PlayerTally } from './PlayerTally';

function selectSourceGame(rows: RowGroup, teamName: string, issueLog: RowIssueLog): SourceGame | null {
    const [[firstRow, ...otherRows], theirRows] = partition(rows, ({ pitcherTeam }) => pitcherTeam === teamName);
    for (const { pitcherTeam, rowNumber } of theirRows) {
        if (pitcherTeam) issueLog.addRow('excluded', 'Thrown by another team’s pitchers', rowNumber);
        else issueLog.addRow('skipped', 'The pitcher has no team', rowNumber);
    }
    if (!firstRow) return null;
    const ourRows: RowGroup = [firstRow, ...otherRows];
    const appearances = splitAppearances(ourRows, issueLog);
    const opponent = findMostFrequent(ourRows.map(({ batterTeam }) => batterTeam)) || theirRows[0]?.pitcherTeam || UNNAMED_OPPONENT;
    const isLastInningComplete = rows.at(-1) === theirRows.at(-1);
    return appearances.length === 0 ? null : { ourRows, theirRows, appearances, opponent, isLastInningComplete };
}

function createGameOuting(game: SourceGame, tally: PlayerTally): SourceOuting {
    const playerKeys = new Set<string>();
    for (const { countedRows, batterName } of game.appearances) {
        for (const { row } of countedRows)
            playerKeys.add(tally.addPitcherRow(row)).add(tally.addHitterRow(row, game.opponent, batterName));
    }
    return {
        playerKeys: [...playerKeys],
        buildOuting: (gameId, names, context) =>
            buildGame(
                game,
                {
                    gameId,
                    opponent: names.getTeamName(game.opponent),
                    getPitcher: (row) => names.getPitcher(getPitcherKey(row)),
                    getHitter: ({ batterName }) => names.getHitter(getHitterKey(game.opponent, batterName)),
                },
                context
            ),
    };
}

function createBullpenOuting(rows: RowGroup, tally: PlayerTally, issueLog: RowIssueLog): SourceOuting {
    const pitcherKey = getPitcherKey(rows[0]);
    for (const row of rows) {
        tally.addPitcherRow(row);
        for (const reason of row.adjustments) issueLog.addRow('adjusted', reason, row.rowNumber);
    }
    return {
        playerKeys: [pitcherKey],
        buildOuting: (id, names, context) => buildBullpen(rows, { id, pitcherId: names.getPitcher(pitcherKey).id }, context),
    };
}

function describeMissingScore({ ourRows, theirRows }: SourceGame): string | null {
    if (!hasRunData(ourRows)) return 'The file has no score, so runs allowed are estimates. Enter each score on its game report.';
    if (theirRows.length > 0) return null;
    return ourRows[0].fieldingScore === null
        ? 'The file does not have your team’s runs. Enter each score on its game report.'
        : 'Each score is as it stood at the file’s last pitch. Check the final score on its game report.';
}

/** Offers every bullpen, and the games in which `teamName` pitched. `teamName` is empty for a file without teams. */
export function* createPitchSource({ games, bullpens }: GroupedRows, teamName: string): Task<ImportSource> {
    const issueLog = new RowIssueLog();
    const tally = new PlayerTally();
    const outings: SourceOuting[] = [];
    const remarks = new Set<string | null>();
    yield* visitInBatches([...games, ...bullpens], 1, (rows) => {
        if (rows[0].isBullpen) {
            outings.push(createBullpenOuting(rows, tally, issueLog));
            return;
        }
        const game = selectSourceGame(rows, teamName, issueLog);
        if (!game) return;
        outings.push(createGameOuting(game, tally));
        remarks.add(describeMissingScore(game));
    });
    return {
        ...EMPTY_SOURCE,
        players: tally.listPlayers(),
        outings,
        issues: issueLog.listIssues(),
        remarks: [...remarks].filter((remark) => remark !== null),
    };
}
