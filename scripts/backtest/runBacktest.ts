import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import Papa from 'papaparse';
import { parseStatcast } from '../league/parseStatcast';
import { parseFile, requireInputPath, requireOption, resolveUserPath } from '../support/commandLine';
import { replayTeam, type ReplayedPitch } from './replayTeam';
import { formatSummary, summarizeReplay } from './summary';
import { parseValueTable } from './valueTable';

const OPTIONS = { team: { type: 'string' }, 'output-file': { type: 'string' }, 'value-table': { type: 'string' } } as const;
const OUTPUT_HEADERS = ['game_pk', 'at_bat_number', 'pitch_number', 'type1', 'zone1', 'type2', 'zone2', 'type3', 'zone3'];

function formatCallsCsv(replay: readonly ReplayedPitch[]): string {
    const data = replay.map(({ pitch, calls }) => [
        pitch.gameId,
        pitch.appearanceNumber,
        pitch.pitchNumber,
        ...calls.flatMap(({ type, zone }) => [type, zone]),
    ]);
    return `${Papa.unparse({ fields: OUTPUT_HEADERS, data }, { newline: '\n', escapeFormulae: true })}\n`;
}

/** Runs the backtest for the command-line `args` and returns its report. Nothing is written when an input is invalid. */
export function runBacktest(args: string[]): string {
    const { positionals, values } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    const inputPath = requireInputPath(positionals);
    const team = requireOption(values, 'team');
    const outputPath = resolveUserPath(requireOption(values, 'output-file'));
    const tablePath = values['value-table'];
    if ([inputPath, tablePath].some((path) => path && resolveUserPath(path) === outputPath)) {
        throw new Error(`Option --output-file would overwrite the input file ${outputPath}.`);
    }
    const getCallValue = tablePath === undefined ? null : parseFile(tablePath, parseValueTable);
    const replay = replayTeam(parseFile(inputPath, (text) => parseStatcast(text, team)));
    const summaryLines = getCallValue ? [formatSummary(summarizeReplay(replay, getCallValue))] : [];
    mkdirSync(dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, formatCallsCsv(replay));
    return [`Wrote the calls for ${replay.length} pitches to ${outputPath}`, ...summaryLines].join('\n');
}
