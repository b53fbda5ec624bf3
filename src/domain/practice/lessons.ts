import { getCountBucket, type CountBucket } from '../count';
import { findRecord } from '../database';
import type { PitchCall, PracticeScenario, Side } from '../model';
import { BUILT_IN_SCENARIOS } from './scenarios';
import type { Lesson } from './scenarios/builtInScenario';

/** Each text holds for every call that the engine's situation rules allow in its bucket. */
const BUCKET_LESSON_TEXTS: Record<CountBucket, string> = {
    firstPitch: 'Get strike one without giving him the middle of the plate. Chase pitches can wait.',
    ahead: 'At 0-1, keep attacking. Leave the zone only where this hitter has shown a weakness.',
    even: 'The next pitch makes it 1-2 or 2-1. Throw a strike, away from the middle.',
    behind: 'You need a strike and he knows it. Pick the one that he handles worst.',
    threeBalls: 'A pitch off the plate is a walk. Throw something that this pitcher can land in the zone.',
    twoStrikes: 'He has to protect the plate, so you don’t owe him anything good. Stay out of the middle.',
    full: 'A full count is a three-ball count first. Stay in the zone and make him earn it.',
};

function agreesWithCall({ types, zones, throws }: Lesson, call: PitchCall, pitcherThrows: Side): boolean {
    return (
        (types?.includes(call.type) ?? true) && (zones?.includes(call.zone) ?? true) && (throws ?? pitcherThrows) === pitcherThrows
    );
}

/**
 * Returns the lesson of a built-in `scenario` when it agrees with `firstCall`, which depends on the pitcher's arsenal and
 * record. Otherwise returns the lesson of the count bucket.
 */
export function selectLessonText(scenario: PracticeScenario, firstCall: PitchCall, pitcherThrows: Side): string {
    const lesson = findRecord(BUILT_IN_SCENARIOS, scenario.id)?.lesson;
    return lesson && agreesWithCall(lesson, firstCall, pitcherThrows) ? lesson.text : BUCKET_LESSON_TEXTS[getCountBucket(scenario)];
}
