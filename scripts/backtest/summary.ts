import countBy from 'lodash/countBy';
import meanBy from 'lodash/meanBy';
import { PITCH_TYPES, ZONES, type PitchCall } from '../../src/domain/model';
import { isFastball } from '../../src/domain/pitches';
import { isChaseZone } from '../../src/domain/zones';
import type { ReplayedPitch } from './replayTeam';
import type { CallValueLookup } from './valueTable';

export interface BacktestSummary {
    readonly firstCalls: readonly PitchCall[];
    /** The mean value of the first calls, in runs saved per 100 pitches. */
    readonly callValue: number;
    readonly fastballShare: number;
    readonly middleShare: number;
    /** Three-ball pitches with a chase zone among their three calls. */
    readonly threeBallChaseCount: number;
}

export function summarizeReplay(replay: readonly ReplayedPitch[], getCallValue: CallValueLookup): BacktestSummary {
    const firstCalls = replay.flatMap(({ pitch, calls: [call] }) => (call ? { ...call, value: getCallValue(pitch, call) } : []));
    return {
        firstCalls,
        callValue: meanBy(firstCalls, 'value'),
        fastballShare: meanBy(firstCalls, ({ type }) => Number(isFastball(type))),
        middleShare: meanBy(firstCalls, ({ zone }) => Number(zone === 5)),
        threeBallChaseCount: replay.filter(({ pitch, calls }) => pitch.balls === 3 && calls.some(({ zone }) => isChaseZone(zone)))
            .length,
    };
}

export function formatCallValue(callValue: number): string {
    return `${callValue >= 0 ? '+' : ''}${callValue.toFixed(3)}`;
}

export function formatShare(share: number): string {
    return `${(share * 100).toFixed(1)}%`;
}

function formatMix<Field extends keyof PitchCall>(
    calls: readonly PitchCall[],
    field: Field,
    values: readonly PitchCall[Field][]
): string {
    const counts = countBy(calls, field);
    return values
        .filter((value) => value in counts)
        .map((value) => `${value} ${formatShare((counts[value] ?? 0) / calls.length)}`)
        .join(', ');
}

export function formatSummary(summary: BacktestSummary): string {
    return [
        `Call value: ${formatCallValue(summary.callValue)} runs saved per 100 pitches (model estimate)`,
        `Fastballs (FB4, FB2, CUT): ${formatShare(summary.fastballShare)} of first calls`,
        `Zone 5: ${formatShare(summary.middleShare)} of first calls`,
        `Three-ball pitches with a chase zone among the calls: ${summary.threeBallChaseCount}`,
        `First calls by type: ${formatMix(summary.firstCalls, 'type', PITCH_TYPES)}`,
        `First calls by zone: ${formatMix(summary.firstCalls, 'zone', ZONES)}`,
    ].join('\n');
}
