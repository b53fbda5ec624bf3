import type { ReactNode } from 'react';
import { ChoiceChips, SectionCard, SegmentedChoice } from '../common';
import { FieldFrame, PitchTypeChips } from '../form';
import type { PreviewProps } from './previewProps';

const ROLE_OPTIONS = [
    { value: 'pitcher', label: 'My pitchers' },
    { value: 'hitter', label: 'Opponent hitters' },
] as const;

export function RosterRoleCard({ preview: { roster }, choices, onChange }: PreviewProps): ReactNode {
    if (!roster) return null;
    const playerCount = roster.entries.length;
    const pitcherCount = roster.entries.filter(({ hasPitched }) => hasPitched).length;
    return (
        <SectionCard title="Who are these players?">
            <SegmentedChoice
                label="Add them as"
                options={ROLE_OPTIONS}
                value={choices.role}
                onChange={(role) => onChange({ role })}
            />
            {choices.role === 'pitcher' && pitcherCount > 0 && pitcherCount < playerCount && (
                <ChoiceChips
                    label="Players to add"
                    options={[
                        { value: false, label: `All ${playerCount}` },
                        { value: true, label: `The ${pitcherCount} who pitched` },
                    ]}
                    value={choices.omitsNonPitchers}
                    onChange={(omitsNonPitchers) => onChange({ omitsNonPitchers })}
                />
            )}
            {choices.role === 'pitcher' && roster.entries.every(({ arsenal }) => arsenal.length === 0) && (
                <FieldFrame label="Pitches they throw" hint="For everyone on this list. Change any pitcher later in Roster.">
                    <PitchTypeChips
                        label="Pitches they throw"
                        value={choices.sharedArsenal.length > 0 ? choices.sharedArsenal : ['FB4']}
                        onChange={(sharedArsenal) => onChange({ sharedArsenal })}
                        testID="import-arsenal"
                    />
                </FieldFrame>
            )}
        </SectionCard>
    );
}
