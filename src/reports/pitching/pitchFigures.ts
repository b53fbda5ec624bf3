import type { Pitch, Pitcher } from '../../domain/model';
import { EMPTY_VALUE_TEXT } from '../../domain/rate';
import {
    computeChaseRate,
    computeCommandRate,
    computeCswRate,
    computeFirstPitchStrikeRate,
    computePerInning,
    computeStrikeRate,
    computeWhiffRate,
    formatInningsPitched,
    type PitcherLine,
} from '../../domain/statistics';
import { createRateFigure, type Figure } from '../reportParts';

export const RATE_GLOSSARY =
    'Whiffs: misses per swing. Chases: swings at pitches off the plate. CSW: called strikes plus whiffs, per pitch. Command: pitches that went where they were called.';

export function describePitcher({ throws, teamName }: Pitcher): string {
    return [throws === 'L' ? 'Left-hander' : 'Right-hander', teamName].filter(Boolean).join(' · ');
}

export function listRateFigures(pitches: readonly Pitch[]): Figure[] {
    return [
        createRateFigure('Strikes', computeStrikeRate(pitches)),
        createRateFigure('First-pitch strikes', computeFirstPitchStrikeRate(pitches)),
        createRateFigure('Whiffs', computeWhiffRate(pitches)),
        createRateFigure('CSW', computeCswRate(pitches)),
        createRateFigure('Chases', computeChaseRate(pitches)),
        createRateFigure('Command', computeCommandRate(pitches)),
    ];
}

export function listLineFigures(line: PitcherLine): Figure[] {
    return [
        { label: 'IP', value: formatInningsPitched(line.outCount) },
        { label: 'Pitches', value: String(line.pitchCount) },
        { label: 'H', value: String(line.hitCount) },
        { label: 'BB', value: String(line.walkCount) },
        { label: 'K', value: String(line.strikeoutCount) },
        { label: 'HBP', value: String(line.hitByPitchCount) },
        { label: 'Batters', value: String(line.completedCount) },
    ];
}

export function formatPerInning(quantity: number, outCount: number, fractionDigits: number): string {
    return computePerInning(quantity, outCount)?.toFixed(fractionDigits) ?? EMPTY_VALUE_TEXT;
}

/** Formats "4.2 IP, 3 H, 1 BB, 6 K". */
export function formatPitcherLine({ outCount, hitCount, walkCount, strikeoutCount }: PitcherLine): string {
    return `${formatInningsPitched(outCount)} IP, ${hitCount} H, ${walkCount} BB, ${strikeoutCount} K`;
}
