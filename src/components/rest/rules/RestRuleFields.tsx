import type { ReactNode } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DEFAULT_REST_RULES } from '../../../domain/model';
import { AppButton, IconAction, Row } from '../../common';
import { FieldFrame, TextField } from '../../form';
import { formatRestRules, type RuleSetFormOutput, type RuleSetFormValues } from './ruleSetForm';

interface RestRuleFieldsProps {
    control: Control<RuleSetFormValues, unknown, RuleSetFormOutput>;
    /** Offers to restore the app's standard rules. */
    isResettable: boolean;
}

export function RestRuleFields({ control, isResettable }: RestRuleFieldsProps): ReactNode {
    const { fields, append, remove, replace } = useFieldArray({ control, name: 'restRules' });
    const error = useFormState({ control }).errors.restRules;
    return (
        <FieldFrame label="Days of rest, by pitches in one day" error={error?.message ?? error?.root?.message}>
            {fields.map(({ id }, index) => (
                <Row key={id} style={styles.rule}>
                    <TextField
                        control={control}
                        name={`restRules.${index}.minPitches`}
                        label="From pitches"
                        inputMode="numeric"
                        style={styles.fill}
                        testID={`min-pitches-${index}`}
                    />
                    <TextField
                        control={control}
                        name={`restRules.${index}.restDays`}
                        label="Rest days"
                        inputMode="numeric"
                        style={styles.fill}
                        testID={`rest-days-${index}`}
                    />
                    <Row style={styles.action}>
                        <IconAction icon="close" label={`Remove rule ${index + 1}`} onPress={() => remove(index)} />
                    </Row>
                </Row>
            ))}
            <Row wraps>
                <AppButton
                    label="Add rule"
                    icon="plus"
                    mode="text"
                    onPress={() => append({ minPitches: '', restDays: '' })}
                    testID="add-rule-button"
                />
                {isResettable && (
                    <AppButton label="Reset to standard" mode="text" onPress={() => replace(formatRestRules(DEFAULT_REST_RULES))} />
                )}
            </Row>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    rule: { alignItems: 'flex-start', marginTop: 4 },
    fill: { flex: 1 },
    action: { height: 56 },
});
