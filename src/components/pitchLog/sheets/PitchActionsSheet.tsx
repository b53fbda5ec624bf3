import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getEntryResult } from '../../../domain/game';
import { getAppearanceSpan } from '../../../domain/gameEditing';
import { describePitch } from '../../../domain/labels';
import type { Pitch } from '../../../domain/model';
import { ListRow, Sheet } from '../../common';
import { usePracticePitch } from '../../practice/usePracticePitch';
import type { LogSheetProps } from './logSheet';

interface PitchActionsSheetProps extends LogSheetProps {
    pitch: Pitch;
}

export function PitchActionsSheet({ editor, pitch, onOpenSheet, onClose }: PitchActionsSheetProps): ReactNode {
    const practicePitch = usePracticePitch();
    const span = getAppearanceSpan(editor, pitch.paId);
    const pitchIndex = span.pitches.indexOf(pitch);

    function openPractice(): void {
        onClose();
        practicePitch(editor.game.id, pitch.id);
    }

    return (
        <Sheet title={`Pitch ${pitch.seq}`} subtitle={describePitch(pitch, getEntryResult(pitch, span))} onClose={onClose}>
            <View>
                <ListRow
                    icon="table-row-plus-before"
                    title="Add a pitch before"
                    onPress={() => onOpenSheet({ kind: 'insertPitch', span, pitchIndex })}
                />
                <ListRow
                    icon="table-row-plus-after"
                    title="Add a pitch after"
                    onPress={() => onOpenSheet({ kind: 'insertPitch', span, pitchIndex: pitchIndex + 1 })}
                />
                <ListRow
                    icon="account-switch"
                    title="Another pitcher threw it"
                    description="Move this pitch and the ones after it"
                    onPress={() => onOpenSheet({ kind: 'movePitches', pitch })}
                />
                <ListRow
                    icon="calendar-arrow-right"
                    title="Play resumed here"
                    description="Count it and the rest on a later day"
                    onPress={() => onOpenSheet({ kind: 'resumeDay', pitch })}
                />
                <ListRow
                    icon="school-outline"
                    title="Practice this"
                    description="Make the call again from this count"
                    onPress={openPractice}
                />
            </View>
        </Sheet>
    );
}
