import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createSequencePlan, createWeakTargetPlan, type PlanDraft } from '../../../domain/bullpen';
import { getRecord } from '../../../domain/database';
import { formatPitchCall } from '../../../domain/labels';
import { sortByName } from '../../../domain/players';
import { useDatabase } from '../../../hooks/useStore';
import { ListRow, Notice, PickerSheet, Sheet } from '../../common';
import { PitcherPickerSheet } from '../../rest/PitcherPickerSheet';

interface NewPlanSheetProps {
    onCreate: (draft: PlanDraft) => void;
    onClose: () => void;
}

/** Asks what a new plan starts from. */
export function NewPlanSheet({ onCreate, onClose }: NewPlanSheetProps): ReactNode {
    const database = useDatabase();
    const [openPicker, setOpenPicker] = useState<'sequence' | 'pitcher' | null>(null);
    const [error, setError] = useState<string | null>(null);

    function createPlanForPitcher(pitcherId: string): void {
        const draft = createWeakTargetPlan(database, pitcherId, 'R');
        if (draft) onCreate(draft);
        else
            setError(
                `${getRecord(database.pitchers, pitcherId).name} has no weak target on record yet. Chart a bullpen with targets first.`
            );
    }

    return (
        <>
            <Sheet title="New plan" onClose={onClose}>
                <View>
                    <ListRow
                        title="From scratch"
                        description="Choose each pitch and target"
                        icon="pencil-outline"
                        onPress={() => onCreate({ id: null, name: '', steps: [] })}
                    />
                    <ListRow
                        title="From his weakest targets"
                        description="The spots a pitcher hits least often"
                        icon="target"
                        onPress={() => setOpenPicker('pitcher')}
                    />
                    <ListRow
                        title="From a saved sequence"
                        description="Rehearse the way you will pitch a hitter"
                        icon="format-list-numbered"
                        onPress={() => setOpenPicker('sequence')}
                    />
                </View>
                {error && <Notice tone="warning" message={error} />}
            </Sheet>
            {openPicker === 'pitcher' && (
                <PitcherPickerSheet selectedId={null} onSelect={createPlanForPitcher} onClose={() => setOpenPicker(null)} />
            )}
            {openPicker === 'sequence' && (
                <PickerSheet
                    title="Saved sequences"
                    options={sortByName(database.pitchSequences).map(({ id, name, calls }) => ({
                        id,
                        title: name,
                        description: calls.map(formatPitchCall).join(', '),
                    }))}
                    emptyMessage="No saved sequences yet. Save one from Matchup or a hitter’s scouting report."
                    onSelect={(id) => onCreate(createSequencePlan(getRecord(database.pitchSequences, id)))}
                    onClose={() => setOpenPicker(null)}
                />
            )}
        </>
    );
}
