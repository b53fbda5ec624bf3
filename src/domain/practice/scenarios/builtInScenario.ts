import type { PitchType, PracticeScenario, Side, Zone } from '../../model';
import { DEFAULT_SCENARIO_DETAILS } from '../practiceChanges';

export interface Lesson {
    readonly text: string;
    /** What `text` asserts about the first call and the pitcher's arm. An absent field asserts nothing. */
    readonly types?: readonly PitchType[];
    readonly zones?: readonly Zone[];
    readonly throws?: Side;
}

export interface BuiltInScenario extends PracticeScenario {
    readonly lesson: Lesson;
}

type ScenarioDefinition = Pick<BuiltInScenario, 'id' | 'title' | 'lesson'> & Partial<PracticeScenario>;

/** Stored attempts refer to the id, so it must not change. */
export function createBuiltInScenario(definition: ScenarioDefinition): BuiltInScenario {
    return { ...DEFAULT_SCENARIO_DETAILS, ...definition, id: `built-in-${definition.id}`, userCreated: false };
}
