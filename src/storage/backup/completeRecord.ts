import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import camelCase from 'lodash/camelCase';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { zoneSchema } from '../../domain/model';
import { getBullpenResult } from '../../domain/pitches';
import { isJsonObject, type JsonObject } from '../jsonValues';
import type { BackupCollectionName } from './backupRecords';

/** The only possible meaning of a field that is absent or null. */
const IMPLIED_VALUES: Partial<Record<BackupCollectionName, JsonObject>> = {
    pitchers: { active: true },
    hitters: { teamName: '' },
    games: { level: '', notes: '', lineupHitterIds: [] },
    plateAppearances: { outcome: 'incomplete' },
    pitches: { paId: null, bullpenSessionId: null, intendedZone: null, velocity: null },
    bullpenSessions: { plannedPitches: null, notes: '' },
    practiceScenarios: { hitterWeakZones: [], hitterWeakTypes: [], userCreated: true },
    practiceAttempts: { pitcherId: null },
};

/** Converts any ISO 8601 spelling to UTC; one without an offset is local time. Other values are returned unchanged. */
export function normalizeTimestamp(value: unknown): unknown {
    const instant = typeof value === 'string' && /^\d{4}-\d\d-\d\d/.test(value) ? parseISO(value) : null;
    return instant && isValid(instant) ? instant.toISOString() : value;
}

function completePitch(pitch: JsonObject): JsonObject {
    const result = typeof pitch.result === 'string' ? camelCase(pitch.result) : pitch.result;
    if (pitch.bullpenSessionId === null) return { ...pitch, result };
    const zone = zoneSchema.safeParse(pitch.zone).data;
    return {
        ...pitch,
        balls: pitch.balls ?? 0,
        strikes: pitch.strikes ?? 0,
        result: result ?? (zone && getBullpenResult(zone)),
    };
}

/** Rewrites the unambiguous omissions and spellings of a hand-written `record`, such as "called strike" or no `velocity`. */
export function completeRecord(name: BackupCollectionName, record: unknown, exportedAt: string): unknown {
    if (!isJsonObject(record)) return record;
    const createdAt = normalizeTimestamp(record.createdAt ?? exportedAt);
    const updatedAt = normalizeTimestamp(record.updatedAt ?? createdAt);
    const completedRecord = { ...record, ...IMPLIED_VALUES[name], ...omitBy(record, isNil), createdAt, updatedAt };
    return name === 'pitches' ? completePitch(completedRecord) : completedRecord;
}
