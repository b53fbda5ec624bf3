import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { useBackupExport } from '../backup/useBackupExport';
import { AppButton, AppText, EmptyState, Screen } from '../common';

interface RenderErrorScreenProps {
    error: Error;
    retry: () => void;
    /** Set when the navigator itself is unmounted, so that there is no screen to go back to. */
    isRoot?: boolean;
}

/** Replaces a screen that threw while rendering. */
export function RenderErrorScreen({ error, retry, isRoot }: RenderErrorScreenProps): ReactNode {
    const hasUnsavedChanges = useAppSelector((state) => state.persistence.hasUnsavedChanges);
    const isLoaded = useAppSelector((state) => state.persistence.loadStatus === 'ready');
    const { exportBackup, isExporting } = useBackupExport();
    const dataStatus = hasUnsavedChanges
        ? 'Your pitches are still here, but some aren’t saved yet, so keep the app open.'
        : 'Every pitch you entered is saved.';
    return (
        <Screen title="Moundside" isTabRoot={isRoot}>
            <EmptyState
                icon="alert-circle-outline"
                title="This screen ran into a problem"
                message={dataStatus}
                action={{ label: 'Try again', onPress: retry, testID: 'render-error-retry-button' }}
            >
                {isLoaded && <AppButton label="Export a backup" mode="text" onPress={exportBackup} isBusy={isExporting} />}
                <AppText variant="caption" tone="muted" align="center" selectable>
                    Details: {error.message}
                </AppText>
            </EmptyState>
        </Screen>
    );
}
