import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { describeOutcome, describeRunners, describeStep, getEntryResult, isGameEvent, type GameStep } from '../../domain/game';
import {
    describePitchLocation,
    formatPitchName,
    getHitterName,
    getPitcherName,
    isLogProblem,
    type LogGroup,
    type LogProblem,
} from '../../domain/gameEditing';
import { formatQuantity } from '../../domain/labels';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, StatusChip, Touchable, useCardStyle } from '../common';
import { BaseDiamond, OutcomeChip } from '../pitch';
import { EventRow } from './EventRow';
import { PitchRow } from './PitchRow';
import { ProblemBlock } from './ProblemBlock';
import { findEventSheet, type LogSheet } from './sheets/logSheet';
import type { GameEditor } from './useGameEditor';

interface LogGroupCardProps {
    editor: GameEditor;
    group: LogGroup;
    onOpenSheet: (sheet: LogSheet) => void;
}

/** A plate appearance as a card, or the events between two appearances as plain rows. */
export const LogGroupCard = memo(function LogGroupCard({ editor, group, onOpenSheet }: LogGroupCardProps): ReactNode {
    const { colors } = useAppTheme();
    const cardStyle = useCardStyle();
    const { database } = editor;
    const { span, items } = group;

    function renderItem(item: GameStep | LogProblem): ReactNode {
        if (isLogProblem(item)) {
            return <ProblemBlock key={item.message} problem={item} onFix={({ label, edits }) => editor.applyEdits(label, edits)} />;
        }
        const { entry } = item;
        if (isGameEvent(entry)) {
            const sheet = findEventSheet(editor, item);
            return (
                <View key={entry.id}>
                    {span && <Divider />}
                    <EventRow event={entry} text={describeStep(database, item)} onPress={sheet && (() => onOpenSheet(sheet))} />
                </View>
            );
        }
        return (
            <PitchRow
                key={entry.id}
                pitch={entry}
                result={span ? getEntryResult(entry, span) : entry.result}
                title={formatPitchName(entry)}
                detail={describePitchLocation(entry)}

                onPress={() => onOpenSheet({ kind: 'pitch', pitch: entry })}
            />
        );
    }

    if (!span) return <View style={styles.events}>{items.map(renderItem)}</View>;
    const { appearance } = span;
    const hitterName = getHitterName(database, appearance.hitterId);
    const situationText = `${formatQuantity(appearance.outsStart, 'out')} · vs ${getPitcherName(database, appearance.pitcherId)}`;
    const isAtBat = editor.game.status === 'active' && editor.state.openAppearance === appearance;
    return (
        <View style={[cardStyle, styles.card]} testID="log-appearance">
            <Touchable
                label={`${hitterName}, ${situationText}, ${isAtBat ? 'At bat' : describeOutcome(appearance)}, ${describeRunners(appearance.runners)}`}
                onPress={() => onOpenSheet({ kind: 'appearance', span })}
                style={styles.header}
                testID="appearance-header"
            >
                <BaseDiamond
                    runners={appearance.runners}
                    width={32}
                    outlineColor={colors.onSurfaceDisabled}
                    occupiedColor={colors.primary}
                />
                <View style={styles.heading}>
                    <AppText weight="bold">{hitterName}</AppText>
                    <AppText variant="caption" tone="muted">
                        {situationText}
                    </AppText>
                </View>
                <View style={styles.outcome}>
                    {isAtBat ? <StatusChip label="At bat" tone="success" /> : <OutcomeChip appearance={appearance} />}
                </View>
                <AppIcon name="pencil-outline" size={20} />
            </Touchable>
            {items.map(renderItem)}
        </View>
    );
});

const styles = StyleSheet.create({
    events: { marginVertical: -SPACING.inline },
    card: { overflow: 'hidden' },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.inline,
        paddingHorizontal: SPACING.list,
        paddingVertical: 10,
    },
    heading: { flex: 1 },
    outcome: { maxWidth: '36%' },
});
