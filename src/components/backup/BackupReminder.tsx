import { useMemo, type ReactNode } from 'react';
import { formatQuantity } from '../../domain/labels';
import { useDatabase } from '../../hooks/useStore';
import { countOutingsSinceBackup } from '../../storage/backup';
import { Notice } from '../common';
import { useBackupExport } from './useBackupExport';

const REMINDER_OUTING_COUNT = 3;

/** Renders nothing until several outings are newer than the last backup. */
export function BackupReminder(): ReactNode {
    const database = useDatabase();
    const { exportBackup, isExporting } = useBackupExport();
    const outingCount = useMemo(() => countOutingsSinceBackup(database), [database]);
    if (outingCount < REMINDER_OUTING_COUNT) return null;
    return (
        <Notice
            message={`${formatQuantity(outingCount, 'outing')} aren’t in a backup yet.`}
            action={{ label: isExporting ? 'Preparing…' : 'Back up', onPress: exportBackup, testID: 'backup-reminder-button' }}
            testID="backup-reminder"
        />
    );
}
