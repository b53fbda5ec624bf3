import { useState, type ReactNode } from 'react';
import { formatCount } from '../../domain/count';
import { HAND_LABELS } from '../../domain/labels';
import type { Side } from '../../domain/model';
import { describeFirstCallRule, type RecommendationSet } from '../../engine';
import { formatPoints } from '../../reports/recommendation/scoreLines';
import { AppText, Notice, SegmentedChoice, Sheet } from '../common';
import { CallRow } from '../pitch';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ZoneScoreSection } from './ZoneScoreSection';

interface WhyThisCallSheetProps {
    recommendations: RecommendationSet;
    /** The call that is shown first. */
    callIndex: number;
    batterSide: Side;
    onClose: () => void;
}

/** Shows how each of the three calls was scored, and the score of every other type and zone. */
export function WhyThisCallSheet({ recommendations, callIndex, batterSide, onClose }: WhyThisCallSheetProps): ReactNode {
    const [selectedIndex, setSelectedIndex] = useState(callIndex);
    const { calls, count, firstCallRule, isGeneric, isLastCallReserved } = recommendations;
    const call = calls[selectedIndex] ?? calls[0];
    const options = calls.map((_, index) => ({ value: index, label: `Call ${index + 1}`, testID: `why-tab-${index + 1}` }));
    return (
        <Sheet
            title="Why this call"
            subtitle={`${formatCount(count)} to a ${HAND_LABELS[batterSide].toLowerCase()}-handed hitter`}
            onClose={onClose}
            testID="why-this-call-sheet"
        >
            <SegmentedChoice label="Call" options={options} value={selectedIndex} onChange={setSelectedIndex} />
            <CallRow
                position={selectedIndex + 1}
                call={call}
                reason={call.reason}
                trailing={<AppText variant="figure">{formatPoints(call.score)}</AppText>}
            />
            {isGeneric && <Notice message="Generic plan: these calls follow the count alone until three pitches are charted." />}
            {firstCallRule && <Notice message={describeFirstCallRule(firstCallRule)} />}
            {isLastCallReserved && call === calls.at(-1) && (
                <Notice message="His clearest weak spot is always one of the three calls, even when another option scores higher." />
            )}
            <ScoreBreakdown pair={call} recommendations={recommendations} />
            <ZoneScoreSection
                key={selectedIndex}
                recommendations={recommendations}
                initialType={call.type}
                batterSide={batterSide}
            />
        </Sheet>
    );
}
