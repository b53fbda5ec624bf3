import { useState, type ReactNode } from 'react';
import { RULE_SET_PRESETS, type RuleSet } from '../../../domain/rest';
import { useDatabase } from '../../../hooks/useStore';
import { AppButton, ChoiceChips, SectionCard, SegmentedChoice } from '../../common';
import { FieldFrame } from '../../form';
import { RULE_BOOK_NOTE } from '../RuleSetPickerSheet';
import { ApplyRuleSetButton } from './ApplyRuleSetButton';
import { RuleSetDetails } from './RuleSetDetails';

interface PresetsCardProps {
    onCopy: (ruleSet: RuleSet) => void;
}

const LEAGUE_OPTIONS = [...new Set(RULE_SET_PRESETS.map(({ league }) => league))].map((league) => ({
    value: league,
    label: league,
}));

/** Shows one preset at a time, chosen by league and age. */
export function PresetsCard({ onCopy }: PresetsCardProps): ReactNode {
    const { pitchers } = useDatabase();
    const presetInUse = RULE_SET_PRESETS.find(({ ruleSet }) =>
        pitchers.some(({ active, restRuleSetId }) => active && restRuleSetId === ruleSet.id)
    );
    const [league, setLeague] = useState(presetInUse?.league ?? 'Pitch Smart');
    const [ages, setAges] = useState(presetInUse?.ages ?? '11-12');
    const presets = RULE_SET_PRESETS.filter((candidate) => candidate.league === league);
    const preset = presets.find((candidate) => candidate.ages === ages) ?? presets[0];
    return (
        <SectionCard title="League presets" subtitle={RULE_BOOK_NOTE} testID="presets-card">
            <SegmentedChoice label="League" options={LEAGUE_OPTIONS} value={league} onChange={setLeague} />
            {preset && (
                <>
                    <FieldFrame label="Age">
                        <ChoiceChips
                            label="Age"
                            options={presets.map((option) => ({ value: option.ages, label: option.ages }))}
                            value={preset.ages}
                            onChange={setAges}
                        />
                    </FieldFrame>
                    <RuleSetDetails ruleSet={preset.ruleSet} />
                    <ApplyRuleSetButton ruleSet={preset.ruleSet} />
                    <AppButton
                        label="Copy and edit"
                        icon="content-copy"
                        mode="outlined"
                        onPress={() => onCopy(preset.ruleSet)}
                        testID="copy-preset-button"
                    />
                </>
            )}
        </SectionCard>
    );
}
