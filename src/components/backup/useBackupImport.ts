import { useState } from 'react';
import { formatTimestamp } from '../../domain/calendar';
import { useConfirm, type ConfirmOptions } from '../../hooks/useConfirm';
import type { ProgressRunner } from '../../hooks/useProgress';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { readBackupFile } from '../../state/backup/backupFileThunks';
import { restoreDatabase } from '../../state/backup/replacementThunks';
import { BackupError, describeContents, type Backup } from '../../storage/backup';

const READ_FAILURE_TEXT = 'The file couldn’t be opened. Save a copy of it on this device and pick that.';
const WRITE_FAILURE_TEXT = 'The backup couldn’t be saved to this device. Free up some space and try again.';

/** Picks, validates, confirms and restores a backup. `errorText` says why the last attempt changed nothing. */
export function useBackupImport(runWithProgress: ProgressRunner): { importBackup: () => Promise<void>; errorText: string | null } {
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const isLoaded = useAppSelector((state) => state.persistence.loadStatus === 'ready');
    const { filePicker } = useServices();
    const confirm = useConfirm();
    const showToast = useToast();
    const [errorText, setErrorText] = useState<string | null>(null);

    function createConfirmation(backup: Backup): ConfirmOptions {
        const currentContents = isLoaded ? describeContents(database) : 'the data that didn’t open';
        const source = `The backup from ${formatTimestamp(backup.exportedAt)} has ${describeContents(backup.database) ?? 'no records'}.`;
        const effect = currentContents
            ? `It replaces everything on this device: ${currentContents}. You can undo this in Settings.`
            : 'This device has no records yet, so only your settings are replaced.';
        return {
            title: 'Restore this backup?',
            message: `${source}\n\n${effect}`,
            confirmLabel: 'Restore',
            isDestructive: currentContents !== null,
        };
    }

    async function runImport(): Promise<void> {
        const file = await filePicker.pickFile();
        if (!file) return;
        setErrorText(null);
        const backup = await runWithProgress('Checking the backup', (onProgress) => readBackupFile(file, onProgress));
        if (!(await confirm(createConfirmation(backup)))) return;
        const isRestored = await runWithProgress('Restoring', (onProgress) =>
            dispatch(restoreDatabase(backup.database, onProgress))
        );
        if (!isRestored) throw new BackupError(WRITE_FAILURE_TEXT);
        showToast({ message: 'Backup restored' });
    }

    async function importBackup(): Promise<void> {
        try {
            await runImport();
        } catch (error) {
            setErrorText(`${error instanceof BackupError ? error.message : READ_FAILURE_TEXT} Nothing was changed.`);
        }
    }

    return { importBackup, errorText };
}
