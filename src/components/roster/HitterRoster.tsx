import { useState, type ReactNode } from 'react';
import type { Hitter } from '../../domain/model';
import { useDatabase } from '../../hooks/useStore';
import { MergeHitterSheet } from '../playerRemoval/MergeHitterSheet';
import { EmptyRoster } from './EmptyRoster';
import { HitterCard } from './HitterCard';
import { HitterFormSheet } from './HitterFormSheet';
import { OpponentMenuButton } from './OpponentMenuButton';
import { PlayerList } from './PlayerList';
import { RenameOpponentSheet } from './RenameOpponentSheet';
import { useAddFormParam } from './useAddFormParam';

type OpenSheet = { kind: 'edit' | 'merge'; hitter: Hitter } | { kind: 'addToTeam' | 'renameTeam'; teamName: string };

function isHitterArchived({ archived }: Hitter): boolean {
    return archived;
}

export function HitterRoster(): ReactNode {
    const { hitters } = useDatabase();
    const { isAddFormOpen, closeAddForm } = useAddFormParam();
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const closeSheet = (): void => setSheet(null);
    return (
        <>
            {hitters.length === 0 ? (
                <EmptyRoster
                    playerKind="hitter"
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
                            onEdit={() => setSheet({ kind: 'edit', hitter })}
                            onMerge={() => setSheet({ kind: 'merge', hitter })}
                        />
                    )}
                    renderTeamAction={(teamName) => (
                        <OpponentMenuButton
                            teamName={teamName}
                            onAddHitter={() => setSheet({ kind: 'addToTeam', teamName })}
                            onRename={() => setSheet({ kind: 'renameTeam', teamName })}
                        />
                    )}
                />
            )}
            {isAddFormOpen && <HitterFormSheet onClose={closeAddForm} />}
            {sheet?.kind === 'addToTeam' && <HitterFormSheet teamName={sheet.teamName} onClose={closeSheet} />}
            {sheet?.kind === 'edit' && <HitterFormSheet hitter={sheet.hitter} onClose={closeSheet} />}
            {sheet?.kind === 'merge' && <MergeHitterSheet hitterId={sheet.hitter.id} onClose={closeSheet} />}
            {sheet?.kind === 'renameTeam' && <RenameOpponentSheet teamName={sheet.teamName} onClose={closeSheet} />}
        </>
    );
}
