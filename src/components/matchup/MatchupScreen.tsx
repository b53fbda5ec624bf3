import { useState, type ReactNode } from 'react';
import { findRecord } from '../../domain/database';
import { formatPlayerName } from '../../domain/players';
import { findPitcherOrDefault } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { describeHitterProfile } from '../../reports/hitter';
import { Columns, EmptyState, Screen } from '../common';
import { SelectField } from '../form';
import { PitcherPickerSheet } from '../rest/PitcherPickerSheet';
import { PitcherSelectField } from '../rest/PitcherSelectField';
import { HitterPickerSheet } from '../roster/HitterPickerSheet';
import { PitcherFormSheet } from '../roster/PitcherFormSheet';
import { MatchupCards } from './MatchupCards';

type MatchupParams = { pitcherId?: string; hitterId?: string };

interface MatchupScreenProps extends MatchupParams {
    onChange: (params: MatchupParams) => void;
}

const SHEET_LABELS = { pitcherForm: 'Add a pitcher', pitcherPicker: 'Choose the pitcher', hitterPicker: 'Choose the hitter' };

/** An id of a deleted player leaves that picker empty. */
export function MatchupScreen({ pitcherId, hitterId, onChange }: MatchupScreenProps): ReactNode {
    const database = useDatabase();
    const [openSheet, setOpenSheet] = useState<keyof typeof SHEET_LABELS | null>(null);
    const pitcher = findPitcherOrDefault(database, pitcherId);
    const hitter = findRecord(database.hitters, hitterId);
    const pitcherSheet = database.pitchers.some(({ active }) => active) ? 'pitcherPicker' : 'pitcherForm';
    const nextSheet = pitcher ? 'hitterPicker' : pitcherSheet;
    const closeSheet = (): void => setOpenSheet(null);
    const selectPitcher = (id: string): void => onChange({ pitcherId: id });
    return (
        <Screen title="Matchup" width="wide">
            <Columns
                first={<PitcherSelectField label="Pitcher" pitcherId={pitcher?.id ?? null} onChange={selectPitcher} />}
                second={
                    <SelectField
                        label="Hitter"
                        value={hitter && formatPlayerName(hitter)}
                        placeholder="Choose a hitter"
                        hint={hitter && describeHitterProfile(hitter)}
                        onPress={() => setOpenSheet('hitterPicker')}
                        testID="hitter-select"
                    />
                }
            />
            {pitcher && hitter ? (
                <MatchupCards key={`${pitcher.id} ${hitter.id}`} pitcher={pitcher} hitter={hitter} />
            ) : (
                <EmptyState
                    icon="sword-cross"
                    title="Choose a pitcher and a hitter"
                    message="See their history, what works against him, and a plan for every count."
                    action={{ label: SHEET_LABELS[nextSheet], onPress: () => setOpenSheet(nextSheet) }}
                />
            )}
            {openSheet === 'pitcherForm' && <PitcherFormSheet onSaved={selectPitcher} onClose={closeSheet} />}
            {openSheet === 'pitcherPicker' && (
                <PitcherPickerSheet selectedId={null} onSelect={selectPitcher} onClose={closeSheet} />
            )}
            {openSheet === 'hitterPicker' && (
                <HitterPickerSheet selectedId={hitterId} onSelect={(id) => onChange({ hitterId: id })} onClose={closeSheet} />
            )}
        </Screen>
    );
}
