import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { formatTimestamp } from '../../domain/calendar';
import type { Database } from '../../domain/database';
import { formatQuantity } from '../../domain/labels';
import { useAppSelector, useDatabase } from '../../hooks/useStore';
import { countOutingsSinceBackup } from '../../storage/backup';
import { ListRow, SectionCard } from '../common';
import { DamagedOutingsNotice } from '../recovery/DamagedOutingsNotice';
import { RawDataRow } from '../recovery/RawDataRow';
import { BackupImportRow } from './BackupImportRow';
import { UndoRestoreRow } from './UndoRestoreRow';
import { useBackupExport } from './useBackupExport';

function describeBackupStatus(database: Database): string {
    const { lastBackupAt } = database.settings;
    if (lastBackupAt === null) return 'No backup exported yet';
    const outingCount = countOutingsSinceBackup(database);
    const newerOutings = outingCount > 0 ? ` · ${formatQuantity(outingCount, 'outing')} since` : '';
    return `Last exported ${formatTimestamp(lastBackupAt)}${newerOutings}`;
}

export function BackupCard(): ReactNode {
    const database = useDatabase();
    const hasUnreadableSnapshot = useAppSelector((state) => state.persistence.hasUnreadableSnapshot);
    const { exportBackup, isExporting } = useBackupExport();
    const statusText = useMemo(() => describeBackupStatus(database), [database]);
    return (
        <SectionCard title="Backup" subtitle={statusText} testID="backup-card">
            <DamagedOutingsNotice />
            <ListRow
                icon="export-variant"
                title="Export a backup"
                description={isExporting ? 'Preparing the file…' : 'One file, to keep off this device'}
                trailing={isExporting ? <ActivityIndicator aria-label="Preparing the file" /> : undefined}
                onPress={() => void exportBackup()}
                testID="backup-export-button"
            />
            <BackupImportRow />
            <UndoRestoreRow />
            {hasUnreadableSnapshot && <RawDataRow />}
        </SectionCard>
    );
}
