import type { ReactNode } from 'react';
import { countPlanPitches, type PlanChoice } from '../../../domain/bullpen';
import { formatPitchQuantity } from '../../../domain/labels';
import { PickerField } from '../../form';

interface PlanSelectFieldProps {
    choices: readonly PlanChoice[];
    selectedChoice: PlanChoice | undefined;
    /** An empty key selects no plan. */
    onChange: (planKey: string) => void;
}

const SOURCE_LABELS: Record<PlanChoice['source'], string> = {
    generated: 'the targets he hits least',
    stored: 'your plan',
    builtIn: 'built in',
    sequence: 'saved sequence',
};

const NO_PLAN_OPTION = { id: '', title: 'No plan', description: 'Call each pitch as you go' };

function describeChoice({ plan, source }: PlanChoice): string {
    return `${formatPitchQuantity(countPlanPitches(plan.steps))} · ${SOURCE_LABELS[source]}`;
}

export function PlanSelectField({ choices, selectedChoice, onChange }: PlanSelectFieldProps): ReactNode {
    const options = choices.map((choice) => ({ id: choice.key, title: choice.plan.name, description: describeChoice(choice) }));
    return (
        <PickerField
            label="Plan"
            value={selectedChoice?.plan.name ?? NO_PLAN_OPTION.title}
            hint={selectedChoice ? describeChoice(selectedChoice) : 'A plan sets each pitch and target for you'}
            options={[NO_PLAN_OPTION, ...options]}
            selectedId={selectedChoice?.key ?? ''}
            onChange={onChange}
            testID="plan-select"
        />
    );
}
