import { useRouter } from 'expo-router';
import type { BullpenSession } from '../../../domain/model';
import { useGoBack } from '../../../hooks/useGoBack';
import { useAppDispatch } from '../../../hooks/useStore';
import { editBullpen } from '../../../state/bullpens/bullpenThunks';
import type { MenuAction } from '../../cardList';
import { useDeleteBullpen } from '../useDeleteBullpen';

/** Returns the entries of the summary's menu. */
export function useBullpenActions(session: BullpenSession): MenuAction[] {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const deleteBullpen = useDeleteBullpen();
    const { id: sessionId, pitcherId } = session;

    function reopenBullpen(): void {
        dispatch(editBullpen({ sessionId, status: 'active' }));
        router.replace(`/bullpen/${sessionId}/live`);
    }

    return [
        { id: 'analytics', label: 'His analytics', icon: 'chart-line', onPress: () => router.push(`/pitcher/${pitcherId}`) },
        {
            id: 'availability',
            label: 'His availability',
            icon: 'calendar-check-outline',
            onPress: () => router.push(`/availability?pitcherId=${pitcherId}`),
        },
        {
            id: 'reopen',
            label: session.status === 'active' ? 'Resume bullpen' : 'Reopen bullpen',
            icon: 'restore',
            onPress: reopenBullpen,
        },
        {
            id: 'delete',
            label: 'Delete bullpen',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: () => deleteBullpen(session, goBack),
        },
    ];
}
