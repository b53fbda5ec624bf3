import { getCountBucket } from '../../domain/count';
import { listChartedAppearances } from '../../domain/game';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import { PITCH_TYPES, type Pitch, type PitchType, type PlateAppearance } from '../../domain/model';
import type { GameOuting, PitchGroups } from '../../domain/statistics';

/** A pitch with what a hitter knows before it is thrown. */
export interface PitchContext {
    readonly pitch: Pitch;
    readonly appearance: PlateAppearance;
    /** The preceding pitch of the same plate appearance, if the same pitcher threw it. */
    readonly previousPitch: Pitch | undefined;
}

export interface PitchSituation {
    /** Completes "Fastball on 14 of 15 …". */
    readonly phrase: string;
    /** Situations of one topic overlap or mirror each other, so only the strongest pattern of a topic is reported. */
    readonly topic: string;
    readonly pitches: readonly Pitch[];
}

interface SituationRule extends Omit<PitchSituation, 'pitches'> {
    readonly matches: (context: PitchContext) => boolean;
}

const SITUATION_RULES: readonly SituationRule[] = [
    { topic: 'firstPitch', phrase: 'first pitches', matches: ({ pitch }) => getCountBucket(pitch) === 'firstPitch' },
    {
        topic: 'behind',
        phrase: 'pitches when behind in the count',
        matches: ({ pitch }) => pitch.balls > pitch.strikes && pitch.strikes < 2,
    },
    { topic: 'ahead', phrase: 'pitches at 0-1', matches: ({ pitch }) => getCountBucket(pitch) === 'ahead' },
    { topic: 'even', phrase: 'pitches at 1-1', matches: ({ pitch }) => getCountBucket(pitch) === 'even' },
    { topic: 'twoStrikes', phrase: 'pitches at 0-2, 1-2 or 2-2', matches: ({ pitch }) => getCountBucket(pitch) === 'twoStrikes' },
    { topic: 'full', phrase: 'full-count pitches', matches: ({ pitch }) => getCountBucket(pitch) === 'full' },
    { topic: 'side', phrase: 'pitches to lefties', matches: ({ appearance }) => appearance.batterSide === 'L' },
    { topic: 'side', phrase: 'pitches to righties', matches: ({ appearance }) => appearance.batterSide === 'R' },
    { topic: 'behind', phrase: 'pitches after a ball', matches: ({ previousPitch }) => previousPitch?.result === 'ball' },
    {
        topic: 'previousResult',
        phrase: 'pitches after a whiff',
        matches: ({ previousPitch }) => previousPitch?.result === 'swingingStrike',
    },
];

export function listPitchContexts(outings: readonly GameOuting[]): PitchContext[] {
    const contexts: PitchContext[] = [];
    for (const { log, pitcherId } of outings) {
        for (const { appearance, pitches } of listChartedAppearances(log)) {
            let previousPitch: Pitch | undefined;
            for (const pitch of pitches) {
                const isOwnPitch = pitch.pitcherId === pitcherId;
                if (isOwnPitch) contexts.push({ pitch, appearance, previousPitch });
                previousPitch = isOwnPitch ? pitch : undefined;
            }
        }
    }
    return contexts;
}

/** Groups pitches by the named type of the pitch before them. */
export function groupByPreviousType(contexts: readonly PitchContext[]): PitchGroups<PitchType> {
    const groups = new Map(PITCH_TYPES.map((type): [PitchType, Pitch[]] => [type, []]));
    for (const { pitch, previousPitch } of contexts) if (previousPitch) groups.get(previousPitch.type)?.push(pitch);
    return [...groups].filter(([type, pitches]) => type !== 'OTHER' && pitches.length > 0);
}

export function formatPreviousType(type: PitchType): string {
    return `after a ${PITCH_TYPE_LABELS[type].toLowerCase()}`;
}

export function listPitchSituations(contexts: readonly PitchContext[]): PitchSituation[] {
    return [
        ...SITUATION_RULES.map(({ matches, ...rule }) => ({
            ...rule,
            pitches: contexts.filter(matches).map(({ pitch }) => pitch),
        })),
        ...groupByPreviousType(contexts).map(([type, pitches]) => ({
            topic: 'previousType',
            phrase: `pitches ${formatPreviousType(type)}`,
            pitches,
        })),
    ];
}
