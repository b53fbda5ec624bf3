import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDebouncedSave } from '../../hooks/useDebouncedSave';
import { SectionCard } from '../common';
import { TextField } from './TextField';

interface NotesCardProps {
    initialNotes: string;
    placeholder: string;
    /** Debounced, because a save rewrites the whole collection of games or bullpens. */
    onChange: (notes: string) => void;
}

/** The free-text notes of an outing, saved as they are typed. */
export function NotesCard({ initialNotes, placeholder, onChange }: NotesCardProps): ReactNode {
    const { control } = useForm({ defaultValues: { notes: initialNotes } });
    const saveNotes = useDebouncedSave(onChange);
    return (
        <SectionCard title="Notes" subtitle="Saved as you type">
            <TextField
                control={control}
                name="notes"
                label="Your notes"
                placeholder={placeholder}
                multiline
                onChangeText={saveNotes}
                onBlur={saveNotes.flush}
                testID="notes-input"
            />
        </SectionCard>
    );
}
