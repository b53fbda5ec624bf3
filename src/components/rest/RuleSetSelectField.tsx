import { useState, type ReactNode } from 'react';
import { getRuleSet, summarizeRuleSet, type RuleSet } from '../../domain/rest';
import { useDatabase } from '../../hooks/useStore';
import { SelectField } from '../form';
import { RuleSetPickerSheet } from './RuleSetPickerSheet';

interface RuleSetSelectFieldProps {
    /** Null selects the default rules. */
    value: string | null;
    /** `ruleSet.dailyMaxPitches` is the value to offer as his pitch limit. */
    onChange: (ruleSetId: string | null, ruleSet: RuleSet) => void;
}

export function RuleSetSelectField({ value, onChange }: RuleSetSelectFieldProps): ReactNode {
    const selectedRuleSet = getRuleSet(useDatabase(), value);
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectField
                label="Rest rules"
                value={selectedRuleSet.name}
                hint={summarizeRuleSet(selectedRuleSet)}
                onPress={() => setIsOpen(true)}
                testID="rule-set-select"
            />
            {isOpen && (
                <RuleSetPickerSheet
                    title="Rest rules"
                    selectedId={selectedRuleSet.id}
                    onSelect={(ruleSet) => onChange(ruleSet.id, ruleSet)}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
