import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { saveDatabase } from '../../state/persistence/persistenceThunks';
import { StatusChip } from './StatusChip';
import { Touchable } from './Touchable';

/** Visible in every header from a failed write until everything is stored. Pressing it retries. */
export function UnsavedMarker(): ReactNode {
    const dispatch = useAppDispatch();
    if (!useAppSelector((state) => state.persistence.hasUnsavedChanges)) return null;
    return (
        <Touchable label="Not saved. Try again" onPress={() => dispatch(saveDatabase())} testID="unsaved-marker">
            <StatusChip label="Not saved" tone="warning" />
        </Touchable>
    );
}
