import { useState, type ReactNode } from 'react';
import { sortByName } from '../../../domain/players';
import { getRuleSet, type RuleSet } from '../../../domain/rest';
import { useDatabase } from '../../../hooks/useStore';
import { Columns, Screen, SectionCard } from '../../common';
import { ApplyRuleSetButton } from './ApplyRuleSetButton';
import { PitcherRulesCard } from './PitcherRulesCard';
import { PresetsCard } from './PresetsCard';
import { RuleSetDetails } from './RuleSetDetails';
import { RuleSetFormSheet } from './RuleSetFormSheet';

export function RestRulesScreen(): ReactNode {
    const database = useDatabase();
    const [editedRuleSet, setEditedRuleSet] = useState<RuleSet | null>(null);
    const editableRuleSets = [getRuleSet(database, null), ...sortByName(database.restRuleSets)];
    return (
        <Screen title="Rest Rules" width="wide">
            <Columns
                first={
                    <>
                        {editableRuleSets.map((ruleSet) => (
                            <SectionCard
                                key={ruleSet.id}
                                title={ruleSet.name}
                                subtitle={
                                    ruleSet.id === null
                                        ? 'Rest after a day’s game and bullpen pitches, unless you choose other rules for a pitcher'
                                        : 'Your rules'
                                }
                                action={{
                                    icon: 'pencil-outline',
                                    label: `Edit ${ruleSet.name}`,
                                    onPress: () => setEditedRuleSet(ruleSet),
                                }}
                                testID="rule-set-card"
                            >
                                <RuleSetDetails ruleSet={ruleSet} />
                                <ApplyRuleSetButton ruleSet={ruleSet} />
                            </SectionCard>
                        ))}
                        <PresetsCard onCopy={setEditedRuleSet} />
                    </>
                }
                second={<PitcherRulesCard />}
            />
            {editedRuleSet && <RuleSetFormSheet ruleSet={editedRuleSet} onClose={() => setEditedRuleSet(null)} />}
        </Screen>
    );
}
