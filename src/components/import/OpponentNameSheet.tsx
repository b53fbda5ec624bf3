import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { nameSchema } from '../../domain/model';
import { listOpponentNames } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { FormSheet, SuggestionField } from '../form';

interface OpponentNameSheetProps {
    initialName: string;
    onSave: (name: string) => void;
    onClose: () => void;
}

const opponentSchema = z.object({ name: nameSchema });

export function OpponentNameSheet({ initialName, onSave, onClose }: OpponentNameSheetProps): ReactNode {
    const knownNames = listOpponentNames(useDatabase());
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(opponentSchema),
        defaultValues: { name: initialName },
    });
    const saveName = handleSubmit(({ name }) => {
        onClose();
        onSave(name);
    });
    return (
        <FormSheet title="Name the opponent" isDirty={formState.isDirty} onSubmit={saveName} onClose={onClose}>
            <SuggestionField
                control={control}
                name="name"
                label="Team name"
                suggestions={knownNames}
                testID="import-opponent-input"
            />
        </FormSheet>
    );
}
