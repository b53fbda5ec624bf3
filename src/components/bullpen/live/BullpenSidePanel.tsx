import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { LiveBullpen } from '../../../domain/bullpen';
import { EMPTY_VALUE_TEXT } from '../../../domain/rate';
import { SPACING } from '../../../styles/metrics';
import { AppText, DataTable, SectionCard } from '../../common';
import { PlanStepList } from '../plans/PlanStepList';
import { describeAccuracy, formatBullpenPitch } from './pitchText';

interface BullpenSidePanelProps {
    bullpen: LiveBullpen;
}

const RECENT_PITCH_COUNT = 10;

/** The tablet's view of the whole plan and the latest pitches. */
export function BullpenSidePanel({ bullpen }: BullpenSidePanelProps): ReactNode {
    const { session, pitches, planPosition } = bullpen;
    const rows = pitches
        .slice(-RECENT_PITCH_COUNT)
        .reverse()
        .map((pitch) => [
            { value: formatBullpenPitch(pitch), detail: describeAccuracy(pitch, bullpen) },
            String(pitch.velocity ?? EMPTY_VALUE_TEXT),
        ]);
    return (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {session.planSteps.length > 0 && (
                <SectionCard title={session.planName}>
                    <PlanStepList steps={session.planSteps} currentIndex={planPosition?.stepIndex} />
                </SectionCard>
            )}
            <SectionCard title="Latest pitches">
                {rows.length > 0 ? (
                    <DataTable table={{ columns: ['Pitch', 'mph'], rows }} />
                ) : (
                    <AppText tone="muted">Each pitch appears here as you tap where it went.</AppText>
                )}
            </SectionCard>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.liveGap },
});
