import upperFirst from 'lodash/upperFirst';
import { formatDay } from '../../domain/calendar';
import { findRecord } from '../../domain/database';
import type { ChartedAppearance } from '../../domain/game';
import { describeBats, formatOrdinal } from '../../domain/labels';
import type { BattedBallType, Game, Hitter, Pitcher, PlateAppearance } from '../../domain/model';
import { computeBattingAverage, describeFieldLocation, formatHitsForAtBats } from '../../domain/scouting';
import { countOutcomes } from '../../domain/statistics';

const BATTED_BALL_NOUNS: Record<BattedBallType, string> = {
    groundBall: 'grounder',
    lineDrive: 'liner',
    flyBall: 'fly ball',
    popUp: 'pop-up',
    bunt: 'bunt',
};

export const NO_TENDENCY_TEXT =
    'Nothing stands out yet. A tendency takes at least 5 similar pitches and a clear gap from his usual rate.';

/** Formats "Owls · Bats left". */
export function describeHitterProfile({ teamName, bats, archived }: Hitter): string {
    return [teamName, describeBats(bats), archived && 'Archived'].filter(Boolean).join(' · ');
}

/** Formats "2 for 6, 3 K, 1 BB", or returns null when none of `appearances` is complete. */
export function formatBattingLine(appearances: readonly ChartedAppearance[]): string | null {
    const plateAppearances = appearances.map(({ appearance }) => appearance);
    const { completedCount, strikeoutCount, walkCount, hitByPitchCount } = countOutcomes(plateAppearances);
    if (completedCount === 0) return null;
    const counts = Object.entries({ K: strikeoutCount, BB: walkCount, HBP: hitByPitchCount }).flatMap(([label, count]) =>
        count > 0 ? [`${count} ${label}`] : []
    );
    return [formatHitsForAtBats(computeBattingAverage(plateAppearances)), ...counts].join(', ');
}

/** Formats "Jan 7, 2027 · 3rd inning"; without `game`, the inning alone. */
export function formatAppearanceTitle({ inning }: PlateAppearance, game?: Game): string {
    return [game && formatDay(game.date, 'long'), `${formatOrdinal(inning)} inning`].filter(Boolean).join(' · ');
}

/** Formats "Hard liner to left field"; empty when no contact was recorded. */
export function describeContact({ contactQuality, battedBallType, fieldLocation }: PlateAppearance): string {
    const noun = battedBallType ? BATTED_BALL_NOUNS[battedBallType] : contactQuality && 'contact';
    const direction = fieldLocation && `to ${describeFieldLocation(fieldLocation)}`;
    return upperFirst([contactQuality, noun, direction].filter(Boolean).join(' '));
}

/** Formats "vs Sam Rivera · Hard liner to left field". It names every pitcher who threw in the appearance. */
export function describeAppearance({ appearance, pitches }: ChartedAppearance, pitchers: readonly Pitcher[]): string {
    const pitcherIds = new Set([...pitches, appearance].map(({ pitcherId }) => pitcherId));
    const pitcherNames = [...pitcherIds].map((pitcherId) => findRecord(pitchers, pitcherId)?.name).join(' and ');
    return [`vs ${pitcherNames}`, describeContact(appearance)].filter(Boolean).join(' · ');
}
