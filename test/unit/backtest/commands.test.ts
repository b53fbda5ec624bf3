import omit from 'lodash/omit';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { runBacktest } from '../../../scripts/backtest/runBacktest';
import { runHoldout } from '../../../scripts/backtest/runHoldout';
import { COUNTS } from '../../../src/domain/count';
import { PITCH_TYPES, ZONES } from '../../../src/domain/model';
import { PLATOONS } from '../../../src/engine/league';
import { formatCsv, simulateStatcastRows } from './statcastRows';

const directory = mkdtempSync(join(tmpdir(), 'moundside-backtest-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(fileName: string, content: string | Buffer) {
    writeFileSync(join(directory, fileName), content);
    return join(directory, fileName);
}

const ROWS = simulateStatcastRows(2, 20);
const TEAM_ROWS = ROWS.filter((row) => row.inning_topbot === 'Top');
/** Each value equals its zone. */
const VALUE_ROWS = COUNTS.flatMap((count) =>
    PLATOONS.flatMap((platoon) =>
        PITCH_TYPES.flatMap((type) => ZONES.map((zone) => ({ ...count, platoon, type, zone, runs_saved_per_100: zone })))
    )
);
const inputPath = writeInput('pitches.csv', formatCsv(ROWS));
const outputPath = join(directory, 'output', 'calls.csv');
const OPTIONS = ['--team', 'SEA', '--output-file', outputPath];

function readOutputRows() {
    return readFileSync(outputPath, 'utf8')
        .trimEnd()
        .split('\n')
        .map((line) => line.split(','));
}

beforeEach(() => rmSync(outputPath, { force: true }));

test.each([
    ['plain', inputPath],
    ['gzip', writeInput('pitches.csv.gz', gzipSync(`\ufeff${formatCsv(ROWS)}`))],
])('a %s file gives one row of three calls for each pitch of the team', (_format, path) => {
    runBacktest([path, ...OPTIONS]);
    const [headers, ...rows] = readOutputRows();
    expect(headers?.join()).toBe('game_pk,at_bat_number,pitch_number,type1,zone1,type2,zone2,type3,zone3');
    expect(rows.map((cells) => cells.slice(0, 3).join())).toEqual(
        TEAM_ROWS.map((row) => [row.game_pk, row.at_bat_number, row.pitch_number].join())
    );
    for (const cells of rows) expect(cells.slice(3).join()).toMatch(/^((FB4|SL|CH),\d+,?){3}$/);
});

test('a value table adds the mean value and the mix of the first calls', () => {
    const report = runBacktest([inputPath, ...OPTIONS, '--value-table', writeInput('values.csv', formatCsv(VALUE_ROWS))]);
    const rows = readOutputRows().slice(1);
    const meanZone = rows.reduce((sum, cells) => sum + Number(cells[4]), 0) / rows.length;
    const fastballPercent = (100 * rows.filter((cells) => cells[3] === 'FB4').length) / rows.length;
    expect(report).toContain(`Call value: +${meanZone.toFixed(3)}`);
    expect(report).toContain(`Fastballs (FB4, FB2, CUT): ${fastballPercent.toFixed(1)}%`);
});

test.each<[string, string[]]>([
    ['Expected one FILE argument, but received 0', OPTIONS],
    ['Option --team is required', [inputPath, '--output-file', outputPath]],
    ['Option --output-file is required', [inputPath, '--team', 'SEA']],
    ["Unknown option '--season'", [inputPath, ...OPTIONS, '--season']],
    ['would overwrite the input file', [inputPath, '--team', 'SEA', '--output-file', inputPath]],
    ['missing.csv: ENOENT', [join(directory, 'missing.csv'), ...OPTIONS]],
    ['truncated.gz: unexpected end of file', [writeInput('truncated.gz', gzipSync(formatCsv(ROWS)).subarray(0, 200)), ...OPTIONS]],
    ['Expected a Statcast CSV', [writeInput('chart.csv', 'Date,Pitcher,Pitch Type\n2024-04-20,Sam,FB'), ...OPTIONS]],
    ['No pitch was thrown by team "NYY". Teams in the file: SEA, TEX.', [inputPath, '--team', 'NYY', '--output-file', outputPath]],
    [
        'Row 2 has no valid value in column "stand"',
        [writeInput('sides.csv', formatCsv(ROWS.map((row) => omit(row, 'stand')))), ...OPTIONS],
    ],
    [
        'Row 2 has no valid value in column "pitcher"',
        [writeInput('names.csv', formatCsv(ROWS.map((row) => omit(row, 'pitcher')))), ...OPTIONS],
    ],
    ['Row 2 cannot be read', [writeInput('dates.csv', formatCsv([{ ...ROWS[0], game_date: 'soon' }, ...ROWS])), ...OPTIONS]],
    ['Missing columns: platoon, type, runs_saved_per_100', [inputPath, ...OPTIONS, '--value-table', inputPath]],
    [
        'The value table has no row',
        [inputPath, ...OPTIONS, '--value-table', writeInput('short.csv', formatCsv(VALUE_ROWS.slice(0, 20)))],
    ],
])('invalid input writes nothing and reports: %s', (message, args) => {
    expect(() => runBacktest(args)).toThrow(message);
    expect(existsSync(outputPath)).toBe(false);
});

describe('the held-out run', () => {
    test('replays each team over the test months only', () => {
        const countPitches = (half: string) =>
            ROWS.filter((row) => row.game_date === '2024-05-20' && row.inning_topbot === half).length;
        const lines = runHoldout([inputPath, '--test-months', '2024-05']).split('\n');
        expect(lines.slice(1).map((line) => line.trim().split(/ +/).slice(0, 2).join(' '))).toEqual([
            `SEA ${countPitches('Top')}`,
            `TEX ${countPitches('Bot')}`,
            `All ${countPitches('Top') + countPitches('Bot')}`,
        ]);
    });

    test.each([
        ['2024-09', 'no pitch in test month "2024-09"'],
        ['2024-04,2024-05', 'leaves no month to fit on'],
    ])('rejects the test months %s', (months, message) => {
        expect(() => runHoldout([inputPath, '--test-months', months])).toThrow(message);
    });
});
