import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { findRecord } from '../../../domain/database';
import { sortRestRules, type RuleSet } from '../../../domain/rest';
import { useConfirm } from '../../../hooks/useConfirm';
import { useAppDispatch, useDatabase } from '../../../hooks/useStore';
import { useToast } from '../../../hooks/useToast';
import { deleteRuleSet, saveRuleSet } from '../../../state/rest/restThunks';
import { changeSettings } from '../../../state/settings/settingsThunks';
import { AppButton } from '../../common';
import { FormSheet, TextField } from '../../form';
import { LeagueLimitFields } from './LeagueLimitFields';
import { RestRuleFields } from './RestRuleFields';
import { createRuleSetFormValues, ruleSetFormSchema } from './ruleSetForm';

interface RuleSetFormSheetProps {
    /** The default rules and a stored rule set are edited in place. A preset is saved as a copy. */
    ruleSet: RuleSet;
    onClose: () => void;
}

export function RuleSetFormSheet({ ruleSet, onClose }: RuleSetFormSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const { restRuleSets, pitchers } = useDatabase();
    const confirm = useConfirm();
    const showToast = useToast();
    const isDefault = ruleSet.id === null;
    const storedId = findRecord(restRuleSets, ruleSet.id)?.id ?? null;
    const isCopy = !isDefault && storedId === null;
    const { control, setValue, handleSubmit, formState } = useForm({
        resolver: zodResolver(ruleSetFormSchema),
        defaultValues: createRuleSetFormValues(isCopy ? { ...ruleSet, name: `${ruleSet.name} copy` } : ruleSet),
    });

    const submitForm = handleSubmit((values) => {
        if (isDefault) dispatch(changeSettings({ restRules: sortRestRules(values.restRules) }));
        else dispatch(saveRuleSet({ ...values, id: storedId }));
        onClose();
        if (isCopy) showToast({ message: 'Saved. Choose it for a pitcher to use it.' });
    });

    async function deleteStoredRuleSet(ruleSetId: string): Promise<void> {
        const names = pitchers.filter(({ restRuleSetId }) => restRuleSetId === ruleSetId).map(({ name }) => name);
        const isConfirmed = await confirm({
            title: `Delete “${ruleSet.name}”?`,
            message:
                names.length > 0
                    ? `${names.join(', ')} will follow the default rules, which may change who is available.`
                    : 'No pitcher uses these rules.',
            confirmLabel: 'Delete rules',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        onClose();
        dispatch(deleteRuleSet(ruleSetId));
    }

    return (
        <FormSheet
            title={isCopy ? `Copy ${ruleSet.name}` : ruleSet.name}
            isDirty={formState.isDirty}
            onSubmit={submitForm}
            onClose={onClose}
        >
            {!isDefault && <TextField control={control} name="name" label="Name" testID="rule-set-name-input" />}
            <RestRuleFields control={control} isResettable={isDefault} />
            {!isDefault && <LeagueLimitFields control={control} setValue={setValue} />}
            {storedId && (
                <AppButton
                    label="Delete rules"
                    mode="text"
                    isDestructive
                    onPress={() => deleteStoredRuleSet(storedId)}
                    testID="delete-rule-set-button"
                />
            )}
        </FormSheet>
    );
}
