import { listPlanChoices } from '../../src/domain/bullpen';
import { getOutingLog } from '../../src/domain/database';
import { ZONES } from '../../src/domain/model';
import { BUILT_IN_SCENARIOS, DEFAULT_SCENARIO_DETAILS } from '../../src/domain/practice';
import { BUILT_IN_RULE_SETS } from '../../src/domain/rest';
import * as bullpenThunks from '../../src/state/bullpens/bullpenThunks';
import { deleteScenario, recordAttempt, savePitchScenario, saveScenario } from '../../src/state/practice/practiceThunks';
import {
    assignRuleSet,
    deleteExternalOuting,
    deleteRuleSet,
    saveExternalOuting,
    saveRuleSet,
} from '../../src/state/rest/restThunks';
import type { ActionContext, WeightedActions } from './actionContext';

function pickOpenSessionId({ database, pickItem }: ActionContext) {
    return pickItem(database.bullpenSessions.filter(({ status }) => status === 'active')).id;
}

function pickGamePitch({ database, pickItem }: ActionContext) {
    const game = pickItem(database.games);
    return { game, pitch: pickItem(getOutingLog(database.outings, game.id).pitches) };
}

export const BULLPEN_ACTIONS: WeightedActions = {
    startBullpen: [
        2,
        ({ database, dispatch, pickItem, today }) => {
            const pitcherId = pickItem(database.pitchers).id;
            const plan = pickItem([null, ...listPlanChoices(database, pitcherId, 'R')])?.plan ?? null;
            dispatch(
                bullpenThunks.startBullpen({ pitcherId, date: today, batterSide: 'R', plannedPitches: pickItem([null, 30]), plan })
            );
        },
    ],
    recordBullpenPitch: [
        14,
        (context) => {
            const { dispatch, pickItem } = context;
            const zones = { zone: pickItem([...ZONES, null]), intendedZone: pickItem([...ZONES, null]) };
            dispatch(
                bullpenThunks.recordBullpenPitch({ sessionId: pickOpenSessionId(context), type: 'OTHER', velocity: null, ...zones })
            );
        },
    ],
    undoBullpenPitch: [2, (context) => context.dispatch(bullpenThunks.undoBullpenPitch(pickOpenSessionId(context)))],
    toggleBullpenSide: [1, (context) => context.dispatch(bullpenThunks.toggleBullpenSide(pickOpenSessionId(context)))],
    skipPlanStep: [1, (context) => context.dispatch(bullpenThunks.skipPlanStep(pickOpenSessionId(context)))],
    editBullpen: [
        0.5,
        (context) =>
            context.dispatch(bullpenThunks.editBullpen({ sessionId: pickOpenSessionId(context), status: 'final', notes: 'Good' })),
    ],
    deleteBullpen: [
        1.5,
        ({ database, dispatch, pickItem }) => dispatch(bullpenThunks.deleteBullpen(pickItem(database.bullpenSessions).id)),
    ],
    saveBullpenPlan: [
        1,
        ({ database, dispatch, pickItem }) =>
            dispatch(bullpenThunks.saveBullpenPlan(pickItem(listPlanChoices(database, null, 'R')).plan)),
    ],
    deleteBullpenPlan: [
        0.5,
        ({ database, dispatch, pickItem }) => dispatch(bullpenThunks.deleteBullpenPlan(pickItem(database.bullpenPlans).id)),
    ],
};

export const REST_ACTIONS: WeightedActions = {
    saveExternalOuting: [
        1,
        ({ database, dispatch, pickItem, today }) =>
            dispatch(saveExternalOuting({ pitcherId: pickItem(database.pitchers).id, date: today, pitchCount: 80 })),
    ],
    saveOfficialCount: [
        1.5,
        (context) => {
            const { game, pitch } = pickGamePitch(context);
            context.dispatch(saveExternalOuting({ gameId: game.id, pitcherId: pitch.pitcherId, date: game.date, pitchCount: 61 }));
        },
    ],
    deleteExternalOuting: [
        1,
        ({ database, dispatch, pickItem }) => dispatch(deleteExternalOuting(pickItem(database.externalOutings).id)),
    ],
    saveRuleSet: [1, ({ dispatch, pickItem }) => dispatch(saveRuleSet({ ...pickItem(BUILT_IN_RULE_SETS), id: null }))],
    deleteRuleSet: [0.5, ({ database, dispatch, pickItem }) => dispatch(deleteRuleSet(pickItem(database.restRuleSets).id))],
    assignRuleSet: [
        1,
        ({ database, dispatch, pickItem }) => {
            const restRuleSetId = pickItem(pickItem([BUILT_IN_RULE_SETS, database.restRuleSets])).id;
            dispatch(assignRuleSet({ pitcherIds: [pickItem(database.pitchers).id], restRuleSetId, pitchLimit: 75 }));
        },
    ],
};

export const PRACTICE_ACTIONS: WeightedActions = {
    saveScenario: [0.5, ({ dispatch }) => dispatch(saveScenario({ details: { ...DEFAULT_SCENARIO_DETAILS, title: 'Leadoff' } }))],
    savePitchScenario: [
        1,
        (context) => {
            const { game, pitch } = pickGamePitch(context);
            context.dispatch(savePitchScenario({ gameId: game.id, pitchId: pitch.id }));
        },
    ],
    deleteScenario: [1, ({ database, dispatch, pickItem }) => dispatch(deleteScenario(pickItem(database.practiceScenarios).id))],
    recordAttempt: [
        2,
        ({ database, dispatch, pickItem }) => {
            const scenario = pickItem(pickItem([BUILT_IN_SCENARIOS, database.practiceScenarios]));
            const pitcherId = pickItem([null, ...database.pitchers])?.id ?? null;
            dispatch(recordAttempt({ scenario, pitcherId, answer: { type: 'FB4', zone: pickItem(ZONES) }, score: 70 }));
        },
    ],
};
