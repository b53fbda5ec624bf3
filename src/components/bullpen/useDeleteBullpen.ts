import { formatDay } from '../../domain/calendar';
import { getOutingLog, getRecord } from '../../domain/database';
import { formatPitchQuantity } from '../../domain/labels';
import type { BullpenSession } from '../../domain/model';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { deleteBullpen } from '../../state/bullpens/bullpenThunks';

/** Returns a function that confirms and deletes a bullpen. `onConfirmed` runs first, so that its screen can be left. */
export function useDeleteBullpen(): (session: BullpenSession, onConfirmed?: () => void) => Promise<void> {
    const dispatch = useAppDispatch();
    const { pitchers, outings } = useDatabase();
    const confirm = useConfirm();
    const showToast = useToast();
    return async ({ id, pitcherId, date, notes }, onConfirmed) => {
        const pitchCount = getOutingLog(outings, id).pitches.length;
        const losses = [
            pitchCount > 0 &&
                `${formatPitchQuantity(pitchCount)} from ${formatDay(date, 'long')} will be removed from analytics and rest days.`,
            notes !== '' && 'Your notes will be deleted.',
        ].filter(Boolean);
        const isConfirmed = await confirm({
            title: `Delete ${getRecord(pitchers, pitcherId).name}’s bullpen?`,
            message:
                losses.length > 0
                    ? `${losses.join(' ')} This can’t be undone.`
                    : 'It has no pitches or notes, so there is nothing to keep.',
            confirmLabel: 'Delete bullpen',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        onConfirmed?.();
        dispatch(deleteBullpen(id));
        showToast({ message: 'Bullpen deleted' });
    };
}
