import { zodResolver } from '@hookform/resolvers/zod';
import range from 'lodash/range';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_INNING, type PracticeScenario } from '../../domain/model';
import { resolveBatterSide } from '../../domain/players';
import { DEFAULT_SCENARIO_DETAILS, scenarioDetailsSchema } from '../../domain/practice';
import { DEFAULT_PITCHER } from '../../engine';
import { useAppDispatch } from '../../hooks/useStore';
import { saveScenario } from '../../state/practice/practiceThunks';
import { SPACING } from '../../styles/metrics';
import { Row, SectionHeading, Stepper, type ChoiceOption } from '../common';
import { BATS_OPTIONS, FieldFrame, FormSheet, PitchTypesField, SegmentedField, TextField } from '../form';
import { BaseSelector } from '../pitch';
import { ZonePanel } from '../zone';
import { PreviousPitchesField } from './PreviousPitchesField';

interface ScenarioFormSheetProps {
    /** The stored scenario to edit; without it the sheet adds one. */
    scenario?: PracticeScenario;
    /** Called after `onClose`. */
    onSaved: (scenarioId: string) => void;
    onClose: () => void;
}

function listNumberOptions(maxValue: number): ChoiceOption<number>[] {
    return range(maxValue + 1).map((value) => ({ value, label: String(value) }));
}

export function ScenarioFormSheet({ scenario, onSaved, onClose }: ScenarioFormSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(scenarioDetailsSchema),
        defaultValues: scenario ?? DEFAULT_SCENARIO_DETAILS,
    });
    const { field: inning } = useController({ control, name: 'inning' });
    const { field: runners } = useController({ control, name: 'runners' });
    const { field: weakZones } = useController({ control, name: 'hitterWeakZones' });
    const { field: previousPitches } = useController({ control, name: 'previousPitches' });
    const batterSide = resolveBatterSide(useWatch({ control, name: 'hitterBats' }), DEFAULT_PITCHER.throws);
    const submitForm = handleSubmit((details) => {
        const { scenarioId } = dispatch(saveScenario({ scenarioId: scenario?.id, details }));
        onClose();
        onSaved(scenarioId);
    });

    return (
        <FormSheet
            title={scenario ? 'Edit situation' : 'New situation'}
            isDirty={formState.isDirty}
            onSubmit={submitForm}
            onClose={onClose}
            testID="scenario-form"
        >
            <TextField control={control} name="title" label="Title" testID="title-input" />
            <SegmentedField control={control} name="balls" label="Balls" options={listNumberOptions(3)} />
            <Row gap={SPACING.list}>
                <View style={styles.column}>
                    <SegmentedField control={control} name="strikes" label="Strikes" options={listNumberOptions(2)} />
                </View>
                <View style={styles.column}>
                    <SegmentedField control={control} name="outs" label="Outs" options={listNumberOptions(2)} />
                </View>
            </Row>
            <Stepper label="Inning" value={inning.value} min={1} max={MAX_INNING} onChange={inning.onChange} />
            <FieldFrame label="Runners">
                <BaseSelector runners={runners.value} onChange={runners.onChange} />
            </FieldFrame>
            <SectionHeading title="The hitter" />
            <SegmentedField control={control} name="hitterBats" label="Bats" options={BATS_OPTIONS} />
            <PitchTypesField control={control} name="hitterWeakTypes" label="Struggles with" />
            <FieldFrame label="Weak spots">
                <ZonePanel
                    batterSide={batterSide}
                    selectedZones={weakZones.value}
                    onSelectZone={(zone) => weakZones.onChange(xor(weakZones.value, [zone]))}
                />
            </FieldFrame>
            <PreviousPitchesField calls={previousPitches.value ?? []} batterSide={batterSide} onChange={previousPitches.onChange} />
            <TextField control={control} name="note" label="Coaching point (optional)" hint="Shown after the answer" multiline />
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1 },
});
