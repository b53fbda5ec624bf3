import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { parseArgs } from 'node:util';
import { createAimValueLookup } from '../../src/engine/league';
import { fitAimValues } from '../league/fitAimValues';
import { fitLeagueAverages } from '../league/fitLeagueAverages';
import { parseStatcast } from '../league/parseStatcast';
import { parseFile, requireInputPath, requireOption } from '../support/commandLine';
import { replayTeam, type ReplayedPitch } from './replayTeam';
import { formatCallValue, formatShare, summarizeReplay } from './summary';
import type { CallValueLookup } from './valueTable';

const HEADERS = ['Team', 'Pitches', 'Call value', 'Fastballs', 'Zone 5', '3-ball chase'];
const COLUMN_WIDTH = 13;

function listCells(label: string, replay: readonly ReplayedPitch[], getCallValue: CallValueLookup): string[] {
    const { callValue, fastballShare, middleShare, threeBallChaseCount } = summarizeReplay(replay, getCallValue);
    return [
        label,
        `${replay.length}`,
        formatCallValue(callValue),
        formatShare(fastballShare),
        formatShare(middleShare),
        `${threeBallChaseCount}`,
    ];
}

/**
 * Fits the league averages without the months in `--test-months`, then replays every team over those months and values its
 * calls with a table fitted on those months alone. Returns one line per team.
 */
export function runHoldout(args: string[]): string {
    const { positionals, values } = parseArgs({ args, options: { 'test-months': { type: 'string' } }, allowPositionals: true });
    const testMonths = requireOption(values, 'test-months').split(',');
    const pitches = parseFile(requireInputPath(positionals), parseStatcast);
    const emptyMonth = testMonths.find((month) => !pitches.some(({ day }) => day.slice(0, 7) === month));
    if (emptyMonth !== undefined) throw new Error(`The file has no pitch in test month "${emptyMonth}".`);
    const [testPitches, trainingPitches] = partition(pitches, ({ day }) => testMonths.includes(day.slice(0, 7)));
    if (trainingPitches.length === 0) throw new Error('Option --test-months leaves no month to fit on.');
    const league = fitLeagueAverages(trainingPitches);
    const aimValues = fitAimValues(testPitches);
    const getCallValue: CallValueLookup = (pitch, { type, zone }) => createAimValueLookup({ aimValues }, pitch)(type, zone);
    const teams = sortBy(Object.entries(groupBy(testPitches, 'pitcherTeam')), ([team]) => team);
    const replays = teams.map(([team, teamPitches]) => ({ label: team, replay: replayTeam(teamPitches, league) }));
    const total = { label: 'All', replay: replays.flatMap(({ replay }) => replay) };
    const rows = [HEADERS, ...[...replays, total].map(({ label, replay }) => listCells(label, replay, getCallValue))];
    return rows.map((cells) => cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join('')).join('\n');
}
