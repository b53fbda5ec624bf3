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

export function UndoEditBar({ record }: UndoEditBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const isRepeatedPress = useRepeatGuard();
    return (
        <Row>
            <AppIcon name="check-circle" size={20} tone="success" />
            <AppText variant="label" aria-live="polite" style={styles.label} testID="last-edit">
                {record.label}
            </AppText>
            <AppButton
                label="Undo"
                icon="undo"
                mode="contained-tonal"
                onPress={() => !isRepeatedPress('undo') && dispatch(undoGameEdit(record))}
                testID="undo-edit-button"
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    label: { flex: 1 },
});
