import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useProgress } from '../../hooks/useProgress';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { deleteAllData, type DeletionResult } from '../../state/backup/replacementThunks';
import { describeContents } from '../../storage/backup';
import { useBackupExport } from '../backup/useBackupExport';
import { ListRow, ProgressDialog, SectionCard } from '../common';

const DELETION_MESSAGES: Record<DeletionResult, string> = {
    complete: 'All data deleted',
    incomplete: 'Your data is deleted, but some leftover files couldn’t be erased. Delete all data again to retry.',
    failed: 'Your data couldn’t be deleted. Nothing was changed.',
};

export function DataCard(): ReactNode {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const confirm = useConfirm();
    const showToast = useToast();
    const { exportBackup } = useBackupExport();
    const { progress, runWithProgress } = useProgress();

    async function confirmAndDeleteData(): Promise<void> {
        const contents = describeContents(database);
        const isConfirmed = await confirm({
            title: 'Delete all data?',
            message: `This erases ${contents ? `${contents}, with all notes and settings` : 'your settings'}, any data set aside by a restore, and the app’s own copies of exported files. It can’t be undone.`,
            confirmLabel: 'Delete everything',
            isDestructive: true,
            alternative: contents ? { label: 'Export a backup first', onPress: exportBackup } : undefined,
        });
        if (!isConfirmed) return;
        const result = await runWithProgress('Deleting', () => dispatch(deleteAllData()));
        showToast({ message: DELETION_MESSAGES[result] });
    }

    return (
        <SectionCard title="Your data">
            <ListRow
                icon="file-import-outline"
                title="Import"
                description="Add a roster, a pitch chart, a tracking device’s file or a game from another phone"
                onPress={() => router.push('/import')}
                testID="settings-import-button"
            />
            <ListRow
                icon="delete-outline"
                title="Delete all data"
                description="Erase everything Moundside has stored"
                isDestructive
                onPress={() => void confirmAndDeleteData()}
                testID="delete-all-button"
            />
            <ProgressDialog progress={progress} />
        </SectionCard>
    );
}
