import type { Database } from '../../domain/database';
import { listChartedAppearances, type ChartedAppearance } from '../../domain/game';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { Hitter, Pitcher, Side } from '../../domain/model';
import {
    filterAppearancesBySide,
    findTendencies,
    findWeakCalls,
    findWeakZones,
    listAppearancePitches,
    listZoneWeaknesses,
    sortBySmoothedRate,
    tallyPitches,
    type CallWeakness,
    type Tendency,
    type ZoneWeakness,
} from '../../domain/scouting';
import {
    computeCswRate,
    groupPitchesByType,
    listHitterAppearances,
    listPitcherOutings,
    type HitterAppearance,
    type PitchGroups,
} from '../../domain/statistics';
import { buildSequencePlan, getMatchup, type SequencePlan } from '../../engine';
import { buildHitterFigures, buildResultTable, buildWeaknessHeatCells } from '../hitter';
import type { Figure, HeatCells, Table } from '../reportParts';

export interface MatchupHistory {
    /** Latest first. */
    readonly appearances: readonly HitterAppearance[];
    readonly figures: readonly Figure[];
}

export interface BestPitches {
    /** The types of the arsenal, by descending CSW %. */
    readonly table: Table;
    readonly calls: readonly CallWeakness[];
}

export interface HitterWeaknesses {
    readonly cells: HeatCells;
    readonly zones: readonly ZoneWeakness[];
    readonly tendencies: readonly Tendency[];
}

export interface MatchupReport {
    /** The side that the hitter takes against this pitcher. `bestPitches` and `weaknesses` cover this side only. */
    readonly batterSide: Side;
    readonly plan: SequencePlan;
    readonly history: MatchupHistory;
    readonly bestPitches: BestPitches;
    readonly weaknesses: HitterWeaknesses;
}

/** Keeps only the pitches that `pitcherId` threw in each of `appearances`. */
function filterPitchesByPitcher(appearances: readonly ChartedAppearance[], pitcherId: string): ChartedAppearance[] {
    return appearances.map(({ appearance, pitches }) => ({
        appearance,
        pitches: pitches.filter((pitch) => pitch.pitcherId === pitcherId),
    }));
}

/** After a change in mid-count, each pitcher has his own pitches and only the charged one has the outcome. */
function buildHistory(hitterAppearances: readonly HitterAppearance[], pitcherId: string): MatchupHistory {
    const isByPitcher = (record: { pitcherId: string }): boolean => record.pitcherId === pitcherId;
    const appearances = hitterAppearances.filter(({ appearance, pitches }) => [appearance, ...pitches].some(isByPitcher)).reverse();
    const chargedAppearances = appearances.map(({ appearance }) => appearance).filter(isByPitcher);
    return { appearances, figures: buildHitterFigures(chargedAppearances, listAppearancePitches(appearances).filter(isByPitcher)) };
}

function buildBestPitches(database: Database, pitcher: Pitcher, batterSide: Side): BestPitches {
    const gameAppearances = listPitcherOutings(database, pitcher.id).flatMap(({ log }) =>
        filterAppearancesBySide(listChartedAppearances(log), batterSide)
    );
    const ownAppearances = filterPitchesByPitcher(gameAppearances, pitcher.id);
    const ownPitches = listAppearancePitches(ownAppearances);
    const typeSamples = groupPitchesByType(ownPitches)
        .filter(([type]) => pitcher.arsenal.includes(type))
        .map(([type, pitches]) => ({ type, pitches, rate: computeCswRate(pitches) }));
    const groups: PitchGroups<string> = sortBySmoothedRate(typeSamples, computeCswRate(ownPitches)).map(({ type, pitches }) => [
        PITCH_TYPE_LABELS[type],
        pitches,
    ]);
    return {
        table: buildResultTable('Pitch', ['CSW', 'Strike', 'Whiff', 'AVG'], groups, gameAppearances),
        calls: findWeakCalls(tallyPitches(ownAppearances), pitcher.arsenal),
    };
}

export function buildMatchupReport(database: Database, pitcher: Pitcher, hitter: Hitter): MatchupReport {
    const matchup = getMatchup(database, pitcher, hitter);
    const { batterSide } = matchup;
    const appearances = listHitterAppearances(database, hitter.id);
    const tallies = tallyPitches(filterAppearancesBySide(appearances, batterSide));
    return {
        batterSide,
        plan: buildSequencePlan(matchup),
        history: buildHistory(appearances, pitcher.id),
        bestPitches: buildBestPitches(database, pitcher, batterSide),
        weaknesses: {
            cells: buildWeaknessHeatCells(listZoneWeaknesses(tallies)),
            zones: findWeakZones(tallies),
            tendencies: findTendencies(tallies),
        },
    };
}
