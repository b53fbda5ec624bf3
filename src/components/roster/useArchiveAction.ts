import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { setHitterArchived, setPitcherArchived } from '../../state/roster/rosterThunks';
import type { Hitter, Pitcher } from '../../domain/model';
import type { MenuAction } from '../cardList';

/** Returns the action that archives `player`, or restores him when he is archived. Its toast offers undo. */
export function useArchiveAction(player: Pitcher | Hitter): MenuAction {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const [setArchived, isArchived] =
        'active' in player ? [setPitcherArchived, !player.active] : [setHitterArchived, player.archived];

    function toggleArchived(): void {
        dispatch(setArchived({ id: player.id, isArchived: !isArchived }));
        showToast({
            message: `${player.name} ${isArchived ? 'restored' : 'archived'}`,
            action: { label: 'Undo', onPress: () => dispatch(setArchived({ id: player.id, isArchived })) },
        });
    }

    return isArchived
        ? { id: 'restore', label: 'Restore', icon: 'archive-arrow-up-outline', onPress: toggleArchived }
        : {
              id: 'archive',
              label: 'Archive',
              description: 'Hides him and keeps his history',
              icon: 'archive-arrow-down-outline',
              onPress: toggleArchived,
          };
}
