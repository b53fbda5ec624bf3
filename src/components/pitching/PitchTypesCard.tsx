import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PitchBreakdown } from '../../reports/pitching/pitchBreakdown';
import { SPACING } from '../../styles/metrics';
import { AppText, DataTable, SectionCard } from '../common';
import { MixBar } from './MixBar';

interface PitchTypesCardProps {
    breakdown: PitchBreakdown;
}

export function PitchTypesCard({ breakdown }: PitchTypesCardProps): ReactNode {
    if (breakdown.mix.pitchCount === 0) return null;
    return (
        <SectionCard title="Pitch mix" testID="pitch-types-card">
            <MixBar mix={breakdown.mix} />
            <DataTable table={breakdown.typeRateTable} />
            {breakdown.velocityNote && (
                <AppText variant="small" tone="muted">
                    {breakdown.velocityNote}
                </AppText>
            )}
            <AppText weight="medium" role="heading" aria-level={3} style={styles.heading}>
                Results by pitch type
            </AppText>
            <DataTable table={breakdown.typeResultTable} />
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    heading: { marginTop: SPACING.tight },
});
