import memoize from 'lodash/memoize';
import { MAX_VELOCITY, MIN_VELOCITY, type FieldLocation, type LocationScheme, type SpeedUnit } from '../../domain/model';
import { parseNumber, quoteCell } from '../csv/cells';
import { getFieldUnit, parseSpeed } from './conventions';
import { locateGamedayHit, locateHitByBearing, locatePlateCrossing, parseLocation, type SidedZone } from './locations';
import type { SourceRecord, SourceTable } from './sourceTable';

const KILOMETERS_PER_MILE = 1.609344;
const METERS_PER_FOOT = 0.3048;
const UNITS_PER_FOOT = new Map(
    Object.entries({ ft: 1, feet: 1, in: 12, inches: 12, m: METERS_PER_FOOT, meters: METERS_PER_FOOT, cm: 100 * METERS_PER_FOOT })
);
const INVALID_SPEED_REASON = `Speed is not ${MIN_VELOCITY} to ${MAX_VELOCITY} mph; counted without one`;
const NO_LOCATION_REASON = 'No location; still counted for workload';

/** A reader appends to `adjustments` when it cannot use a value. */
export interface MeasurementReaders {
    readVelocity(record: SourceRecord, adjustments: string[]): number | null;
    readZone(record: SourceRecord, isBall: boolean, adjustments: string[]): SidedZone | null;
    readIntendedZone(record: SourceRecord): SidedZone | null;
    readFieldLocation(record: SourceRecord): FieldLocation | null;
}

export function createMeasurementReaders(
    table: SourceTable,
    { speedUnit, locationScheme }: { speedUnit: SpeedUnit; locationScheme: LocationScheme }
): MeasurementReaders {
    const { getCell, format } = table;
    const isMetric = speedUnit === 'kmh';
    const lengthUnit =
        [getFieldUnit(table, 'plateSide'), format.lengthUnits?.[speedUnit]].find((unit) => UNITS_PER_FOOT.has(unit ?? '')) ?? 'ft';
    const unitsPerFoot = UNITS_PER_FOOT.get(lengthUnit) ?? 1;
    const parseBallLocation = memoize((text: string) => parseLocation(text, locationScheme, true));
    const parseStrikeLocation = memoize((text: string) => parseLocation(text, locationScheme, false));

    function parseLength(text: string): number | null {
        return parseNumber(text) ?? parseNumber(text.toLowerCase().replace(lengthUnit, '').trim());
    }

    function readPlateCrossing(record: SourceRecord): SidedZone | null {
        const side = parseLength(getCell(record, 'plateSide'));
        const height = parseLength(getCell(record, 'plateHeight'));
        // Rapsodo writes two zeros for a pitch that it did not locate.
        if (side === null || height === null || (side === 0 && height === 0)) return null;
        return locatePlateCrossing(side / unitsPerFoot, height / unitsPerFoot);
    }

    return {
        readVelocity(record, adjustments) {
            const text = getCell(record, 'velocity');
            const speed = parseSpeed(text);
            if (text === '' || speed === 0) return null;
            const velocity = Math.round((10 * (speed ?? 0)) / (isMetric ? KILOMETERS_PER_MILE : 1)) / 10;
            if (velocity >= MIN_VELOCITY && velocity <= MAX_VELOCITY) return velocity;
            adjustments.push(INVALID_SPEED_REASON);
            return null;
        },
        readZone(record, isBall, adjustments) {
            const text = getCell(record, 'location');
            const zone = text === '' ? readPlateCrossing(record) : (isBall ? parseBallLocation : parseStrikeLocation)(text);
            if (zone) return zone;
            adjustments.push(text === '' ? NO_LOCATION_REASON : `Location ${quoteCell(text)} is not a zone; counted without one`);
            return null;
        },
        readIntendedZone: (record) => parseStrikeLocation(getCell(record, 'target')),
        readFieldLocation(record) {
            const x = parseNumber(getCell(record, 'hitX'));
            const y = parseNumber(getCell(record, 'hitY'));
            if (x !== null && y !== null) return locateGamedayHit(x, y);
            const distance = parseNumber(getCell(record, 'hitDistance'));
            const bearing = parseNumber(getCell(record, 'hitBearing'));
            if (distance === null || bearing === null) return null;
            return locateHitByBearing(distance / (isMetric ? METERS_PER_FOOT : 1), bearing);
        },
    };
}
