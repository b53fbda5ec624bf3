import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { findRecord } from '../../../domain/database';
import { formatPlayerName, listActivePitchers } from '../../../domain/players';
import { getRuleSet } from '../../../domain/rest';
import { useDatabase } from '../../../hooks/useStore';
import { ListRow, SectionCard } from '../../common';
import { RuleSetPickerSheet } from '../RuleSetPickerSheet';
import { useAssignRuleSet } from '../useAssignRuleSet';

export function PitcherRulesCard(): ReactNode {
    const database = useDatabase();
    const assignRuleSet = useAssignRuleSet();
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const pitchers = listActivePitchers(database.pitchers);
    const selectedPitcher = findRecord(database.pitchers, selectedId);
    if (pitchers.length === 0) return null;
    return (
        <SectionCard title="Each pitcher’s rules" subtitle="Tap a pitcher to choose for his age and league">
            <View>
                {pitchers.map((pitcher) => (
                    <ListRow
                        key={pitcher.id}
                        title={formatPlayerName(pitcher)}
                        description={`${getRuleSet(database, pitcher.restRuleSetId).name} · limit ${pitcher.pitchLimit}`}
                        onPress={() => setSelectedId(pitcher.id)}
                        testID="pitcher-rules-row"
                    />
                ))}
            </View>
            {selectedPitcher && (
                <RuleSetPickerSheet
                    title={selectedPitcher.name}
                    selectedId={selectedPitcher.restRuleSetId}
                    onSelect={(ruleSet) => assignRuleSet([selectedPitcher], ruleSet)}
                    onClose={() => setSelectedId(null)}
                />
            )}
        </SectionCard>
    );
}
