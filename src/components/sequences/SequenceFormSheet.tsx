import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { findRecord } from '../../domain/database';
import { PITCH_TYPES } from '../../domain/model';
import { listAllowedPitchTypes } from '../../domain/pitches';
import { resolveBatterSide } from '../../domain/players';
import { createSequenceDraftSchema, describeSequenceOwners, type SequenceDraft } from '../../domain/sequences';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { saveSequence } from '../../state/pitchSequences/pitchSequenceThunks';
import { FormSheet, TextField } from '../form';
import { CallsEditor } from './CallsEditor';
import { SequenceOwnerFields } from './SequenceOwnerFields';

interface SequenceFormSheetProps {
    /** Must name a pitcher, a hitter or both. With an `id`, saving replaces that sequence. */
    initialValues: SequenceDraft;
    onClose: () => void;
}

export function SequenceFormSheet({ initialValues, onClose }: SequenceFormSheetProps): ReactNode {
    const database = useDatabase();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { control, formState, handleSubmit, setValue, trigger } = useForm<SequenceDraft>({
        defaultValues: initialValues,
        resolver: zodResolver(createSequenceDraftSchema(database.pitchers)),
    });
    const [pitcherId, hitterId] = useWatch({ control, name: ['pitcherId', 'hitterId'] });
    const { field: callsField, fieldState: callsState } = useController({ control, name: 'calls' });
    const pitcher = findRecord(database.pitchers, pitcherId);
    const hitter = findRecord(database.hitters, hitterId);

    function changeOwner(field: 'pitcherId' | 'hitterId', playerId: string | null): void {
        setValue(field, playerId, { shouldDirty: true });
        if (callsField.value.length > 0) void trigger('calls');
    }

    function submitDraft(draft: SequenceDraft): void {
        dispatch(saveSequence(draft));
        showToast({ message: 'Sequence saved' });
        onClose();
    }

    return (
        <FormSheet
            title={initialValues.id ? 'Edit sequence' : 'New sequence'}
            subtitle={describeSequenceOwners(database, { pitcherId, hitterId })}
            isDirty={formState.isDirty}
            onSubmit={handleSubmit(submitDraft)}
            onClose={onClose}
            testID="sequence-form"
        >
            <TextField control={control} name="name" label="Name" testID="sequence-name-input" />
            <CallsEditor
                calls={callsField.value}
                types={listAllowedPitchTypes(pitcher?.arsenal ?? PITCH_TYPES)}
                batterSide={resolveBatterSide(hitter?.bats ?? 'R', pitcher?.throws ?? 'R')}
                error={callsState.error?.message}
                onChange={callsField.onChange}
            />
            <SequenceOwnerFields pitcher={pitcher} hitter={hitter} onChange={changeOwner} />
        </FormSheet>
    );
}
