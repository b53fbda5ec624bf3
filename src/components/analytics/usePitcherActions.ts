import { useRouter } from 'expo-router';
import type { Pitcher } from '../../domain/model';
import type { MenuAction } from '../cardList';
import { useDeletePitcher } from '../playerRemoval/useDeletePlayer';
import { useArchiveAction } from '../roster/useArchiveAction';

/** Returns the entries of Pitcher Analytics' menu. */
export function usePitcherActions(pitcher: Pitcher): MenuAction[] {
    const { id } = pitcher;
    const router = useRouter();
    const deletePitcher = useDeletePitcher();
    const archiveAction = useArchiveAction(pitcher);
    return [
        {
            id: 'matchup',
            label: 'Matchup',
            description: 'Plan against one hitter',
            icon: 'sword-cross',
            onPress: () => router.push(`/matchup?pitcherId=${id}`),
        },
        {
            id: 'wristband',
            label: 'Wristband card',
            description: 'Print codes for his calls',
            icon: 'watch-variant',
            onPress: () => router.push(`/pitcher/${id}/wristband`),
        },
        {
            id: 'bullpen',
            label: 'New bullpen',
            description: 'Chart his command',
            icon: 'bullseye',
            onPress: () => router.push(`/bullpen/new?pitcherId=${id}`),
        },
        {
            id: 'availability',
            label: 'Availability',
            description: 'His week, and pitches thrown elsewhere',
            icon: 'calendar-check-outline',
            onPress: () => router.push(`/availability?pitcherId=${id}`),
        },
        archiveAction,
        {
            id: 'delete',
            label: 'Delete pitcher',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: async () => {
                if (await deletePitcher(id)) router.dismissTo('/roster/pitchers');
            },
        },
    ];
}
