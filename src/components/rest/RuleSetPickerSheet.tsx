import type { ReactNode } from 'react';
import { getRuleSet, listRuleSets, summarizeRuleSet, type RuleSet } from '../../domain/rest';
import { useDatabase } from '../../hooks/useStore';
import { PickerSheet } from '../common';

interface RuleSetPickerSheetProps {
    title: string;
    /** Null selects the default rules. */
    selectedId: string | null;
    onSelect: (ruleSet: RuleSet) => void;
    onClose: () => void;
}

export const RULE_BOOK_NOTE = 'Rules change. Check your league’s current book.';

export function RuleSetPickerSheet({ selectedId, onSelect, ...sheetProps }: RuleSetPickerSheetProps): ReactNode {
    const database = useDatabase();
    return (
        <PickerSheet
            {...sheetProps}
            subtitle={RULE_BOOK_NOTE}
            options={listRuleSets(database).map((ruleSet) => ({
                id: ruleSet.id ?? '',
                title: ruleSet.name,
                description: summarizeRuleSet(ruleSet),
            }))}
            selectedId={selectedId ?? ''}
            onSelect={(optionId) => onSelect(getRuleSet(database, optionId))}
        />
    );
}
