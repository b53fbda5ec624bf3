import { findRecord, type Database } from '../database';
import { describeRunners } from '../game';
import { formatQuantity } from '../labels';
import type { PracticeScenario } from '../model';
import { BUILT_IN_SCENARIOS, BUILT_IN_TOPICS } from './scenarios';

type ScenarioSource = Pick<Database, 'practiceScenarios'>;

export interface ScenarioTopic {
    readonly title: string;
    readonly items: readonly PracticeScenario[];
}

/** Looks up a stored or built-in scenario. */
export function findScenario({ practiceScenarios }: ScenarioSource, scenarioId: string): PracticeScenario | undefined {
    return findRecord(practiceScenarios, scenarioId) ?? findRecord(BUILT_IN_SCENARIOS, scenarioId);
}

/** Lists the stored scenarios, latest first, before the built-in topics. */
export function listScenarioTopics({ practiceScenarios }: ScenarioSource): ScenarioTopic[] {
    const storedTopic = { title: 'Your situations', items: [...practiceScenarios].reverse() };
    return practiceScenarios.length > 0 ? [storedTopic, ...BUILT_IN_TOPICS] : BUILT_IN_TOPICS;
}

/** Formats "1 out · Runner on first". */
export function describeGameSituation({ outs, runners }: PracticeScenario): string {
    return `${formatQuantity(outs, 'out')} · ${describeRunners(runners)}`;
}
