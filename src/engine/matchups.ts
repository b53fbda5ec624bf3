import { findRecord, getOutingLog, type Database } from '../domain/database';
import { getBatterSide, getCurrentHitterId, getGameReplay, listChartedAppearances } from '../domain/game';
import type { Game, Hitter, Pitcher } from '../domain/model';
import { resolveBatterSide } from '../domain/players';
import { getHitterHistory, getPitcherHistory, tallyHitter, tallyPitcher } from './history';
import { recommendPitches } from './recommend';
import type { Matchup, RecommendationSet } from './types';

/** Used when no pitcher is chosen. The empty id matches no record. */
export const DEFAULT_PITCHER: Matchup['pitcher'] = { id: '', throws: 'R', arsenal: ['FB4', 'SL', 'CB', 'CH'] };

/** Collects the records of two players over every stored outing. A null `hitter` is an unknown right-hander. */
export function getMatchup(database: Database, pitcher: Pitcher | null, hitter: Hitter | null): Matchup {
    return {
        pitcher: pitcher ?? DEFAULT_PITCHER,
        batterSide: resolveBatterSide(hitter?.bats ?? 'R', (pitcher ?? DEFAULT_PITCHER).throws),
        pitcherTallies: pitcher ? [getPitcherHistory(database, pitcher.id, null)] : [],
        hitterTallies: hitter ? [getHitterHistory(database, hitter.id, null)] : [],
    };
}

/**
 * Returns the calls for the next pitch of `game`, or null without a pitcher. Other outings are tallied once per player, so
 * the cost of a call depends only on the length of `game`.
 */
export function getLiveRecommendations(database: Database, game: Game): RecommendationSet | null {
    const { state } = getGameReplay(database, game);
    const pitcher = findRecord(database.pitchers, state.pitcherId);
    if (!pitcher) return null;
    const hitterId = getCurrentHitterId(state.order);
    const appearances = listChartedAppearances(getOutingLog(database.outings, game.id));
    const hitterAppearances = appearances.filter(({ appearance }) => appearance.hitterId === hitterId);
    const matchup = {
        pitcher,
        batterSide: getBatterSide(database, state),
        pitcherTallies: [getPitcherHistory(database, pitcher.id, game.id), tallyPitcher(appearances, pitcher.id)],
        hitterTallies: hitterId ? [getHitterHistory(database, hitterId, game.id), tallyHitter(hitterAppearances)] : [],
    };
    const previousPitches = hitterAppearances.flatMap(({ pitches }) => pitches);
    return recommendPitches(matchup, { balls: state.balls, strikes: state.strikes, runners: state.runners, previousPitches });
}
