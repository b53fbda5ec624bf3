import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { countLogProblems, isEditRevertible, isLogProblem, listLogGroups, type LogGroup } from '../../domain/gameEditing';
import { formatOrdinal, formatPitchQuantity, formatQuantity } from '../../domain/labels';
import type { Game } from '../../domain/model';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppSelector } from '../../hooks/useStore';
import { SPACING } from '../../styles/metrics';
import { AppText, getPageStyle, Notice, Screen, SectionHeading, type IconActionProps } from '../common';
import { NoPitchesState } from '../pitch';
import { LogFilters, type LogFilter } from './LogFilters';
import { LogGroupCard } from './LogGroupCard';
import type { LogSheet } from './sheets/logSheet';
import { LogSheetHost } from './sheets/LogSheetHost';
import { UndoEditBar } from './UndoEditBar';
import { useGameEditor } from './useGameEditor';

interface PitchLogScreenProps {
    game: Game;
}

function matchesFilter({ inning, items }: LogGroup, filter: LogFilter): boolean {
    return filter === 'all' || (filter === 'problems' ? items.some(isLogProblem) : inning === filter);
}

/** Every entry of a game, editable. A live game lists its latest plate appearance first. */
export function PitchLogScreen({ game }: PitchLogScreenProps): ReactNode {
    const router = useRouter();
    const isTablet = useIsTablet();
    const editor = useGameEditor(game);
    const [sheet, setSheet] = useState<LogSheet | null>(null);
    const [selectedFilter, setSelectedFilter] = useState<LogFilter>('all');
    const lastRecord = useAppSelector((state) => state.editHistory.at(-1));
    const undoableRecord = useMemo(
        () => (lastRecord?.gameId === game.id && isEditRevertible(editor.database, lastRecord) ? lastRecord : null),
        [editor, game.id, lastRecord]
    );
    const isLive = game.status === 'active';
    const groups = useMemo(() => (isLive ? listLogGroups(editor).reverse() : listLogGroups(editor)), [editor, isLive]);
    const filter = groups.some((group) => matchesFilter(group, selectedFilter)) ? selectedFilter : 'all';
    const visibleGroups = groups.filter((group) => matchesFilter(group, filter));
    const hasPitches = editor.log.pitches.length > 0;
    const problemCount = countLogProblems(editor);
    const problemNotice = problemCount > 0 && filter !== 'problems' && (
        <Notice
            tone="warning"
            message={`${formatQuantity(problemCount, 'thing doesn’t', 'things don’t')} add up.`}
            action={{ label: 'Show', onPress: () => setSelectedFilter('problems') }}
        />
    );
    const actions: IconActionProps[] = [
        { icon: 'speedometer', label: 'Enter velocities', onPress: () => router.push(`/game/${game.id}/velocities`) },
        { icon: 'play-circle-outline', label: 'Replay', onPress: () => router.push(`/game/${game.id}/replay`) },
    ];

    return (
        <Screen
            title="Pitch Log"
            subtitle={`vs ${game.opponent} · ${formatPitchQuantity(editor.log.pitches.length)}`}
            actions={hasPitches ? actions : []}
            scrolls={false}
            footer={
                (problemNotice || undoableRecord) && (
                    <>
                        {problemNotice}
                        {undoableRecord && <UndoEditBar record={undoableRecord} />}
                    </>
                )
            }
        >
            {hasPitches || editor.steps.length > 1 ? (
                <View style={[styles.body, isTablet && styles.tabletBody]}>
                    <LogFilters
                        editor={editor}
                        innings={[...new Set(groups.map(({ inning }) => inning))]}
                        problemCount={problemCount}
                        filter={filter}
                        onChange={setSelectedFilter}
                    />
                    <FlatList
                        key={filter}
                        data={visibleGroups}
                        initialNumToRender={5}
                        maxToRenderPerBatch={4}
                        windowSize={5}
                        contentContainerStyle={getPageStyle({ width: 'wide' })}
                        ListHeaderComponent={
                            <AppText variant="small" tone="muted">
                                {`${isLive ? 'Latest at-bat first. ' : ''}Tap a pitch or a hitter to fix it.`}
                            </AppText>
                        }
                        ListHeaderComponentStyle={styles.hint}
                        renderItem={({ item, index }) => (
                            <View style={styles.group}>
                                {item.inning !== visibleGroups[index - 1]?.inning && (
                                    <SectionHeading title={`${formatOrdinal(item.inning)} inning`} />
                                )}
                                <LogGroupCard editor={editor} group={item} onOpenSheet={setSheet} />
                            </View>
                        )}
                        testID="pitch-log"
                    />
                </View>
            ) : (
                <NoPitchesState icon="format-list-bulleted" message="Every pitch you chart is listed here, ready to fix." />
            )}
            {sheet && <LogSheetHost editor={editor} sheet={sheet} onOpenSheet={setSheet} onClose={() => setSheet(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
    tabletBody: { flexDirection: 'row', width: '100%', maxWidth: 1000, alignSelf: 'center' },
    hint: { marginTop: -SPACING.tight, marginBottom: -SPACING.list },
    group: { gap: SPACING.list },
});
