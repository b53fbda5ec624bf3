import { useRouter } from 'expo-router';
import lowerFirst from 'lodash/lowerFirst';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listActivePitchers } from '../../domain/players';
import { formatShortRestStatus, getRestStatus, type RestStatus } from '../../domain/rest';
import { useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../styles/metrics';
import { AppIcon, AppText, Row, StatusChip, Touchable, useCardStyle } from '../common';
import { REST_LEVEL_STYLES } from '../rest/restLevelStyles';

const MAX_CHIP_COUNT = 6;
const MAX_RESTING_NAME_COUNT = 3;

interface PitcherStatus {
    readonly id: string;
    readonly name: string;
    readonly status: RestStatus;
}

function describeAvailability(availableCount: number, restingCount: number): string {
    if (availableCount + restingCount === 0) return 'No active pitchers. Add one in Roster.';
    if (availableCount === 0) return 'Nobody can pitch today';
    return restingCount === 0 ? 'Can pitch today' : `${availableCount} of ${availableCount + restingCount} can pitch today`;
}

/** Names the pitchers who return first. */
function describeResting(restingPitchers: readonly PitcherStatus[]): string {
    const names = sortBy(restingPitchers, ({ status }) => status.availableOn)
        .slice(0, MAX_RESTING_NAME_COUNT)
        .map(({ name, status }) => `${name} (${lowerFirst(formatShortRestStatus(status))})`);
    const unnamedCount = restingPitchers.length - names.length;
    return `Resting: ${names.join(', ')}${unnamedCount > 0 ? ` and ${unnamedCount} more` : ''}`;
}

/** Who can pitch today. Opens the availability board. */
export function AvailabilityCard(): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const today = useToday();
    const [restingPitchers, availablePitchers] = useMemo(() => {
        const pitchers = listActivePitchers(database.pitchers);
        const statuses = pitchers.map(({ id, name }): PitcherStatus => ({ id, name, status: getRestStatus(database, id, today) }));
        return partition(statuses, ({ status }) => status.level === 'resting');
    }, [database, today]);
    const summary = describeAvailability(availablePitchers.length, restingPitchers.length);
    const restingText = restingPitchers.length > 0 && describeResting(restingPitchers);
    const chips = availablePitchers.slice(0, MAX_CHIP_COUNT).map(({ id, name, status }) => ({
        id,
        label: status.level === 'available' ? name : `${name} · ${formatShortRestStatus(status)}`,
        ...REST_LEVEL_STYLES[status.level],
    }));
    return (
        <Touchable
            label={null}
            onPress={() => router.push('/availability')}
            style={[useCardStyle(), styles.card]}
            testID="availability-card"
        >
            <Row>
                <View style={styles.heading}>
                    <AppText variant="title">Availability</AppText>
                    <AppText variant="small" tone="muted">
                        {summary}
                    </AppText>
                </View>
                <AppIcon name="chevron-right" />
            </Row>
            {chips.length > 0 && (
                <Row gap={6} wraps>
                    {chips.map(({ id, ...chipProps }) => (
                        <StatusChip key={id} {...chipProps} />
                    ))}
                    {availablePitchers.length > chips.length && (
                        <StatusChip label={`${availablePitchers.length - chips.length} more`} />
                    )}
                </Row>
            )}
            {restingText && (
                <AppText variant="small" tone="muted">
                    {restingText}
                </AppText>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { gap: 10, paddingVertical: 14, paddingLeft: SPACING.page, paddingRight: 10 },
    heading: { flex: 1 },
});
