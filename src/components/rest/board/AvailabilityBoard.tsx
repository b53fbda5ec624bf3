import uniqBy from 'lodash/uniqBy';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Database } from '../../../domain/database';
import type { CalendarDay, Pitcher } from '../../../domain/model';
import { describeBoardDay, getRestStatus, getRuleSet, listBoardDays } from '../../../domain/rest';
import { SPACING } from '../../../styles/metrics';
import { useAppTheme } from '../../../styles/theme';
import { AppText, Row, StatusChip, Touchable } from '../../common';
import { REST_LEVEL_STYLES } from '../restLevelStyles';
import { DayCells, DayLabels } from './DayCells';

interface AvailabilityBoardProps {
    database: Database;
    pitchers: readonly Pitcher[];
    today: CalendarDay;
    selectedId: string | undefined;
    onSelect: (pitcherId: string) => void;
}

interface BoardRowProps extends Omit<AvailabilityBoardProps, 'pitchers'> {
    pitcher: Pitcher;
}

function BoardRow({ database, pitcher, today, selectedId, onSelect }: BoardRowProps): ReactNode {
    const { colors } = useAppTheme();
    const statuses = useMemo(
        () => listBoardDays(today).map((day) => getRestStatus(database, pitcher.id, day)),
        [database, pitcher, today]
    );
    const notes = uniqBy(statuses, ({ reason, day }) => reason ?? day).flatMap((status) => describeBoardDay(status, today) ?? []);
    return (
        <Touchable
            label={null}
            onPress={() => onSelect(pitcher.id)}
            style={[styles.row, { backgroundColor: pitcher.id === selectedId ? colors.primaryContainer : colors.surface }]}
            testID="board-row"
        >
            <Row>
                <AppText variant="label" style={styles.nameColumn}>
                    {pitcher.name}
                </AppText>
                <View style={styles.dayColumns}>
                    <DayCells statuses={statuses} />
                </View>
            </Row>
            {notes.map((note) => (
                <AppText key={note} variant="caption" tone="muted">
                    {note}
                </AppText>
            ))}
        </Touchable>
    );
}

/** Pitchers by the next seven days, under a fixed row of dates. */
export function AvailabilityBoard({ pitchers, ...rowProps }: AvailabilityBoardProps): ReactNode {
    const hasInningLimits = pitchers.some(({ restRuleSetId }) => getRuleSet(rowProps.database, restRuleSetId).inningLimits);
    const { database, today } = rowProps;
    const availableCount = useMemo(
        () => pitchers.filter(({ id }) => getRestStatus(database, id, today).allowedPitchCount > 0).length,
        [database, pitchers, today]
    );
    return (
        <>
            <Row style={styles.header}>
                <View accessible style={styles.nameColumn} testID="available-count">
                    <AppText variant="label" weight="bold">
                        {availableCount} of {pitchers.length}
                    </AppText>
                    <AppText variant="caption" tone="muted">
                        available today
                    </AppText>
                </View>
                <View style={styles.dayColumns}>
                    <DayLabels days={listBoardDays(today)} />
                </View>
            </Row>
            <Divider />
            <FlatList
                data={pitchers}
                initialNumToRender={14}
                renderItem={({ item }) => <BoardRow {...rowProps} pitcher={item} />}
                ItemSeparatorComponent={() => <Divider />}
                ListFooterComponent={
                    <>
                        <Divider />
                        <View style={styles.legend}>
                            <Row wraps>
                                <StatusChip
                                    label={hasInningLimits ? 'Pitches or innings allowed' : 'Pitches allowed'}
                                    tone="success"
                                />
                                <StatusChip label="With a caution" {...REST_LEVEL_STYLES.limited} />
                                <StatusChip label="Resting" {...REST_LEVEL_STYLES.resting} />
                            </Row>
                            <AppText variant="small" tone="muted">
                                Tap a pitcher to see what another outing would cost. Games and bullpens both count here; your
                                league’s book has the last word.
                            </AppText>
                        </View>
                    </>
                }
            />
        </>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: SPACING.list, paddingVertical: SPACING.inline },
    row: { gap: SPACING.tight, paddingHorizontal: SPACING.list, paddingVertical: SPACING.inline },
    nameColumn: { flex: 1, minWidth: 0 },
    dayColumns: { flex: 2.3 },
    legend: { gap: SPACING.inline, padding: SPACING.list },
});
