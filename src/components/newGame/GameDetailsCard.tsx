import { useMemo, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { listLevels, listOpponentNames, type GameSetup } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { SectionCard } from '../common';
import { DateField, SelectField, SuggestionField } from '../form';
import { PitcherSelectField } from '../rest/PitcherSelectField';
import { PitcherFormSheet } from '../roster/PitcherFormSheet';
import { LastLineupChip } from './LastLineupChip';
import type { LineupEditor } from './useNewGameForm';

interface GameDetailsCardProps {
    control: Control<GameSetup>;
    lineupEditor: LineupEditor;
}

export function GameDetailsCard({ control, lineupEditor }: GameDetailsCardProps): ReactNode {
    const { games, hitters, pitchers } = useDatabase();
    const opponentNames = useMemo(() => listOpponentNames({ games, hitters }), [games, hitters]);
    const levels = useMemo(() => listLevels({ games }), [games]);
    const [isAddingPitcher, setIsAddingPitcher] = useState(false);
    const date = useController({ control, name: 'date' });
    const starter = useController({ control, name: 'startingPitcherId' });
    const starterProps = { label: 'Starting pitcher', error: starter.fieldState.error?.message };
    return (
        <SectionCard>
            <SuggestionField
                control={control}
                name="opponent"
                label="Opponent"
                suggestions={opponentNames}
                testID="opponent-input"
            />
            <LastLineupChip editor={lineupEditor} />
            {pitchers.some(({ active }) => active) ? (
                <PitcherSelectField
                    {...starterProps}
                    pitcherId={starter.field.value}
                    day={date.field.value}
                    onChange={starter.field.onChange}
                />
            ) : (
                <SelectField
                    {...starterProps}
                    value={undefined}
                    placeholder="Add a pitcher"
                    icon="plus"
                    onPress={() => setIsAddingPitcher(true)}
                />
            )}
            <DateField
                label="Date"
                value={date.field.value}
                error={date.fieldState.error?.message}
                onChange={date.field.onChange}
                testID="date-field"
            />
            <SuggestionField control={control} name="level" label="Level (optional)" suggestions={levels} testID="level-input" />
            {isAddingPitcher && <PitcherFormSheet onSaved={starter.field.onChange} onClose={() => setIsAddingPitcher(false)} />}
        </SectionCard>
    );
}
