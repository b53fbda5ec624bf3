import sumBy from 'lodash/sumBy';
import { findRecord, type Database } from '../database';
import { countEntryPitches, countGamePitches, getGameReplay, isGameEvent } from '../game';
import { formatPitchQuantity } from '../labels';
import type { Game } from '../model';
import { listFatigueNotes } from './fatigue';
import type { Workload } from './outingWorkloads';
import { formatInnings, formatNearbyDay } from './restLabels';
import { describeNextTier } from './restProjection';
import { computeRestStatus, getRestContext, replaceCurrentOutings, type RestContext, type RestStatus } from './restStatus';

type LimitLevel = 'normal' | 'warning' | 'limit';

export interface LiveWorkload {
    /** His pitches in this game against his own limit. */
    readonly limitLevel: LimitLevel;
    /** The next rest tier and his earlier pitches that day, in at most 46 characters. */
    readonly restText: string;
    /** The most urgent warning, in at most 46 characters. */
    readonly warningText: string | null;
    /** Every warning, most urgent first, then the rest outlook in full. */
    readonly details: string[];
}

interface RestOutlook extends Pick<LiveWorkload, 'restText' | 'details'> {
    readonly status: RestStatus;
    /** Set when his work on earlier days requires rest on this one. */
    readonly restingWarning: string | null;
    /** The cautions that applied when he began this outing. */
    readonly cautions: readonly string[];
    /** Null without inning limits, and on a day of rest. */
    readonly remainingOutCount: number | null;
}

interface PitchLimit {
    /** "his limit of 85". */
    readonly label: string;
    /** Negative while he is below the limit. */
    readonly excessCount: number;
}

const WARNING_PERCENT = 85;
const MAX_LINE_LENGTH = 46;

export function getLimitLevel(pitchCount: number, pitchLimit: number): LimitLevel {
    if (pitchCount >= pitchLimit) return 'limit';
    return pitchCount * 100 >= pitchLimit * WARNING_PERCENT ? 'warning' : 'normal';
}

/** Describes what the open game or bullpen `outingId` means for his rest. */
export function getRestOutlook(context: RestContext, outingId: string, kind: Workload['kind']): RestOutlook {
    const status = computeRestStatus(context);
    const otherOutings = context.currentDay.outings.filter((outing) => outing.outingId !== outingId);
    const earlierCount = sumBy(otherOutings, (outing) => outing.pitchCount);
    const { level, availableOn, allowedOutCount } = computeRestStatus(replaceCurrentOutings(context, []));
    const isRestDay = level === 'resting';
    const { text, shortText } = describeNextTier(context, status, kind);
    const restTexts =
        earlierCount === 0 ? [text] : ['earlier today', 'earlier'].map((suffix) => `${shortText} · ${earlierCount} ${suffix}`);
    return {
        status,
        restText: restTexts.find(({ length }) => length <= MAX_LINE_LENGTH) ?? shortText,
        details:
            earlierCount === 0
                ? [text]
                : [text, `${formatPitchQuantity(earlierCount)} earlier today, ${status.totals.pitchCount} in all`],
        restingWarning: isRestDay ? `Should be resting until ${formatNearbyDay(availableOn, status.day)}` : null,
        remainingOutCount: allowedOutCount === null || isRestDay ? null : Math.max(0, allowedOutCount - status.totals.outCount),
        cautions: computeRestStatus(replaceCurrentOutings(context, otherOutings)).cautions,
    };
}

/** `hitterPitchCount` is his count against the hitter at bat. A limit passed before that hitter is the more urgent. */
function listLimitWarnings(limits: readonly PitchLimit[], hitterPitchCount: number): string[] {
    return limits
        .filter(({ excessCount }) => excessCount >= 0)
        .sort((first, second) => second.excessCount - first.excessCount)
        .map(({ label, excessCount }) => {
            if (excessCount < hitterPitchCount) return `Last batter: reached ${label}`;
            return `${excessCount === 0 ? 'At' : `${excessCount} over`} ${label}: take him out`;
        });
}

/** Returns the workload of the pitcher on the mound, or null without one. Its cost does not depend on the amount of history. */
export function getLiveWorkload(database: Database, game: Game): LiveWorkload | null {
    const { steps, state } = getGameReplay(database, game);
    const pitcher = findRecord(database.pitchers, state.pitcherId);
    if (!pitcher) return null;
    const context = getRestContext(database, pitcher.id, state.date);
    const { status, restText, details, restingWarning, cautions, remainingOutCount } = getRestOutlook(context, game.id, 'game');
    const { dailyMaxPitches } = context.ruleSet;
    const pitchSteps = steps.filter(({ entry }) => countEntryPitches(entry, pitcher.id) > 0);
    const pitchCount = countGamePitches(pitchSteps, pitcher.id);
    const limits: PitchLimit[] = [{ label: `his limit of ${pitcher.pitchLimit}`, excessCount: pitchCount - pitcher.pitchLimit }];
    if (dailyMaxPitches !== null) {
        limits.push({ label: `the daily max of ${dailyMaxPitches}`, excessCount: status.totals.gamePitchCount - dailyMaxPitches });
    }
    const hitterSteps = pitchSteps.filter(({ appearance }) => appearance !== null && appearance === state.openAppearance);
    const dayPitches = pitchSteps.flatMap(({ entry, before }) => (isGameEvent(entry) || before.date !== state.date ? [] : entry));
    const warnings = [
        remainingOutCount === 0 ? 'No innings left today: take him out' : null,
        ...listLimitWarnings(limits, hitterSteps.length),
        restingWarning,
        ...listFatigueNotes(dayPitches),
        ...cautions,
    ].filter((warning) => warning !== null);
    return {
        limitLevel: getLimitLevel(pitchCount, pitcher.pitchLimit),
        restText,
        warningText: warnings[0] ?? null,
        details: [...warnings, ...details, ...(remainingOutCount ? [`${formatInnings(remainingOutCount)} left today`] : [])],
    };
}
