import { useState, type ReactNode } from 'react';
import { formatPitchCall, PITCH_TYPE_LABELS } from '../../../domain/labels';
import { PITCH_TYPES, type PlanStep } from '../../../domain/model';
import { AppButton, ChoiceChips, Sheet, Stepper } from '../../common';
import { ZonePanel } from '../../zone';

interface PlanStepSheetProps {
    /** From 1. */
    position: number;
    initialStep: PlanStep;
    onSave: (step: PlanStep) => void;
    onClose: () => void;
}

const TYPE_OPTIONS = PITCH_TYPES.map((type) => ({ value: type, label: PITCH_TYPE_LABELS[type], testID: `pitch-type-${type}` }));
const MAX_STEP_PITCH_COUNT = 30;

export function PlanStepSheet({ position, initialStep, onSave, onClose }: PlanStepSheetProps): ReactNode {
    const [step, setStep] = useState(initialStep);
    return (
        <Sheet
            title={`Step ${position}`}
            subtitle={`${formatPitchCall(step)} × ${step.pitchCount}`}
            onClose={onClose}
            footer={
                <>
                    <Stepper
                        label="Pitches"
                        value={step.pitchCount}
                        min={1}
                        max={MAX_STEP_PITCH_COUNT}
                        onChange={(pitchCount) => setStep({ ...step, pitchCount })}
                        testID="step-pitch-count"
                    />
                    <AppButton label="Done" onPress={() => onSave(step)} testID="save-step-button" />
                </>
            }
        >
            <ChoiceChips
                label="Pitch type"
                options={TYPE_OPTIONS}
                value={step.type}
                onChange={(type) => setStep({ ...step, type })}
            />
            <ZonePanel batterSide="R" targetZone={step.zone} onSelectZone={(zone) => setStep({ ...step, zone })} />
        </Sheet>
    );
}
