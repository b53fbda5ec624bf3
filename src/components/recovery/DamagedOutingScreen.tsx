import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useGoBack } from '../../hooks/useGoBack';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { deleteBullpen } from '../../state/bullpens/bullpenThunks';
import { deleteGame } from '../../state/games/gameThunks';
import { reloadDamagedOutings } from '../../state/persistence/persistenceThunks';
import { BackupImportRow } from '../backup/BackupImportRow';
import { EmptyState, ListRow, MissingRecordScreen, Screen, SectionCard } from '../common';
import { findDamagedOuting, type DamagedOuting } from './damagedOutings';
import { RawDataRow } from './RawDataRow';

interface DamagedOutingScreenProps {
    outingId: string;
}

export function DamagedOutingScreen({ outingId }: DamagedOutingScreenProps): ReactNode {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const showToast = useToast();
    const goBack = useGoBack();
    const outing = findDamagedOuting(useDatabase(), outingId);
    if (!outing) return <MissingRecordScreen recordLabel="outing" />;

    async function retryRead(): Promise<void> {
        const damagedOutingIds = await dispatch(reloadDamagedOutings());
        if (damagedOutingIds.includes(outingId)) showToast({ message: 'It still can’t be read.' });
    }

    async function deleteOuting({ kind, description }: DamagedOuting): Promise<void> {
        const isConfirmed = await confirm({
            title: `Delete this ${kind}?`,
            message: `This removes ${description} with its unreadable pitches, and can’t be undone.`,
            confirmLabel: `Delete ${kind}`,
            isDestructive: true,
        });
        if (!isConfirmed) return;
        goBack();
        dispatch(kind === 'game' ? deleteGame(outingId) : deleteBullpen(outingId));
    }

    return (
        <Screen title="Recovery">
            <EmptyState
                icon="file-alert-outline"
                title={`This ${outing.kind} didn’t open`}
                message={`The pitches of ${outing.description} can’t be read, so they don’t count toward rest days. Nothing has been changed or deleted.`}
                action={{ label: 'Try again', onPress: retryRead, testID: 'recovery-retry-button' }}
            />
            <SectionCard title="If it still won’t open">
                <ListRow
                    icon="calendar-clock-outline"
                    title="Enter the pitch count by hand"
                    description="On the availability board, to keep rest days right"
                    onPress={() => router.push('/availability')}
                />
                <RawDataRow />
                <BackupImportRow />
                <ListRow
                    icon="delete-outline"
                    title={`Delete this ${outing.kind}`}
                    isDestructive
                    onPress={() => deleteOuting(outing)}
                    testID="damaged-outing-delete-button"
                />
            </SectionCard>
        </Screen>
    );
}
