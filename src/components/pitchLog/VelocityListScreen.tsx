import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getOutingLog } from '../../domain/database';
import { getEntryResult, listChartedAppearances } from '../../domain/game';
import { getHitterName, getPitcherName } from '../../domain/gameEditing';
import { formatOrdinal, formatPitchQuantity, PITCH_TYPE_LABELS } from '../../domain/labels';
import type { Game, Pitch } from '../../domain/model';
import { isFastball } from '../../domain/pitches';
import { EMPTY_VALUE_TEXT } from '../../domain/rate';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { setPitchVelocities } from '../../state/games/gameEditThunks';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppButton, AppText, Chip, Notice, Row, Screen } from '../common';
import { NoPitchesState, VelocityKeypad } from '../pitch';
import { PitchRow } from './PitchRow';

interface VelocityListScreenProps {
    game: Game;
}

const ROW_HEIGHT = 48;
/** Holds two lines each of the title and the detail, which enlarged text needs. */
const WRAPPED_ROW_HEIGHT = 70;

/** The pitches of a game down one list. Each reading is saved on its last digit and selects the next pitch. */
export function VelocityListScreen({ game }: VelocityListScreenProps): ReactNode {
    const { colors } = useAppTheme();
    const database = useDatabase();
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const isTablet = useIsTablet();
    const { fontScale } = useWindowDimensions();
    const rowHeight = fontScale > 1 ? Math.ceil(WRAPPED_ROW_HEIGHT * fontScale) : ROW_HEIGHT;
    const log = getOutingLog(database.outings, game.id);
    const [showsFastballsOnly, setShowsFastballsOnly] = useState(false);
    const rows = useMemo(
        () =>
            listChartedAppearances(log)
                .flatMap((charted) => charted.pitches.map((pitch) => ({ key: pitch.id, pitch, charted })))
                .filter(({ pitch }) => !showsFastballsOnly || isFastball(pitch.type)),
        [log, showsFastballsOnly]
    );
    const [cursorSeq, setCursorSeq] = useState(() => log.pitches.find(({ velocity }) => velocity === null)?.seq ?? 1);
    const selectedIndex = rows.findIndex(({ pitch }) => pitch.seq >= cursorSeq);
    const selectedPitch = rows[selectedIndex]?.pitch;
    const listRef = useRef<FlatList<(typeof rows)[number]>>(null);
    useEffect(() => {
        if (selectedIndex >= 0)
            listRef.current?.scrollToOffset({ offset: Math.max(0, selectedIndex - 1) * rowHeight, animated: false });
    }, [selectedIndex, rowHeight]);

    function saveVelocity({ id, seq }: Pitch, velocity: number | null): void {
        dispatch(setPitchVelocities({ outingId: game.id, velocities: { [id]: velocity } }));
        setCursorSeq(seq + 1);
    }

    const readingCount = log.pitches.filter(({ velocity }) => velocity !== null).length;
    const subtitle = `vs ${game.opponent} · ${readingCount} of ${formatPitchQuantity(log.pitches.length)}`;
    if (log.pitches.length === 0) {
        return (
            <Screen title="Velocities" subtitle={`vs ${game.opponent}`}>
                <NoPitchesState icon="speedometer" message="Chart the game first, then enter your radar readings here." />
            </Screen>
        );
    }
    return (
        <Screen title="Velocities" subtitle={subtitle} scrolls={false}>
            <View style={[styles.fill, isTablet && styles.tabletBody]}>
                <FlatList
                    ref={listRef}
                    data={rows}
                    windowSize={3}
                    getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
                    renderItem={({ item: { pitch, charted }, index }) => (
                        <PitchRow
                            pitch={pitch}
                            result={getEntryResult(pitch, charted)}
                            title={PITCH_TYPE_LABELS[pitch.type]}
                            detail={`${formatOrdinal(charted.appearance.inning)} · ${getHitterName(database, charted.appearance.hitterId)}`}
                            maxDetailLineCount={fontScale > 1 ? 2 : 1}
                            isSelected={index === selectedIndex}
                            value={String(pitch.velocity ?? EMPTY_VALUE_TEXT)}
                            onPress={() => setCursorSeq(pitch.seq)}
                            style={{ height: rowHeight }}
                        />
                    )}
                />
                <View
                    style={[
                        styles.panel,
                        isTablet && styles.tabletPanel,
                        { backgroundColor: colors.surface, borderColor: colors.outline },
                    ]}
                >
                    {selectedPitch ? (
                        <>
                            <Row wraps>
                                <View style={styles.selection}>
                                    <AppText weight="bold" aria-live="polite">{`Pitch ${selectedPitch.seq}`}</AppText>
                                    <AppText variant="caption" tone="muted" numberOfLines={1}>
                                        {getPitcherName(database, selectedPitch.pitcherId)}
                                    </AppText>
                                </View>
                                {log.pitches.some(({ type }) => isFastball(type)) && (
                                    <Chip
                                        role="checkbox"
                                        label="Fastballs only"
                                        isSelected={showsFastballsOnly}
                                        onPress={() => setShowsFastballsOnly(!showsFastballsOnly)}
                                    />
                                )}
                                <Chip label="Skip" onPress={() => setCursorSeq(selectedPitch.seq + 1)} />
                            </Row>
                            <VelocityKeypad
                                key={selectedPitch.id}
                                isCompact={!isTablet}
                                initialVelocity={selectedPitch.velocity}
                                onSave={(velocity) => saveVelocity(selectedPitch, velocity)}
                            />
                        </>
                    ) : (
                        <>
                            <Notice tone="success" message="That was the last pitch. Tap any pitch to change its reading." />
                            <AppButton label="Done" onPress={goBack} />
                        </>
                    )}
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    tabletBody: { flexDirection: 'row', gap: SPACING.page, width: '100%', maxWidth: 900, alignSelf: 'center' },
    selection: { flex: 1, minWidth: 80 },
    panel: { gap: SPACING.liveGap, padding: SPACING.livePage, borderTopWidth: 1 },
    tabletPanel: {
        width: '42%',
        alignSelf: 'center',
        gap: SPACING.list,
        marginRight: SPACING.page,
        padding: SPACING.page,
        borderWidth: 1,
        borderRadius: RADIUS.card,
    },
});
