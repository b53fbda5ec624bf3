import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppButton, EmptyState, getPageStyle, type IconName } from '../common';

interface EmptyRosterProps {
    icon: IconName;
    title: string;
    message: string;
}

/** The screen's FAB is the primary action of this empty state. */
export function EmptyRoster(emptyStateProps: EmptyRosterProps): ReactNode {
    const router = useRouter();
    return (
        <ScrollView contentContainerStyle={getPageStyle({ hasFab: true })}>
            <EmptyState {...emptyStateProps}>
                <AppButton
                    label="Paste or import a roster"
                    mode="text"
                    icon="tray-arrow-down"
                    onPress={() => router.push('/import')}
                />
            </EmptyState>
        </ScrollView>
    );
}
