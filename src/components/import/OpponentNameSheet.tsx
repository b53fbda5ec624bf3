import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { nameSchema } from '../../domain/model';
import { filterByQuery, listOpponentNames } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { ChoiceChips } from '../common';
import { FormSheet, TextField } from '../form';

interface OpponentNameSheetProps {
    initialName: string;
    onSave: (name: string) => void;
    onClose: () => void;
}

const MAX_SUGGESTION_COUNT = 8;
const opponentSchema = z.object({ name: nameSchema });

export function OpponentNameSheet({ initialName, onSave, onClose }: OpponentNameSheetProps): ReactNode {
    const knownNames = listOpponentNames(useDatabase());
    const { control, handleSubmit, setValue, formState } = useForm({
        resolver: zodResolver(opponentSchema),
        defaultValues: { name: initialName },
    });
    const typedName = useWatch({ control, name: 'name' });
    const suggestions = filterByQuery(knownNames, formState.isDirty ? typedName : '', (name) => name).slice(
        0,
        MAX_SUGGESTION_COUNT
    );
    const saveName = handleSubmit(({ name }) => {
        onClose();
        onSave(name);
    });
    return (
        <FormSheet title="Name the opponent" isDirty={formState.isDirty} onSubmit={saveName} onClose={onClose}>
            <TextField
                control={control}
                name="name"
                label="Team name"
                autoCapitalize="words"
                autoFocus={initialName === ''}
                onSubmitEditing={() => saveName()}
            />
            {suggestions.length > 0 && (
                <ChoiceChips
                    label="Known opponents"
                    options={suggestions.map((name) => ({ value: name, label: name }))}
                    value={typedName}
                    onChange={(name) => setValue('name', name, { shouldDirty: true, shouldValidate: true })}
                />
            )}
        </FormSheet>
    );
}
