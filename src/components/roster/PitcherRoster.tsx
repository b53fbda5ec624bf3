import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Pitcher } from '../../domain/model';
import { useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { EmptyRoster } from './EmptyRoster';
import { PitcherCard } from './PitcherCard';
import { PitcherFormSheet } from './PitcherFormSheet';
import { PlayerList } from './PlayerList';
import { useAddFormParam } from './useAddFormParam';

function isPitcherArchived({ active }: Pitcher): boolean {
    return !active;
}

export function PitcherRoster(): ReactNode {
    const router = useRouter();
    const showToast = useToast();
    const { pitchers, games } = useDatabase();
    const { isAddFormOpen, closeAddForm } = useAddFormParam();
    const [editedPitcher, setEditedPitcher] = useState<Pitcher | null>(null);

    function announceAddition(): void {
        const firstGameAction = { label: 'Start a game', onPress: () => router.push('/game/new') };
        showToast({ message: 'Pitcher added', action: games.length === 0 ? firstGameAction : undefined });
    }

    return (
        <>
            {pitchers.length === 0 ? (
                <EmptyRoster
                    playerKind="pitcher"
                    icon="baseball"
                    title="No pitchers yet"
                    message="Add a pitcher and the pitches he throws. Every suggested call comes from that arsenal."
                />
            ) : (
                <PlayerList
                    playerKind="pitcher"
                    players={pitchers}
                    isArchived={isPitcherArchived}
                    renderCard={(pitcher) => <PitcherCard pitcher={pitcher} onEdit={() => setEditedPitcher(pitcher)} />}
                />
            )}
            {isAddFormOpen && <PitcherFormSheet onSaved={announceAddition} onClose={closeAddForm} />}
            {editedPitcher && <PitcherFormSheet pitcher={editedPitcher} onClose={() => setEditedPitcher(null)} />}
        </>
    );
}
