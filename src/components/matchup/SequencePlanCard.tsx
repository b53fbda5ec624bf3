import { useState, type ReactNode } from 'react';
import type { Hitter, Pitcher, Side } from '../../domain/model';
import type { RecommendationSet, SequencePlan } from '../../engine';
import { createDraftFromPlan, listPlanSteps, type PlanBranch } from '../../reports/matchup';
import { AppButton, Notice, SectionCard } from '../common';
import { WhyThisCallSheet } from '../recommendation/WhyThisCallSheet';
import { SequenceFormSheet } from '../sequences/SequenceFormSheet';
import { PlanStepView } from './PlanStepView';

interface SequencePlanCardProps {
    plan: SequencePlan;
    pitcher: Pitcher;
    hitter: Hitter;
    batterSide: Side;
}

/** One path through the plan. Choosing a result for a pitch replaces the pitches after it. */
export function SequencePlanCard({ plan, pitcher, hitter, batterSide }: SequencePlanCardProps): ReactNode {
    const [branches, setBranches] = useState<PlanBranch[]>([]);
    const [explainedCalls, setExplainedCalls] = useState<RecommendationSet | null>(null);
    const [isSaving, setIsSaving] = useState(false);
    const steps = listPlanSteps(plan, branches);
    return (
        <SectionCard title="Sequence plan" subtitle="Tap a strike or a ball to follow the count" testID="sequence-plan">
            {plan.recommendations.isGeneric && <Notice message="Generic plan. Chart either player and it becomes their own." />}
            {steps.map((step, index) => (
                <PlanStepView
                    key={index}
                    position={index + 1}
                    step={step}
                    onSelectBranch={(branch) =>
                        setBranches([...steps.slice(0, index).map((earlierStep) => earlierStep.branch), branch])
                    }
                    onExplain={() => setExplainedCalls(step.plan.recommendations)}
                />
            ))}
            <AppButton
                label="Save as a sequence"
                icon="bookmark-plus-outline"
                mode="contained-tonal"
                onPress={() => setIsSaving(true)}
                testID="save-plan-button"
            />
            {explainedCalls && (
                <WhyThisCallSheet
                    recommendations={explainedCalls}
                    callIndex={0}
                    batterSide={batterSide}
                    onClose={() => setExplainedCalls(null)}
                />
            )}
            {isSaving && (
                <SequenceFormSheet initialValues={createDraftFromPlan(steps, pitcher, hitter)} onClose={() => setIsSaving(false)} />
            )}
        </SectionCard>
    );
}
