import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { MAX_NOTE_LENGTH } from '../../domain/model';
import { noteFormSchema, type NoteInput } from '../../domain/scouting';
import { useAppDispatch } from '../../hooks/useStore';
import { saveNote } from '../../state/scoutingNotes/scoutingNoteThunks';
import { FormSheet, TextField } from '../form';

interface NoteFormSheetProps {
    note: NoteInput;
    hitterName: string;
    onClose: () => void;
}

export function NoteFormSheet({ note, hitterName, onClose }: NoteFormSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const { control, formState, handleSubmit } = useForm({
        defaultValues: { text: note.text },
        resolver: zodResolver(noteFormSchema),
    });
    const characterCount = useWatch({ control, name: 'text' }).length;

    function submitNote({ text }: Pick<NoteInput, 'text'>): void {
        dispatch(saveNote({ ...note, text }));
        onClose();
    }

    return (
        <FormSheet
            title={note.id ? 'Edit note' : 'New note'}
            subtitle={hitterName}
            isDirty={formState.isDirty}
            onSubmit={handleSubmit(submitNote)}
            onClose={onClose}
            testID="note-form"
        >
            <TextField
                control={control}
                name="text"
                label="Note"
                placeholder="Stance, timing, speed, what got him out"
                hint={`${characterCount} / ${MAX_NOTE_LENGTH}`}
                autoFocus
                multiline
                testID="note-input"
            />
        </FormSheet>
    );
}
