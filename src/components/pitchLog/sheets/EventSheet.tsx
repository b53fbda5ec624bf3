import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../../domain/calendar';
import { formatCount } from '../../../domain/count';
import { describeRunners, describeStep, isEventOfKind, type GameDraft, type GameState, type GameStep } from '../../../domain/game';
import { findEarlierChangePitch, findFirstStintPitch, getPitcherName } from '../../../domain/gameEditing';
import { formatOrdinal, formatQuantity } from '../../../domain/labels';
import { AppText, ListRow, Sheet } from '../../common';
import { FieldFrame } from '../../form';
import type { LogSheetProps } from './logSheet';

interface EventSheetProps extends LogSheetProps {
    step: GameStep;
}

function describeState(state: GameState): string {
    const { inning, outs, runners } = state;
    return `${formatOrdinal(inning)}, ${formatQuantity(outs, 'out')}, ${formatCount(state)} count, ${describeRunners(runners).toLowerCase()}`;
}

function describeDeletion({ database }: GameDraft, { entry, before }: GameStep): string {
    if (isEventOfKind(entry, 'pitcherChange')) return `His pitches go back to ${getPitcherName(database, before.pitcherId)}`;
    return isEventOfKind(entry, 'gameResumed') ? `Later pitches count on ${formatDay(before.date, 'short')}` : 'It never happened';
}

export function EventSheet({ editor, step, onSave, onOpenSheet, onClose }: EventSheetProps): ReactNode {
    const text = describeStep(editor.database, step);
    const stintPitch = findFirstStintPitch(editor, step);
    const earlierPitch = findEarlierChangePitch(editor, step);
    const beforeText = describeState(step.before);
    const afterText = describeState(step.after);
    return (
        <Sheet title={text} subtitle={beforeText} onClose={onClose} testID="event-sheet">
            {afterText !== beforeText && (
                <FieldFrame label="After it">
                    <AppText>{afterText}</AppText>
                </FieldFrame>
            )}
            <View>
                {earlierPitch && (
                    <ListRow
                        icon="history"
                        title="He came in earlier"
                        description="Give him the pitches he really threw"
                        onPress={() => onOpenSheet({ kind: 'movePitches', pitch: earlierPitch })}
                    />
                )}
                {stintPitch && (
                    <ListRow
                        icon="account-switch"
                        title="It was another pitcher"
                        onPress={() => onOpenSheet({ kind: 'movePitches', pitch: stintPitch })}
                    />
                )}
                <ListRow
                    icon="delete-outline"
                    title="Delete"
                    description={describeDeletion(editor, step)}
                    isDestructive
                    trailing={null}
                    onPress={() => onSave(`Deleted: ${text}`, [{ kind: 'deleteEntry', entryId: step.entry.id }])}
                    testID="delete-event-button"
                />
            </View>
        </Sheet>
    );
}
