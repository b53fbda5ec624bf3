import type { ReactNode } from 'react';
import { useProgress } from '../../hooks/useProgress';
import { ListRow, Notice, ProgressDialog } from '../common';
import { useBackupImport } from './useBackupImport';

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
