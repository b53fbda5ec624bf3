import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../src/components/common';
import { FooterSlot } from '../../src/components/shell/FooterSlot';

export default function HomeRoute(): ReactNode {
    const router = useRouter();
    return (
        <Screen title="Moundside" isTabRoot>
            <EmptyState
                icon="baseball"
                title="Welcome to Moundside"
                message="Chart a game and get the next pitch suggested."
                action={{ label: 'Add your first pitcher', onPress: () => router.navigate('/roster/pitchers') }}
            >
                <FooterSlot />
            </EmptyState>
        </Screen>
    );
}
