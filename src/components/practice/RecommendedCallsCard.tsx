import { useState, type ReactNode } from 'react';
import { formatPitchCall } from '../../domain/labels';
import type { Side } from '../../domain/model';
import { describeFirstCallRule, type RecommendationSet } from '../../engine';
import { AppButton, AppText, SectionCard, StatusChip, Touchable } from '../common';
import { CallRow } from '../pitch';
import { WhyThisCallSheet } from '../recommendation/WhyThisCallSheet';

interface RecommendedCallsCardProps {
    recommendations: RecommendationSet;
    /** The index of the call that the user chose, if any. */
    answerIndex: number | null;
    batterSide: Side;
}

export function RecommendedCallsCard({ recommendations, answerIndex, batterSide }: RecommendedCallsCardProps): ReactNode {
    const { calls, firstCallRule } = recommendations;
    const [explainedIndex, setExplainedIndex] = useState<number | null>(null);
    return (
        <SectionCard title="Recommended calls">
            {calls.map((call, index) => (
                <Touchable
                    key={index}
                    label={`${index + 1}. ${formatPitchCall(call)}. ${call.reason}`}
                    onPress={() => setExplainedIndex(index)}
                    testID={`recommendation-${index + 1}`}
                >
                    <CallRow
                        position={index + 1}
                        call={call}
                        reason={call.reason}
                        trailing={index === answerIndex && <StatusChip label="Yours" tone="success" />}
                    />
                </Touchable>
            ))}
            {firstCallRule && (
                <AppText variant="small" tone="muted">
                    {describeFirstCallRule(firstCallRule)}
                </AppText>
            )}
            <AppButton label="Why this call" mode="outlined" icon="help-circle-outline" onPress={() => setExplainedIndex(0)} />
            {explainedIndex !== null && (
                <WhyThisCallSheet
                    recommendations={recommendations}
                    callIndex={explainedIndex}
                    batterSide={batterSide}
                    onClose={() => setExplainedIndex(null)}
                />
            )}
        </SectionCard>
    );
}
