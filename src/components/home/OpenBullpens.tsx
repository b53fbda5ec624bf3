import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listOpenBullpens } from '../../domain/bullpen';
import { sortNewestFirst } from '../../domain/calendar';
import { getOutingLog, getRecord } from '../../domain/database';
import { formatPitchQuantity } from '../../domain/labels';
import { useDatabase } from '../../hooks/useStore';
import { SPACING } from '../../styles/metrics';
import { AppButton, ListRow, useCardStyle } from '../common';

const MAX_VISIBLE_SESSION_COUNT = 3;

export function OpenBullpens(): ReactNode {
    const router = useRouter();
    const cardStyle = useCardStyle();
    const { bullpenSessions, pitchers, outings } = useDatabase();
    const sessions = sortNewestFirst(listOpenBullpens(bullpenSessions));
    return (
        <>
            {sessions.slice(0, MAX_VISIBLE_SESSION_COUNT).map(({ id, pitcherId, plannedPitches }) => {
                const pitchCount = getOutingLog(outings, id).pitches.length;
                const progress = plannedPitches
                    ? `${pitchCount} of ${formatPitchQuantity(plannedPitches)}`
                    : formatPitchQuantity(pitchCount);
                return (
                    <ListRow
                        key={id}
                        icon="bullseye-arrow"
                        title={getRecord(pitchers, pitcherId).name}
                        description={`Bullpen in progress · ${progress}`}
                        onPress={() => router.push(`/bullpen/${id}/live`)}
                        style={[cardStyle, styles.row]}
                        testID="open-bullpen-row"
                    />
                );
            })}
            {sessions.length > MAX_VISIBLE_SESSION_COUNT && (
                <AppButton label={`All ${sessions.length} open bullpens`} mode="text" onPress={() => router.navigate('/bullpen')} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { paddingLeft: SPACING.page, paddingRight: 10, paddingVertical: 10 },
});
