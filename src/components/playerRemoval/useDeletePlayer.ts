import { getRecord } from '../../domain/database';
import { describeHitterRecords, describePitcherRecords } from '../../domain/playerRemoval';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { deleteHitter, deletePitcher } from '../../state/playerRemoval/playerRemovalThunks';
import { setHitterArchived, setPitcherArchived } from '../../state/roster/rosterThunks';
import type { AppThunk } from '../../state/store';

interface DeletionRequest {
    readonly name: string;
    /** The records that go with the player; null when he has none. */
    readonly recordsText: string | null;
    /** A sentence about what the deletion leaves unchanged. */
    readonly unchangedText: string;
    /** Null when the player is already archived. */
    readonly archiveThunk: AppThunk<unknown> | null;
    readonly deleteThunk: AppThunk<boolean>;
}

function useRequestDeletion(): (request: DeletionRequest) => Promise<boolean> {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const showToast = useToast();
    return async ({ name, recordsText, unchangedText, archiveThunk, deleteThunk }) => {
        const lossText = recordsText ? `This also deletes his ${recordsText}. ${unchangedText}` : 'Nothing is charted for him.';
        const archiveText = archiveThunk ? '\n\nArchiving takes him off your lists and keeps everything.' : '';
        const alternative = archiveThunk && {
            label: 'Archive instead',
            onPress: () => {
                dispatch(archiveThunk);
                showToast({ message: `${name} archived` });
            },
        };
        const isConfirmed = await confirm({
            title: `Delete ${name}?`,
            message: `${lossText} This can’t be undone.${archiveText}`,
            confirmLabel: 'Delete',
            isDestructive: true,
            showsProgress: recordsText !== null,
            alternative: alternative ?? undefined,
        });
        if (!isConfirmed || !dispatch(deleteThunk)) return false;
        showToast({ message: `${name} deleted` });
        return true;
    };
}

/** Returns a function that confirms and deletes a pitcher, and resolves to whether he was deleted. */
export function useDeletePitcher(): (pitcherId: string) => Promise<boolean> {
    const database = useDatabase();
    const requestDeletion = useRequestDeletion();
    return (id) => {
        const { name, active } = getRecord(database.pitchers, id);
        return requestDeletion({
            name,
            recordsText: describePitcherRecords(database, id),
            unchangedText: 'Scores and other pitchers’ lines stay the same.',
            archiveThunk: active ? setPitcherArchived({ id, isArchived: true }) : null,
            deleteThunk: deletePitcher(id),
        });
    };
}

/** Returns a function that confirms and deletes a hitter, and resolves to whether he was deleted. */
export function useDeleteHitter(): (hitterId: string) => Promise<boolean> {
    const database = useDatabase();
    const requestDeletion = useRequestDeletion();
    return (id) => {
        const { name, archived } = getRecord(database.hitters, id);
        return requestDeletion({
            name,
            recordsText: describeHitterRecords(database, id),
            unchangedText: 'Scores and your pitchers’ rest days stay the same.',
            archiveThunk: archived ? null : setHitterArchived({ id, isArchived: true }),
            deleteThunk: deleteHitter(id),
        });
    };
}
