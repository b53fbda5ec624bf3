import type { ReactNode } from 'react';
import { ListRow, Notice } from '../common';
import { ProgressDialog } from './ProgressDialog';
import { useBackupImport } from './useBackupImport';
import { useProgress } from './useProgress';

export function BackupImportRow(): ReactNode {
    const { progress, runWithProgress } = useProgress();
    const { importBackup, errorText } = useBackupImport(runWithProgress);
    return (
        <>
            <ListRow
                icon="backup-restore"
                title="Restore from a backup"
                description="Import a file in place of what’s here"
                onPress={() => void importBackup()}
                testID="backup-import-button"
            />
            {errorText && <Notice tone="error" message={errorText} testID="backup-error" />}
            <ProgressDialog progress={progress} />
        </>
    );
}
