import type { ReactNode } from 'react';
import type { BullpenSession } from '../../domain/model';
import { useAppDispatch } from '../../hooks/useStore';
import { editBullpen } from '../../state/bullpens/bullpenThunks';
import { NotesCard } from '../form';

interface BullpenNotesCardProps {
    session: BullpenSession;
}

export function BullpenNotesCard({ session }: BullpenNotesCardProps): ReactNode {
    const dispatch = useAppDispatch();
    return (
        <NotesCard
            key={session.id}
            initialNotes={session.notes}
            placeholder="Cues that worked, homework, how the arm felt"
            onChange={(notes) => dispatch(editBullpen({ sessionId: session.id, notes }))}
        />
    );
}
