import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BullpenSession } from '../../../domain/model';
import { useGoBack } from '../../../hooks/useGoBack';
import { useAppDispatch } from '../../../hooks/useStore';
import { editBullpen } from '../../../state/bullpens/bullpenThunks';
import { ListRow, SectionCard } from '../../common';
import { DateField } from '../../form';
import { useDeleteBullpen } from '../useDeleteBullpen';

interface BullpenActionsCardProps {
    session: BullpenSession;
}

export function BullpenActionsCard({ session }: BullpenActionsCardProps): ReactNode {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const deleteBullpen = useDeleteBullpen();
    const { id: sessionId, pitcherId } = session;

    function reopenBullpen(): void {
        dispatch(editBullpen({ sessionId, status: 'active' }));
        router.replace(`/bullpen/${sessionId}/live`);
    }

    return (
        <SectionCard>
            <DateField label="Thrown on" value={session.date} onChange={(date) => dispatch(editBullpen({ sessionId, date }))} />
            <View>
                <ListRow title="His analytics" icon="chart-line" onPress={() => router.push(`/pitcher/${pitcherId}`)} />
                <ListRow
                    title="His availability"
                    icon="calendar-check-outline"
                    onPress={() => router.push(`/availability?pitcherId=${pitcherId}`)}
                />
                <ListRow
                    title={session.status === 'active' ? 'Resume bullpen' : 'Reopen bullpen'}
                    icon="play-outline"
                    onPress={reopenBullpen}
                    testID="reopen-bullpen-button"
                />
                <ListRow
                    title="Delete bullpen"
                    icon="trash-can-outline"
                    isDestructive
                    trailing={null}
                    onPress={() => deleteBullpen(session, goBack)}
                    testID="delete-bullpen-button"
                />
            </View>
        </SectionCard>
    );
}
