import type { ReactNode } from 'react';
import { EMPTY_DATABASE } from '../../domain/database';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { restoreDatabase } from '../../state/backup/replacementThunks';
import type { LoadFailure } from '../../state/persistence/persistenceSlice';
import { loadDatabase } from '../../state/persistence/persistenceThunks';
import { BackupImportRow } from '../backup/BackupImportRow';
import { EmptyState, ListRow, Screen, SectionCard, type IconName } from '../common';
import { RawDataRow } from './RawDataRow';

interface RecoveryScreenProps {
    failure: LoadFailure;
}

const FAILURE_DESCRIPTIONS: Record<LoadFailure, { icon: IconName; title: string; message: string }> = {
    unreadable: {
        icon: 'database-alert-outline',
        title: 'Your data didn’t open',
        message: 'Moundside couldn’t read what is saved on this device. Nothing has been changed or deleted.',
    },
    newerVersion: {
        icon: 'update',
        title: 'Update Moundside',
        message: 'Your data was saved by a newer version of the app. Nothing has been changed, and it will open after you update.',
    },
};

const START_OVER_CONFIRMATION = {
    title: 'Start with an empty app?',
    message: 'The data that didn’t open stays on this device. You can export it, or try it again, from Settings.',
    confirmLabel: 'Start empty',
};

/** Replaces the whole app after a failed load. */
export function RecoveryScreen({ failure }: RecoveryScreenProps): ReactNode {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const showToast = useToast();

    async function retryLoad(): Promise<void> {
        showToast((await dispatch(loadDatabase())) ? null : { message: 'It still can’t be read.' });
    }

    async function startEmptyDatabase(): Promise<void> {
        if (!(await confirm(START_OVER_CONFIRMATION))) return;
        const isStarted = await dispatch(restoreDatabase(EMPTY_DATABASE));
        showToast(isStarted ? null : { message: 'That didn’t work. Restart this device and try again.' });
    }

    return (
        <Screen title="Moundside" isTabRoot>
            <EmptyState
                {...FAILURE_DESCRIPTIONS[failure]}
                action={{ label: 'Try again', onPress: retryLoad, testID: 'recovery-retry-button' }}
            />
            <SectionCard title="If it still won’t open" testID="recovery-options">
                <RawDataRow />
                <BackupImportRow />
                <ListRow
                    icon="file-outline"
                    title="Start with an empty app"
                    description="Chart today and sort this out later"
                    onPress={startEmptyDatabase}
                    testID="start-empty-button"
                />
            </SectionCard>
        </Screen>
    );
}
