import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { gameSchema } from '../../domain/model';
import { isOpponentMerge } from '../../domain/roster';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { saveOpponentName } from '../../state/roster/rosterThunks';
import { FormSheet, TextField } from '../form';

interface RenameOpponentSheetProps {
    teamName: string;
    onClose: () => void;
}

const opponentFormSchema = gameSchema.pick({ opponent: true });

export function RenameOpponentSheet({ teamName, onClose }: RenameOpponentSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const confirm = useConfirm();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(opponentFormSchema),
        defaultValues: { opponent: teamName },
    });
    const submitForm = handleSubmit(async ({ opponent: newName }) => {
        const question = {
            title: `Combine ${teamName} with ${newName}?`,
            message: 'Their hitters and games will be listed as one team. This can’t be undone.',
            confirmLabel: 'Combine teams',
        };
        if (isOpponentMerge(database, { teamName, newName }) && !(await confirm(question))) return;
        dispatch(saveOpponentName({ teamName, newName }));
        onClose();
    });
    return (
        <FormSheet title="Rename team" isDirty={formState.isDirty} onSubmit={submitForm} onClose={onClose}>
            <TextField
                control={control}
                name="opponent"
                label="Team name"
                hint="Changes it on their hitters and games"
                autoCapitalize="words"
            />
        </FormSheet>
    );
}
