import { formatDay } from '../../domain/calendar';
import { computeCommandRate, computeStrikeRate, getOutingLine, type PitcherOuting } from '../../domain/statistics';
import { formatPitcherLine } from '../pitching/pitchFigures';
import { createRateFigure, type Figure } from '../reportParts';

export interface OutingSummary {
    /** "vs Owls" or "Bullpen". */
    readonly name: string;
    readonly dateText: string;
    readonly pitchCount: number;
    /** Null for a bullpen. */
    readonly lineText: string | null;
    /** Strike % for a game, command for a bullpen. */
    readonly rateFigure: Figure;
}

export function formatOutingName(outing: PitcherOuting): string {
    return outing.kind === 'game' ? `vs ${outing.game.opponent}` : 'Bullpen';
}

export function summarizeOuting(outing: PitcherOuting): OutingSummary {
    const { pitches } = outing;
    const line = outing.kind === 'game' ? getOutingLine(outing) : null;
    return {
        name: formatOutingName(outing),
        dateText: formatDay(outing.date, 'long'),
        pitchCount: line?.pitchCount ?? pitches.length,
        lineText: line && formatPitcherLine(line),
        rateFigure: line
            ? createRateFigure('strikes', computeStrikeRate(pitches))
            : createRateFigure('on target', computeCommandRate(pitches)),
    };
}
