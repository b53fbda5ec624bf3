import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet, TextField } from '../form';

interface PasteRosterSheetProps {
    initialText: string;
    onSubmit: (text: string) => void;
    onClose: () => void;
}

const pasteSchema = z.object({ text: z.string().regex(/\S/, 'Paste or type at least one player') });

export function PasteRosterSheet({ initialText, onSubmit, onClose }: PasteRosterSheetProps): ReactNode {
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(pasteSchema),
        defaultValues: { text: initialText },
    });
    const submitText = handleSubmit(({ text }) => {
        onClose();
        onSubmit(text);
    });
    return (
        <FormSheet title="Paste a roster" submitLabel="Preview" isDirty={formState.isDirty} onSubmit={submitText} onClose={onClose}>
            <TextField
                control={control}
                name="text"
                label="Players"
                placeholder={'12 Sam Lee L\n7 Eli Park R'}
                hint="One a line: number, name, then L, R or S. The number and the side are optional."
                multiline
                autoFocus
                autoCorrect={false}
                autoCapitalize="words"
                testID="import-paste-input"
            />
        </FormSheet>
    );
}
