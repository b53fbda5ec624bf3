import groupBy from 'lodash/groupBy';
import { classifyMiss, computeNearMissRate } from '../../domain/bullpen';
import { formatDay } from '../../domain/calendar';
import { getOutingLog, getRecord, type Database } from '../../domain/database';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { BullpenSession, Pitch, Pitcher } from '../../domain/model';
import { formatRate, formatShortSample } from '../../domain/rate';
import { getRestStatus, type RestStatus } from '../../domain/rest';
import { computeCommandRate, computeZoneRate, groupPitchesByType } from '../../domain/statistics';
import { buildLocationCells } from '../pitching/locationGrid';
import { createRateCell, createRateFigure, createVelocityCell, type Figure, type HeatCells, type Table } from '../reportParts';
import { buildCommandTrend, listAimedBullpens, type CommandTrend } from './commandTrend';
import { buildMissDiagram, describeMissPattern, type MissDiagram } from './missDiagram';

/** The content of the summary screen and of the lesson report. */
export interface BullpenReport {
    readonly session: BullpenSession;
    readonly pitcher: Pitcher;
    readonly subtitle: string;
    readonly pitchCount: number;
    readonly figures: readonly Figure[];
    /** His status on the day of the bullpen. */
    readonly restStatus: RestStatus;
    readonly typeTable: Table;
    readonly locationCells: HeatCells;
    /** Null when no pitch had a target. */
    readonly command: { readonly missPattern: string; readonly missDiagram: MissDiagram; readonly targetCells: HeatCells } | null;
    /** Null unless this bullpen and an earlier one both have a command %. */
    readonly trend: CommandTrend | null;
}

const TREND_BULLPEN_COUNT = 8;

export function listCommandFigures(pitches: readonly Pitch[]): Figure[] {
    return [
        createRateFigure('Command', computeCommandRate(pitches)),
        createRateFigure('Near misses', computeNearMissRate(pitches)),
        createRateFigure('In zone', computeZoneRate(pitches)),
    ];
}

function buildTypeTable(pitches: readonly Pitch[]): Table {
    return {
        columns: ['Pitch', 'Command', 'Near miss', 'Avg mph'],
        rows: groupPitchesByType(pitches).map(([type, typePitches]) => [
            { value: PITCH_TYPE_LABELS[type], detail: `${typePitches.length} thrown` },
            createRateCell(computeCommandRate(typePitches)),
            createRateCell(computeNearMissRate(typePitches)),
            createVelocityCell(typePitches),
        ]),
    };
}

function buildTargetCells(pitches: readonly Pitch[]): HeatCells {
    const entries = Object.entries(groupBy(pitches, 'intendedZone')).flatMap(([zone, attempts]) => {
        const rate = computeCommandRate(attempts);
        if (rate.total === 0) return [];
        return [[zone, { intensity: rate.count / rate.total, value: formatRate(rate), detail: formatShortSample(rate) }]];
    });
    return Object.fromEntries(entries);
}

function buildSessionTrend(database: Database, { id, pitcherId, date }: BullpenSession): CommandTrend | null {
    const bullpens = listAimedBullpens(database, pitcherId, { from: null, to: date });
    const bullpenCount = bullpens.findIndex(({ outingId }) => outingId === id) + 1;
    return bullpenCount > 1 ? buildCommandTrend(bullpens.slice(0, bullpenCount).slice(-TREND_BULLPEN_COUNT)) : null;
}

export function buildBullpenReport(database: Database, sessionId: string): BullpenReport {
    const session = getRecord(database.bullpenSessions, sessionId);
    const pitcher = getRecord(database.pitchers, session.pitcherId);
    const { pitches } = getOutingLog(database.outings, sessionId);
    const commandRate = computeCommandRate(pitches);
    const misses = pitches.flatMap(
        (pitch) => classifyMiss(pitch, { throws: pitcher.throws, batterSide: session.batterSide }) ?? []
    );
    const plannedText = session.plannedPitches ? `${session.plannedPitches} planned` : undefined;
    return {
        session,
        pitcher,
        subtitle: ['Bullpen', formatDay(session.date, 'long'), session.planName].filter(Boolean).join(' · '),
        pitchCount: pitches.length,
        figures: [{ label: 'Pitches', value: String(pitches.length), detail: plannedText }, ...listCommandFigures(pitches)],
        restStatus: getRestStatus(database, pitcher.id, session.date),
        typeTable: buildTypeTable(pitches),
        locationCells: buildLocationCells(pitches),
        command:
            commandRate.total === 0
                ? null
                : {
                      missPattern: describeMissPattern(misses),
                      missDiagram: buildMissDiagram(misses, commandRate.count, pitcher.throws, database.settings.viewpoint),
                      targetCells: buildTargetCells(pitches),
                  },
        trend: buildSessionTrend(database, session),
    };
}
