import type { ReactNode } from 'react';
import { getOutingLog } from '../../domain/database';
import { formatRate, formatSample } from '../../domain/rate';
import { getLiveWorkload } from '../../domain/rest';
import { computePitcherLine, computeStrikeRate, formatInningsPitched } from '../../domain/statistics';
import { AppText, FigureGrid, Notice } from '../common';
import type { LiveGame } from './useLiveGame';

interface PitcherSummaryProps {
    live: LiveGame;
}

/** The current pitcher's line in this game, and every workload message in full. */
export function PitcherSummary({ live: { database, game, steps, pitcher } }: PitcherSummaryProps): ReactNode {
    const line = computePitcherLine(steps, pitcher.id);
    const strikeRate = computeStrikeRate(
        getOutingLog(database.outings, game.id).pitches.filter(({ pitcherId }) => pitcherId === pitcher.id)
    );
    const workload = getLiveWorkload(database, game);
    return (
        <>
            <FigureGrid
                figures={[
                    { label: 'Pitches', value: String(line.pitchCount) },
                    { label: 'Strikes', value: formatRate(strikeRate), detail: formatSample(strikeRate) },
                    { label: 'Innings', value: formatInningsPitched(line.outCount) },
                ]}
            />
            <AppText weight="medium" align="center">
                {line.hitCount} H · {line.walkCount} BB · {line.strikeoutCount} K · {line.hitByPitchCount} HBP
            </AppText>
            {workload && (
                <Notice
                    tone={workload.warningText ? 'warning' : 'info'}
                    message={workload.details.join('\n')}
                    testID="workload-details"
                />
            )}
        </>
    );
}
