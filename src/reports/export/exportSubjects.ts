import { z } from 'zod';
import { formatDay, isDayInRange, sortNewestFirst, type DateRange } from '../../domain/calendar';
import { findRecord, getRecord, type Database, type Identified } from '../../domain/database';
import { calendarDaySchema, type CalendarDay } from '../../domain/model';
import { formatPlayerName, sortByName } from '../../domain/players';

export const REPORT_KINDS = ['game', 'pitcher', 'hitter', 'bullpen'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** Selects every game, or every bullpen, in the date range. It is not a valid record id. */
export const ALL_OUTINGS_ID = '*';

export interface ExportSubject {
    readonly id: string;
    readonly title: string;
    readonly description: string;
}

/** The query of `/export`. An invalid value selects the default. */
export const exportParamsSchema = z.object({
    report: z.enum(REPORT_KINDS).catch('game'),
    id: z.string().nullable().catch(null),
    from: calendarDaySchema.nullable().catch(null),
    to: calendarDaySchema.nullable().catch(null),
});

const SUBJECT_COLLECTIONS = { game: 'games', pitcher: 'pitchers', hitter: 'hitters', bullpen: 'bullpenSessions' } as const;

export function hasExportSubject(database: Database, kind: ReportKind, subjectId: string): boolean {
    return findRecord<Identified>(database[SUBJECT_COLLECTIONS[kind]], subjectId) !== undefined;
}

export function isOutingReport(kind: ReportKind): boolean {
    return kind === 'game' || kind === 'bullpen';
}

/** Newest first. */
export function listOutingsInRange<Outing extends { readonly date: CalendarDay }>(
    outings: readonly Outing[],
    range: DateRange
): Outing[] {
    return sortNewestFirst(outings.filter(({ date }) => isDayInRange(date, range)));
}

/** Lists the outings in `range`, newest first, or every player by name. */
export function listExportSubjects(database: Database, kind: ReportKind, range: DateRange): ExportSubject[] {
    switch (kind) {
        case 'game':
            return listOutingsInRange(database.games, range).map(({ id, opponent, date }) => ({
                id,
                title: `vs ${opponent}`,
                description: formatDay(date, 'long'),
            }));
        case 'bullpen':
            return listOutingsInRange(database.bullpenSessions, range).map(({ id, pitcherId, date }) => ({
                id,
                title: getRecord(database.pitchers, pitcherId).name,
                description: formatDay(date, 'long'),
            }));
        case 'pitcher':
        case 'hitter': {
            const players = kind === 'pitcher' ? sortByName(database.pitchers) : sortByName(database.hitters);
            return players.map((player) => ({ id: player.id, title: formatPlayerName(player), description: player.teamName }));
        }
    }
}
