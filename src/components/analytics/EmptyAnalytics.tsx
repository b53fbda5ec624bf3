import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { AppButton, EmptyState } from '../common';

interface EmptyAnalyticsProps {
    pitcherId: string;
}

export function EmptyAnalytics({ pitcherId }: EmptyAnalyticsProps): ReactNode {
    const router = useRouter();
    return (
        <EmptyState
            icon="chart-line"
            title="Track a game or bullpen to see analytics"
            message="His strike %, velocity and pitch patterns start with the first outing."
            action={{ label: 'New game', onPress: () => router.push(`/game/new?pitcherId=${pitcherId}`) }}
        >
            <AppButton label="New bullpen" mode="text" onPress={() => router.push(`/bullpen/new?pitcherId=${pitcherId}`)} />
        </EmptyState>
    );
}
