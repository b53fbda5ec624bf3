import { useState, type ReactNode } from 'react';
import { getRuleSet, listRuleSets, summarizeRuleSet, type RuleSet } from '../../domain/rest';
import { useAppSelector } from '../../hooks/useStore';
import { PickerSheet } from '../common';
import { SelectField } from '../form';

interface RuleSetSelectFieldProps {
    /** Null selects the default rules. */
    value: string | null;
    /** `ruleSet.dailyMaxPitches` is the value to offer as his pitch limit. */
    onChange: (ruleSetId: string | null, ruleSet: RuleSet) => void;
}

export function RuleSetSelectField({ value, onChange }: RuleSetSelectFieldProps): ReactNode {
    const restRuleSets = useAppSelector((state) => state.restRuleSets);
    const settings = useAppSelector((state) => state.settings);
    const [isOpen, setIsOpen] = useState(false);
    const source = { restRuleSets, settings };
    const selectedRuleSet = getRuleSet(source, value);

    function selectRuleSet(optionId: string): void {
        const ruleSet = getRuleSet(source, optionId);
        onChange(ruleSet.id, ruleSet);
    }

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
                <PickerSheet
                    title="Rest rules"
                    subtitle="Rules change. Check your league's current book."
                    options={listRuleSets(source).map((ruleSet) => ({
                        id: ruleSet.id ?? '',
                        title: ruleSet.name,
                        description: summarizeRuleSet(ruleSet),
                    }))}
                    selectedId={selectedRuleSet.id ?? ''}
                    onSelect={selectRuleSet}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
