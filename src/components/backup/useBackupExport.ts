import { formatQuantity } from '../../domain/labels';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';
import { useShareExport } from '../../hooks/useShareExport';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { createBackupFile } from '../../state/backup/backupFileThunks';
import { changeSettings } from '../../state/settings/settingsThunks';

export function useBackupExport(): { exportBackup: () => Promise<void>; isExporting: boolean } {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const { clock } = useServices();
    const { shareFile, isSharing } = useShareExport();
    const damagedCount = useAppSelector((state) => state.persistence.damagedOutingIds.length);

    async function exportBackup(): Promise<void> {
        const incompleteConfirmation = {
            title: 'This backup will be incomplete',
            message: `${formatQuantity(damagedCount, 'outing')} can’t be read, so those pitches are left out. Keep your older backup too.`,
            confirmLabel: 'Back up the rest',
        };
        if (damagedCount > 0 && !(await confirm(incompleteConfirmation))) return;
        const instant = clock.getNow();
        await shareFile(
            () => dispatch(createBackupFile(instant)),
            () => dispatch(changeSettings({ lastBackupAt: instant.toISOString() }))
        );
    }

    return { exportBackup, isExporting: isSharing };
}
