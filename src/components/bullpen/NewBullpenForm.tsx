import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { countPlanPitches, fitStepsToArsenal, listPlanChoices, MAX_PLANNED_PITCH_COUNT } from '../../domain/bullpen';
import { findRecord } from '../../domain/database';
import { calendarDaySchema, createIntegerRangeSchema, sideSchema } from '../../domain/model';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { startBullpen } from '../../state/bullpens/bullpenThunks';
import { AppButton, ChoiceChips, Screen, SectionCard } from '../common';
import { createNumberTextSchema, DateField, SegmentedField, TextField } from '../form';
import { PitcherSelectField } from '../rest/PitcherSelectField';
import { NewBullpenNotices } from './NewBullpenNotices';
import { PlanSelectField } from './plans/PlanSelectField';
import { PlanStepList } from './plans/PlanStepList';

interface NewBullpenFormProps {
    initialPitcherId: string;
    initialPlanKey: string;
}

const formSchema = z.object({
    pitcherId: z.string().min(1, 'Choose a pitcher'),
    date: calendarDaySchema,
    batterSide: sideSchema,
    planKey: z.string(),
    plannedPitches: createNumberTextSchema(createIntegerRangeSchema(1, MAX_PLANNED_PITCH_COUNT).nullable()),
});

const SIDE_OPTIONS = [
    { value: 'L', label: 'Left-handed' },
    { value: 'R', label: 'Right-handed' },
];
const PITCH_COUNT_OPTIONS = ['15', '20', '25', '30', '40'].map((value) => ({ value, label: value }));

export function NewBullpenForm({ initialPitcherId, initialPlanKey }: NewBullpenFormProps): ReactNode {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const today = useToday();
    const { control, handleSubmit, setValue, formState } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: {
            pitcherId: initialPitcherId,
            date: today,
            batterSide: 'R' as const,
            planKey: initialPlanKey,
            plannedPitches: '',
        },
    });
    const [pitcherId, date, batterSide, planKey, plannedText] = useWatch({
        control,
        name: ['pitcherId', 'date', 'batterSide', 'planKey', 'plannedPitches'],
    });
    const pitcher = findRecord(database.pitchers, pitcherId);
    const choices = useMemo(() => listPlanChoices(database, pitcher?.id ?? null, batterSide), [database, pitcher, batterSide]);
    const choice = choices.find(({ key }) => key === planKey);
    const pitchCount = choice ? countPlanPitches(choice.plan.steps) : formSchema.shape.plannedPitches.safeParse(plannedText).data;
    const setField = (name: 'pitcherId' | 'date' | 'plannedPitches', value: string): void =>
        setValue(name, value, { shouldValidate: true });

    function selectPlan(key: string): void {
        setValue('planKey', key);
        if (key) setField('plannedPitches', '');
    }

    const submitForm = handleSubmit((values) => {
        const { sessionId } = dispatch(startBullpen({ ...values, plan: choice?.plan ?? null }));
        router.replace(`/bullpen/${sessionId}/live`);
    });

    return (
        <Screen
            title="New Bullpen"
            footer={
                <AppButton
                    label="Start bullpen"
                    onPress={submitForm}
                    disabled={formState.isSubmitting || formState.isSubmitSuccessful}
                    testID="start-bullpen-button"
                />
            }
        >
            <PitcherSelectField
                label="Pitcher"
                pitcherId={pitcherId}
                day={date}
                error={formState.errors.pitcherId?.message}
                onChange={(id) => setField('pitcherId', id)}
            />
            <PlanSelectField choices={choices} selectedChoice={choice} onChange={selectPlan} />
            {!choice && (
                <>
                    <TextField
                        control={control}
                        name="plannedPitches"
                        label="Planned pitches (optional)"
                        inputMode="numeric"
                        testID="planned-pitches-input"
                    />
                    <ChoiceChips
                        label="Common pitch counts"
                        options={PITCH_COUNT_OPTIONS}
                        value={plannedText}
                        onChange={(text) => setField('plannedPitches', text)}
                    />
                </>
            )}
            {pitcher && <NewBullpenNotices pitcherId={pitcher.id} date={date} pitchCount={pitchCount ?? null} />}
            <SegmentedField control={control} name="batterSide" label="Pitching to a hitter who is" options={SIDE_OPTIONS} />
            <DateField label="Date" value={date} onChange={(day) => setField('date', day)} />
            {choice && (
                <SectionCard title={choice.plan.name} subtitle={pitcher && 'Fitted to the pitches he throws'}>
                    <PlanStepList steps={pitcher ? fitStepsToArsenal(choice.plan.steps, pitcher.arsenal) : choice.plan.steps} />
                </SectionCard>
            )}
        </Screen>
    );
}
