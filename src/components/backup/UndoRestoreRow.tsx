import type { ReactNode } from 'react';
import { formatTimestamp } from '../../domain/calendar';
import { useConfirm } from '../../hooks/useConfirm';
import { useProgress } from '../../hooks/useProgress';
import { useAppDispatch, useAppSelector, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { undoRestore } from '../../state/backup/replacementThunks';
import { describeContents } from '../../storage/backup';
import { ListRow, ProgressDialog } from '../common';

/** Keyed by the action that created the snapshot. */
const SNAPSHOT_TEXTS = {
    restore: { verb: 'Undo', progressTitle: 'Undoing the restore', successMessage: 'Restore undone' },
    undo: { verb: 'Redo', progressTitle: 'Redoing the restore', successMessage: 'Backup restored' },
};

/** Renders nothing until there has been a restore. */
export function UndoRestoreRow(): ReactNode {
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const snapshot = useAppSelector((state) => state.persistence.snapshot);
    const confirm = useConfirm();
    const showToast = useToast();
    const { progress, runWithProgress } = useProgress();
    if (!snapshot) return null;
    const { verb, progressTitle, successMessage } = SNAPSHOT_TEXTS[snapshot.cause];
    const description = `Back to your data of ${formatTimestamp(snapshot.createdAt)}`;

    async function swapData(): Promise<void> {
        const isConfirmed = await confirm({
            title: `${verb} the last restore?`,
            message: `The data that you replaced comes back. What’s here now (${describeContents(database) ?? 'no records'}) is set aside, and you can switch back until your next restore.`,
            confirmLabel: `${verb} restore`,
        });
        if (!isConfirmed) return;
        const isSwapped = await runWithProgress(progressTitle, () => dispatch(undoRestore()));
        showToast({ message: isSwapped ? successMessage : 'That data couldn’t be brought back. Nothing was changed.' });
    }

    return (
        <>
            <ListRow
                icon={snapshot.cause === 'restore' ? 'undo' : 'redo'}
                title={`${verb} the last restore`}
                description={description}
                onPress={swapData}
                testID="backup-undo-button"
            />
            <ProgressDialog progress={progress} />
        </>
    );
}
