import { useRouter } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortByName } from '../../domain/players';
import { formatShortRestStatus, getRestStatus } from '../../domain/rest';
import { useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../styles/metrics';
import { AppIcon, AppText, Row, StatusChip, Touchable, useCardStyle } from '../common';
import { REST_APPEARANCE } from '../rest/restAppearance';

const MAX_CHIP_COUNT = 6;

function describeAvailability(availableCount: number, pitcherCount: number): string {
    if (pitcherCount === 0) return 'No active pitchers. Add one in Roster.';
    if (pitcherCount === 1) return availableCount === 1 ? 'Can pitch today' : 'Resting today';
    return `${availableCount} of ${pitcherCount} can pitch today`;
}

/** Who can pitch today. Opens the availability board. */
export function AvailabilityCard(): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const today = useToday();
    const entries = useMemo(() => {
        const pitchers = sortByName(database.pitchers.filter(({ active }) => active));
        return sortBy(
            pitchers.map(({ id, name }) => ({ id, name, status: getRestStatus(database, id, today) })),
            [({ status }) => status.level === 'resting', ({ status }) => status.availableOn]
        );
    }, [database, today]);
    const summary = describeAvailability(entries.filter(({ status }) => status.level !== 'resting').length, entries.length);
    const chips = entries.slice(0, MAX_CHIP_COUNT).map(({ id, name, status }) => ({
        id,
        label: status.level === 'available' ? name : `${name} · ${formatShortRestStatus(status)}`,
        ...REST_APPEARANCE[status.level],
    }));
    return (
        <Touchable
            label={['Availability', summary, ...chips.map(({ label }) => label)].join(', ')}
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
                    {entries.length > MAX_CHIP_COUNT && <StatusChip label={`${entries.length - MAX_CHIP_COUNT} more`} />}
                </Row>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { gap: 10, paddingVertical: 14, paddingLeft: SPACING.page, paddingRight: 10 },
    heading: { flex: 1 },
});
