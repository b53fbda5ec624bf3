import type { PitchType, PracticeScenario, Side, Zone } from '../../model';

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

/** Defaults to a right-handed hitter with no weakness at 0-0, with no outs and no runners. Stored attempts refer to the id. */
export function createBuiltInScenario({ id, ...definition }: ScenarioDefinition): BuiltInScenario {
    return {
        id: `built-in-${id}`,
        balls: 0,
        strikes: 0,
        outs: 0,
        runners: 0,
        inning: 1,
        hitterBats: 'R',
        hitterWeakZones: [],
        hitterWeakTypes: [],
        previousPitches: [],
        note: '',
        userCreated: false,
        ...definition,
    };
}
