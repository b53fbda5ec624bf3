import escapeRegExp from 'lodash/escapeRegExp';
import sortBy from 'lodash/sortBy';
import { clampCount } from '../../src/domain/count';
import { BASES_LOADED, resolvePlay } from '../../src/domain/game';
import type { Outcome, Side } from '../../src/domain/model';
import { toStoredResult } from '../../src/domain/pitches';
import { getPlatoon } from '../../src/engine/league';
import { parseNumber } from '../../src/importers/csv/cells';
import type { PitchRow } from '../../src/importers/rows/PitchRow';
import { readPitchRows } from './readPitchRows';
import { ZONE_HEIGHT, type PlateLocation, type StatcastPitch } from './StatcastPitch';

/** The pipeline substitutes a name for a missing pitcher, and reads Statcast's rare four-ball counts as missing. */
const EXTRA_HEADERS = ['pitcher', 'balls', 'strikes', 'plate_x', 'plate_z', 'sz_top', 'sz_bot', 'delta_run_exp'] as const;

/** Enough lines to hold the header and any title rows. */
const LEADING_LINE_COUNT = 20;

type ExtraHeader = (typeof EXTRA_HEADERS)[number];

function readCell(row: PitchRow, header: ExtraHeader): string {
    return row.extraCells[EXTRA_HEADERS.indexOf(header)] ?? '';
}

function readNumber(row: PitchRow, header: ExtraHeader): number | null {
    return parseNumber(readCell(row, header));
}

function readCountValue(row: PitchRow, header: 'balls' | 'strikes'): number | null {
    const value = readNumber(row, header);
    return value !== null && Number.isInteger(value) && value >= 0 ? value : null;
}

function readLocation(row: PitchRow, batterSide: Side): PlateLocation | null {
    const [x, z] = [readNumber(row, 'plate_x'), readNumber(row, 'plate_z')];
    const [top, bottom] = [readNumber(row, 'sz_top'), readNumber(row, 'sz_bot')];
    if (x === null || z === null || top === null || bottom === null || top <= bottom) return null;
    return { x: batterSide === 'R' ? x : -x, z: ((z - bottom) / (top - bottom) - 0.5) * ZONE_HEIGHT };
}

function readOutcome({ result, play }: PitchRow): Outcome {
    if (result === 'hitByPitch') return 'HBP';
    // Only the outcome is used, and every ball in play is possible with the bases loaded and no outs.
    return result === 'inPlay' && play ? resolvePlay(play, { outs: 0, runners: BASES_LOADED }).outcome : 'incomplete';
}

/** Returns null for an automatic ball or strike, which is not a pitch. */
function convertRow(row: PitchRow): StatcastPitch | null {
    function requireValue<Value>(value: Value | null, header: string): Value {
        if (value === null || value === '') throw new Error(`Row ${row.rowNumber} has no valid value in column "${header}".`);
        return value;
    }
    const result = requireValue(row.result, 'description');
    if (result === 'automaticBall' || result === 'automaticStrike') return null;
    const batterSide = requireValue(row.batterSide === 'S' ? null : row.batterSide, 'stand');
    const pitcherThrows = requireValue(row.pitcherThrows, 'p_throws');
    const { balls, strikes } = clampCount({
        balls: requireValue(readCountValue(row, 'balls'), 'balls'),
        strikes: requireValue(readCountValue(row, 'strikes'), 'strikes'),
    });
    return {
        day: row.day,
        gameId: requireValue(row.outingKey, 'game_pk'),
        appearanceNumber: requireValue(row.appearanceNumber, 'at_bat_number'),
        pitchNumber: requireValue(row.pitchNumber, 'pitch_number'),
        pitcherTeam: row.pitcherTeam,
        pitcherId: requireValue(readCell(row, 'pitcher'), 'pitcher'),
        pitcherThrows,
        hitterId: requireValue(row.batterName, 'batter'),
        batterSide,
        platoon: getPlatoon(pitcherThrows, batterSide),
        runners: row.runners ?? 0,
        balls,
        strikes,
        type: row.type,
        zone: row.zone?.[batterSide] ?? null,
        intendedZone: null,
        result: toStoredResult(result),
        outcome: readOutcome(row),
        contactQuality: null,
        location: readLocation(row, batterSide),
        runValue: readNumber(row, 'delta_run_exp'),
    };
}

function readRows(text: string): readonly PitchRow[] {
    const { rows, issues, formatName } = readPitchRows(text, EXTRA_HEADERS);
    if (formatName !== 'Statcast') {
        throw new Error('Expected a Statcast CSV with the columns game_date, pitch_type and description.');
    }
    const issue = issues.find(({ effect }) => effect === 'skipped');
    if (issue) throw new Error(`Row ${issue.rowNumbers[0]} cannot be read: ${issue.reason}.`);
    return rows;
}

/** Empties the lines that cannot be rows of `team`, which saves most of the parsing time and keeps the row numbers. */
function clearUnrelatedLines(text: string, team: string): string {
    const teamPattern = new RegExp(`\\b${escapeRegExp(team)}\\b`, 'i');
    return text
        .split('\n')
        .map((line, index) => (index < LEADING_LINE_COUNT || teamPattern.test(line) ? line : line.replace(/.*/, '')))
        .join('\n');
}

function readTeamRows(text: string, team: string): PitchRow[] {
    const rows = readRows(clearUnrelatedLines(text, team)).filter(
        ({ pitcherTeam }) => pitcherTeam.toUpperCase() === team.toUpperCase()
    );
    if (rows.length > 0) return rows;
    const teams = [...new Set(readRows(text).map(({ pitcherTeam }) => pitcherTeam))].sort();
    throw new Error(`No pitch was thrown by team "${team}". Teams in the file: ${teams.join(', ') || 'none'}.`);
}

/** Returns the pitches of a Statcast CSV in chronological order: those thrown by `team`, or all. Throws on an unusable row. */
export function parseStatcast(text: string, team?: string): StatcastPitch[] {
    const pitches = (team === undefined ? readRows(text) : readTeamRows(text, team)).flatMap((row) => convertRow(row) ?? []);
    if (pitches.length === 0) throw new Error('The file has no pitches.');
    return sortBy(pitches, ['day', ({ gameId }) => Number(gameId), 'gameId', 'appearanceNumber', 'pitchNumber']);
}
