import { computeNearMissRate } from '../../domain/bullpen';
import { formatDay, type DateRange } from '../../domain/calendar';
import type { Database } from '../../domain/database';
import { formatQuantity } from '../../domain/labels';
import { formatRate, formatSample } from '../../domain/rate';
import { computeCommandRate, listPitcherOutings, type PitcherOuting } from '../../domain/statistics';
import { PLATE_COLOR } from '../../styles/palette';
import { createRatePoint, type ChartData } from '../charts';

export interface CommandTrend {
    readonly chart: ChartData;
    /** Compares the last bullpen with those before it. */
    readonly summary: string;
}

/** Lists the bullpens in `range` that have a command %, oldest first. */
export function listAimedBullpens(database: Database, pitcherId: string, range: DateRange): PitcherOuting[] {
    return listPitcherOutings(database, pitcherId, range).filter(
        ({ kind, pitches }) => kind === 'bullpen' && computeCommandRate(pitches).total > 0
    );
}

/** Returns null when `bullpens` is empty. */
export function buildCommandTrend(bullpens: readonly PitcherOuting[]): CommandTrend | null {
    const latestBullpen = bullpens.at(-1);
    if (!latestBullpen) return null;
    const latestRate = computeCommandRate(latestBullpen.pitches);
    const earlierRate = computeCommandRate(bullpens.slice(0, -1).flatMap(({ pitches }) => pitches));
    const latestText = `${formatRate(latestRate)} on ${formatDay(latestBullpen.date, 'short')} (${formatSample(latestRate)})`;
    const earlierText = `${formatRate(earlierRate)} in ${formatQuantity(bullpens.length - 1, 'earlier bullpen')} (${formatSample(earlierRate)})`;
    const rates = bullpens.map(({ pitches }) => ({
        command: computeCommandRate(pitches),
        nearCount: computeNearMissRate(pitches).count,
    }));
    return {
        summary: bullpens.length > 1 ? `${latestText}, against ${earlierText}` : latestText,
        chart: {
            xAxisLabel: 'Bullpen',
            yAxisLabel: 'Command %',
            unit: 'percent',
            categories: bullpens.map(({ date }) => ({ label: formatDay(date, 'short'), title: formatDay(date, 'withWeekday') })),
            series: [
                { label: 'On target', points: rates.map(({ command }) => createRatePoint(command)) },
                {
                    label: 'On target or near',
                    color: PLATE_COLOR,
                    points: rates.map(({ command, nearCount }) =>
                        createRatePoint({ ...command, count: command.count + nearCount })
                    ),
                },
            ],
        },
    };
}
