import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { SectionCard } from '../common';
import { TextField } from './TextField';

interface NotesCardProps {
    initialNotes: string;
    placeholder: string;
    /** Called on every keystroke. */
    onChange: (notes: string) => void;
}

/** The free-text notes of an outing, saved as they are typed. */
export function NotesCard({ initialNotes, placeholder, onChange }: NotesCardProps): ReactNode {
    const { control } = useForm({ defaultValues: { notes: initialNotes } });
    return (
        <SectionCard title="Notes" subtitle="Saved as you type">
            <TextField
                control={control}
                name="notes"
                label="Your notes"
                placeholder={placeholder}
                multiline
                onChangeText={onChange}
                testID="notes-input"
            />
        </SectionCard>
    );
}
