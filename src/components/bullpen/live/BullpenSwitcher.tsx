import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getSessionPlan, listOpenBullpens } from '../../../domain/bullpen';
import { getOutingLog, getRecord } from '../../../domain/database';
import { formatPitchQuantity } from '../../../domain/labels';
import type { BullpenSession } from '../../../domain/model';
import { formatPlayerName } from '../../../domain/players';
import { useAppDispatch, useDatabase } from '../../../hooks/useStore';
import { startBullpen } from '../../../state/bullpens/bullpenThunks';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { useAppTheme } from '../../../styles/theme';
import { AppText, Row, Touchable } from '../../common';
import { LiveButton } from '../../pitch';
import { PitcherPickerSheet } from '../../rest/PitcherPickerSheet';

interface BullpenSwitcherProps {
    session: BullpenSession;
}

const MAX_FIXED_TAB_COUNT = 3;

/** One tab per open bullpen of that day, and a button that opens the same bullpen for another pitcher. */
export function BullpenSwitcher({ session }: BullpenSwitcherProps): ReactNode {
    const { colors } = useAppTheme();
    const router = useRouter();
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const openSessions = listOpenBullpens(database.bullpenSessions).filter(({ date }) => date === session.date);
    const scrolls = openSessions.length > MAX_FIXED_TAB_COUNT;

    function addPitcher(pitcherId: string): void {
        const { date, batterSide, plannedPitches } = session;
        const id =
            openSessions.find((other) => other.pitcherId === pitcherId)?.id ??
            dispatch(startBullpen({ pitcherId, date, batterSide, plannedPitches, plan: getSessionPlan(database, session) }))
                .sessionId;
        router.setParams({ id });
    }

    function renderTab({ id, pitcherId }: BullpenSession): ReactNode {
        const pitcher = getRecord(database.pitchers, pitcherId);
        const isSelected = id === session.id;
        const [backgroundColor, color] = isSelected ? [colors.primary, colors.onPrimary] : [colors.surface, colors.onSurface];
        return (
            <Touchable
                key={id}
                role="tab"
                aria-selected={isSelected}
                label={`${pitcher.name}, ${formatPitchQuantity(getOutingLog(database.outings, id).pitches.length)}`}
                onPress={() => router.setParams({ id })}
                style={[
                    styles.tab,
                    scrolls ? styles.scrollingTab : styles.fill,
                    { backgroundColor, borderColor: isSelected ? colors.primary : colors.outline },
                ]}
            >
                <AppText
                    variant={pitcher.name.length > 24 ? 'caption' : 'label'}
                    weight="bold"
                    color={color}
                    align="center"
                    numberOfLines={2}
                >
                    {pitcher.name}
                </AppText>
            </Touchable>
        );
    }

    const tabList = (
        <Row role="tablist" aria-label="Open bullpens" gap={SPACING.tight} style={!scrolls && styles.fill}>
            {openSessions.map(renderTab)}
        </Row>
    );
    return (
        <Row gap={SPACING.liveGap} style={styles.row}>
            {openSessions.length === 1 && (
                <AppText variant="title" weight="bold" numberOfLines={2} maxFontSizeMultiplier={1} style={styles.name}>
                    {formatPlayerName(getRecord(database.pitchers, session.pitcherId))}
                </AppText>
            )}
            {openSessions.length > 1 && (scrolls ? <ScrollView horizontal>{tabList}</ScrollView> : tabList)}
            <LiveButton
                icon="account-plus-outline"
                caption="Pitcher"
                label="Alternate with another pitcher"
                onPress={() => setIsPickerOpen(true)}
                testID="add-pitcher-button"
            />
            {isPickerOpen && (
                <PitcherPickerSheet
                    title="Alternate with"
                    selectedId={null}
                    day={session.date}
                    onSelect={addPitcher}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { height: MIN_TARGET_SIZE },
    fill: { flex: 1 },
    name: { flex: 1, paddingLeft: SPACING.tight },
    tab: { paddingHorizontal: SPACING.tight, borderRadius: RADIUS.control, borderWidth: 1 },
    scrollingTab: { width: 84 },
});
