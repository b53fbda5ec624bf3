import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EditRecord } from '../../domain/gameEditing';
import { useRepeatGuard } from '../../hooks/useRepeatGuard';
import { useAppDispatch } from '../../hooks/useStore';
import { undoGameEdit } from '../../state/games/gameEditThunks';
import { AppButton, AppIcon, AppText, Row } from '../common';

interface UndoEditBarProps {
    record: EditRecord;
}

/** Undo is on the left, as in Live Tracking, and so does not lie under the Save button of the sheet that just closed. */
export function UndoEditBar({ record }: UndoEditBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const isRepeatPress = useRepeatGuard();
    return (
        <Row>
            <AppButton
                label="Undo"
                icon="undo"
                mode="contained-tonal"
                onPress={() => !isRepeatPress('undo') && dispatch(undoGameEdit(record))}
                testID="undo-edit-button"
            />
            <AppIcon name="check-circle" size={20} tone="success" />
            <AppText variant="label" aria-live="polite" style={styles.label} testID="last-edit">
                {record.label}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    label: { flex: 1 },
});
