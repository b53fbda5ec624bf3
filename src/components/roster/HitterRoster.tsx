import { useState, type ReactNode } from 'react';
import type { Hitter } from '../../domain/model';
import { useDatabase } from '../../hooks/useStore';
import { MergeHitterSheet } from '../playerRemoval';
import { EmptyRoster } from './EmptyRoster';
import { HitterCard } from './HitterCard';
import { HitterFormSheet } from './HitterFormSheet';
import { OpponentMenuButton } from './OpponentMenuButton';
import { PlayerList } from './PlayerList';
import { useAddFormParam } from './useAddFormParam';

function isHitterArchived({ archived }: Hitter): boolean {
    return archived;
}

export function HitterRoster(): ReactNode {
    const { hitters } = useDatabase();
    const { isAddFormOpen, closeAddForm } = useAddFormParam();
    const [editedHitter, setEditedHitter] = useState<Hitter | null>(null);
    const [mergedHitterId, setMergedHitterId] = useState<string | null>(null);
    return (
        <>
            {hitters.length === 0 ? (
                <EmptyRoster
                    icon="baseball-bat"
                    title="No opponent hitters yet"
                    message="Hitters appear here as you chart games. Add them now to keep scouting notes before you play."
                />
            ) : (
                <PlayerList
                    playerKind="hitter"
                    players={hitters}
                    isArchived={isHitterArchived}
                    renderCard={(hitter) => (
                        <HitterCard
                            hitter={hitter}
                            onEdit={() => setEditedHitter(hitter)}
                            onMerge={() => setMergedHitterId(hitter.id)}
                        />
                    )}
                    renderTeamAction={(teamName) => <OpponentMenuButton teamName={teamName} />}
                />
            )}
            {isAddFormOpen && <HitterFormSheet onClose={closeAddForm} />}
            {editedHitter && <HitterFormSheet hitter={editedHitter} onClose={() => setEditedHitter(null)} />}
            {mergedHitterId !== null && <MergeHitterSheet hitterId={mergedHitterId} onClose={() => setMergedHitterId(null)} />}
        </>
    );
}
