import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { listOpenBullpens } from '../../domain/bullpen';
import { formatDay } from '../../domain/calendar';
import { formatPitchQuantity } from '../../domain/labels';
import type { CalendarDay } from '../../domain/model';
import { describeRestCost, projectRestStatus } from '../../domain/rest';
import { useDatabase } from '../../hooks/useStore';
import { Notice } from '../common';

interface NewBullpenNoticesProps {
    pitcherId: string;
    date: CalendarDay;
    pitchCount: number | null;
}

/** The rest that the planned pitches will cost, and the open bullpen that starting another will end. */
export function NewBullpenNotices({ pitcherId, date, pitchCount }: NewBullpenNoticesProps): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const openSession = listOpenBullpens(database.bullpenSessions).findLast((session) => session.pitcherId === pitcherId);
    const status = projectRestStatus(database, pitcherId, date, {
        kind: 'bullpen',
        date,
        pitchCount: pitchCount ?? 0,
        outCount: 0,
    });
    return (
        <>
            {openSession && (
                <Notice
                    tone="warning"
                    message={`His bullpen of ${formatDay(openSession.date, 'short')} is still open. Starting a new one ends it.`}
                    action={{ label: 'Resume', onPress: () => router.replace(`/bullpen/${openSession.id}/live`) }}
                />
            )}
            {pitchCount !== null && (
                <Notice message={`After ${formatPitchQuantity(pitchCount)}: ${describeRestCost(status)}`} testID="planned-rest" />
            )}
        </>
    );
}
