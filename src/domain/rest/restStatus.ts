import { addCalendarDays, countDaysBetween } from '../calendar';
import { getRecord, type Database } from '../database';
import type { CalendarDay, InningLimits, Pitcher } from '../model';
import { computeDayTotals, type DayTotals, type DayWorkload } from './dayWorkload';
import { listOutingWorkloads, type OutingWorkload, type Workload } from './outingWorkloads';
import { formatNearbyDay } from './restLabels';
import { findLatestRestPeriod, getLookbackDayCount, type RestPeriod } from './restPeriods';
import { getRuleSet, type RuleSet } from './ruleSets';

/** Everything that decides one pitcher's status on one day. */
export interface RestContext {
    readonly pitcher: Pitcher;
    readonly ruleSet: RuleSet;
    readonly currentDay: DayWorkload;
    /** Consecutive days, latest first. */
    readonly earlierDays: readonly DayWorkload[];
}

export interface RestStatus {
    readonly day: CalendarDay;
    /** `limited`: no rest is due, but he has already thrown on `day` or `cautions` is not empty. */
    readonly level: 'available' | 'limited' | 'resting';
    /** The latest outing date + rest days + 1; `day` when that has passed. */
    readonly availableOn: CalendarDay;
    /** The rest days that remain, not counting the day of the outing. */
    readonly restDayCount: number;
    /** Why he is resting: "40 pitches on Monday". */
    readonly reason: string | null;
    /** True when he is resting, but would not be without his bullpens. */
    readonly isAvailableByGamePitches: boolean;
    /** What the rule set warns of if he enters a game on `day`. */
    readonly cautions: readonly string[];
    readonly totals: DayTotals;
    /** The game pitches that his own limit and the daily maximum leave on `day`. */
    readonly allowedPitchCount: number;
    /** The outs that the inning limits leave on `day`; null without inning limits. */
    readonly allowedOutCount: number | null;
}

/** Lists `dayCount` consecutive days that end on `lastDay`, latest first. */
export function listDayWorkloads(
    database: Database,
    pitcherId: string,
    lastDay: CalendarDay,
    dayCount: number
): DayWorkload<OutingWorkload>[] {
    return Array.from({ length: dayCount }, (_, index) => {
        const date = addCalendarDays(lastDay, -index);
        return { date, outings: listOutingWorkloads(database, pitcherId, date) };
    });
}

export function getRestContext(database: Database, pitcherId: string, day: CalendarDay): RestContext {
    const pitcher = getRecord(database.pitchers, pitcherId);
    const ruleSet = getRuleSet(database, pitcher.restRuleSetId);
    return {
        pitcher,
        ruleSet,
        currentDay: { date: day, outings: listOutingWorkloads(database, pitcherId, day) },
        earlierDays: listDayWorkloads(database, pitcherId, addCalendarDays(day, -1), getLookbackDayCount(ruleSet)),
    };
}

export function replaceCurrentOutings(context: RestContext, outings: readonly Workload[]): RestContext {
    return { ...context, currentDay: { date: context.currentDay.date, outings } };
}

function countRemainingRestDays(period: RestPeriod | null, day: CalendarDay): number {
    return period && period.availableOn > day ? Math.min(period.restDays, countDaysBetween(day, period.availableOn)) : 0;
}

function removeBullpens({ date, outings }: DayWorkload): DayWorkload {
    return { date, outings: outings.filter(({ kind }) => kind === 'game') };
}

function countAllowedOuts({ maxOutsPerDay, maxOutsInThreeDays }: InningLimits, days: readonly DayTotals[]): number {
    const [outCount = 0, previousOutCount = 0, oldestOutCount = 0] = days.map((totals) => totals.outCount);
    return Math.max(0, Math.min(maxOutsPerDay, maxOutsInThreeDays - previousOutCount - oldestOutCount) - outCount);
}

function listCautions({ warnsOnThirdDay, warnsOnSecondGame }: RuleSet, days: readonly DayTotals[]): string[] {
    const [hasGame, hasPreviousGame, hasOldestGame] = days.map(({ gameCount }) => gameCount > 0);
    return [
        ...(warnsOnThirdDay && hasPreviousGame && hasOldestGame ? ['Third day in a row'] : []),
        ...(warnsOnSecondGame && hasGame ? ['Second game in one day'] : []),
    ];
}

/** The one computation of rest. The board, the pickers, the reports and the live screens all read its result. */
export function computeRestStatus({ pitcher, ruleSet, currentDay, earlierDays }: RestContext): RestStatus {
    const day = currentDay.date;
    const computeTotals = (workload: DayWorkload): DayTotals => computeDayTotals(workload, ruleSet);
    const totals = computeTotals(currentDay);
    const days = [totals, ...earlierDays.map(computeTotals)];
    const period = findLatestRestPeriod(ruleSet, days);
    const restDayCount = countRemainingRestDays(period, day);
    const cautions = listCautions(ruleSet, days);
    const availableOn = period && period.availableOn > day ? period.availableOn : day;
    const commonFields = { day, availableOn, restDayCount, cautions, totals };
    if (period && restDayCount > 0) {
        const gamePeriod = findLatestRestPeriod(ruleSet, [currentDay, ...earlierDays].map(removeBullpens).map(computeTotals));
        return {
            ...commonFields,
            level: 'resting',
            reason: `${period.cause} on ${formatNearbyDay(period.date, day)}`,
            isAvailableByGamePitches: countRemainingRestDays(gamePeriod, day) === 0,
            allowedPitchCount: 0,
            allowedOutCount: ruleSet.inningLimits && 0,
        };
    }
    const allowedOutCount = ruleSet.inningLimits && countAllowedOuts(ruleSet.inningLimits, days);
    const maxPitchCount = Math.min(pitcher.pitchLimit, ruleSet.dailyMaxPitches ?? Infinity);
    return {
        ...commonFields,
        level: availableOn > day || cautions.length > 0 ? 'limited' : 'available',
        reason: null,
        isAvailableByGamePitches: false,
        allowedPitchCount: allowedOutCount === 0 ? 0 : Math.max(0, maxPitchCount - totals.gamePitchCount),
        allowedOutCount,
    };
}

/** Returns the status on `day`, from the outings up to and including that day. */
export function getRestStatus(database: Database, pitcherId: string, day: CalendarDay): RestStatus {
    return computeRestStatus(getRestContext(database, pitcherId, day));
}
