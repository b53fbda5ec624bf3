import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import takeWhile from 'lodash/takeWhile';
import { formatDay } from '../calendar';
import { getRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { getGameReplay, isGameEvent, type GameStep } from '../game';
import { describePitch, OUTCOME_LABELS } from '../labels';
import { PITCH_TYPES, ZONES, type Pitch, type PitchCall, type PlateAppearance } from '../model';
import { formatPlayerName } from '../players';
import { filterAppearancesBySide, findTendencies, selectLeadingTendencies, tallyPitches } from '../scouting';
import { listHitterAppearances } from '../statistics';
import { upsertScenario, type ScenarioDetails } from './practiceChanges';

/** Lists the zones and types that the hitter's whiff and weak-contact tendencies name, from the side of `appearance`. */
function findHitterWeaknesses(
    database: Database,
    { hitterId, batterSide }: PlateAppearance
): Pick<ScenarioDetails, 'hitterWeakZones' | 'hitterWeakTypes'> {
    const appearances = filterAppearancesBySide(listHitterAppearances(database, hitterId), batterSide);
    const splits = selectLeadingTendencies(findTendencies(tallyPitches(appearances)))
        .filter(({ behavior }) => behavior === 'whiff' || behavior === 'weakContact')
        .map(({ split }) => split);
    return {
        hitterWeakZones: ZONES.filter((zone) =>
            splits.some(({ location }) => location?.direction && location.zones.includes(zone))
        ),
        hitterWeakTypes: PITCH_TYPES.filter((pitchType) => splits.some(({ type }) => type?.types.includes(pitchType))),
    };
}

/** Returns those of the last two pitches to `hitterId` in `steps` whose location was seen. */
function listPreviousPitches(steps: readonly GameStep[], hitterId: string): PitchCall[] {
    return steps
        .flatMap(({ entry, appearance }) => (!isGameEvent(entry) && appearance?.hitterId === hitterId ? [entry] : []))
        .slice(-2)
        .flatMap(({ type, zone }) => (zone === null ? [] : [{ type, zone }]));
}

function describeThrownPitch(pitch: Pitch, { appearance, closesAppearance }: GameStep): string {
    const outcome = closesAppearance ? appearance?.outcome : undefined;
    if (outcome === 'HBP') return `In the game: ${describePitch(pitch, 'hitByPitch')}.`;
    return `In the game: ${describePitch(pitch, pitch.result)}.${outcome ? ` ${OUTCOME_LABELS[outcome]}.` : ''}`;
}

/** Stores the situation before a game pitch as a scenario. Repeating it for the same pitch updates that scenario. */
export function upsertPitchScenario(
    database: Database,
    { gameId, pitchId }: { gameId: string; pitchId: string },
    context: RecordContext
): ChangeSet & { scenarioId: string; pitcherId: string } {
    const game = getRecord(database.games, gameId);
    const { steps } = getGameReplay(database, game);
    const step = steps.find(({ entry }) => entry.id === pitchId && !isGameEvent(entry));
    if (!step?.appearance || isGameEvent(step.entry)) throw new Error(`Game "${gameId}" has no pitch with id "${pitchId}".`);
    const { entry: pitch, appearance, before } = step;
    const hitter = getRecord(database.hitters, appearance.hitterId);
    const situation = {
        title: `${formatPlayerName(hitter)}, ${game.opponent}, ${formatDay(game.date, 'short')}`,
        ...pick(before, 'balls', 'strikes', 'outs', 'runners', 'inning'),
        hitterBats: appearance.batterSide,
        previousPitches: listPreviousPitches(
            takeWhile(steps, (other) => other !== step),
            hitter.id
        ),
        note: describeThrownPitch(pitch, step),
    };
    const storedScenario = database.practiceScenarios.find((scenario) => isEqual(scenario, { ...scenario, ...situation }));
    const details = { ...situation, ...findHitterWeaknesses(database, appearance) };
    return { ...upsertScenario(database, { scenarioId: storedScenario?.id, details }, context), pitcherId: pitch.pitcherId };
}
