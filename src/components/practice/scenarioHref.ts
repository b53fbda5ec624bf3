import type { Href } from 'expo-router';

/** Without `pitcherId` the scenario uses the default arsenal. */
export function getScenarioHref(scenarioId: string, pitcherId: string | undefined): Href {
    return { pathname: '/practice/[id]', params: { id: scenarioId, ...(pitcherId && { pitcherId }) } };
}
