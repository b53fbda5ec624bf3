import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppButton, EmptyState, getPageStyle, type IconName } from '../common';
import { ROSTER_IMPORT_HREFS, type PlayerKind } from './rosterRoutes';

interface EmptyRosterProps {
    playerKind: PlayerKind;
    icon: IconName;
    title: string;
    message: string;
}

/** The screen's FAB is the primary action of this empty state. */
export function EmptyRoster({ playerKind, ...emptyStateProps }: EmptyRosterProps): ReactNode {
    const router = useRouter();
    return (
        <ScrollView contentContainerStyle={getPageStyle({ hasFab: true })}>
            <EmptyState {...emptyStateProps}>
                <AppButton
                    label="Paste or import a roster"
                    mode="text"
                    icon="tray-arrow-down"
                    onPress={() => router.push(ROSTER_IMPORT_HREFS[playerKind])}
                />
            </EmptyState>
        </ScrollView>
    );
}
