import { useState, type ReactNode } from 'react';
import { formatQuantity } from '../../domain/labels';
import { ChoiceChips, PickerSheet, SectionCard } from '../common';
import type { PreviewProps } from './previewProps';

const MAX_WRAPPED_CHIP_COUNT = 6;
/** Enough for a major-league file. The search lists every team. */
const MAX_CHIP_COUNT = 32;

export function TeamCard({ preview: { reading }, choices, onChange }: PreviewProps): ReactNode {
    const [isSearching, setIsSearching] = useState(false);
    if (!reading || reading.teams.length === 0) return null;
    const { teams } = reading;
    const selectedName = choices.teamName ?? reading.teamName;
    const isLong = teams.length > MAX_WRAPPED_CHIP_COUNT;
    const selectTeam = (teamName: string | null): void => onChange({ teamName });
    return (
        <SectionCard
            title="Which team is yours?"
            subtitle={selectedName ? `Pitches by ${selectedName} are imported.` : 'Only your own pitchers’ pitches are imported.'}
            action={isLong ? { icon: 'magnify', label: 'Search the teams', onPress: () => setIsSearching(true) } : undefined}
        >
            <ChoiceChips
                label="Your team"
                options={teams
                    .filter(({ name }, index) => index < MAX_CHIP_COUNT || name === selectedName)
                    .map(({ name }) => ({ value: name, label: name, testID: `import-team-${name}` }))}
                value={selectedName}
                onChange={selectTeam}
                scrolls={isLong}
            />
            {isSearching && (
                <PickerSheet
                    title="Your team"
                    options={teams.map(({ name, gameCount }) => ({
                        id: name,
                        title: name,
                        description: formatQuantity(gameCount, 'game'),
                    }))}
                    selectedId={selectedName}
                    onSelect={selectTeam}
                    onClose={() => setIsSearching(false)}
                />
            )}
        </SectionCard>
    );
}
