import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { PitchType, Side } from '../../domain/model';
import type { RecommendationSet } from '../../engine';
import { buildScoreCells, listLegendEntries } from '../../reports/recommendation/zoneScores';
import { AppText, ChoiceChips, Row, SectionHeading } from '../common';
import { HeatGrid } from '../zone';

interface ZoneScoreSectionProps {
    recommendations: RecommendationSet;
    initialType: PitchType;
    batterSide: Side;
}

/** The score of every zone, one pitch type at a time. */
export function ZoneScoreSection({ recommendations, initialType, batterSide }: ZoneScoreSectionProps): ReactNode {
    const [selectedType, setSelectedType] = useState(initialType);
    const types = [...new Set(recommendations.pairs.map(({ type }) => type))];
    const options = types.map((type) => ({ value: type, label: PITCH_TYPE_LABELS[type], testID: `score-type-${type}` }));
    return (
        <>
            <SectionHeading title="Every spot’s score" />
            <ChoiceChips label="Pitch type" options={options} value={selectedType} onChange={setSelectedType} />
            <HeatGrid cells={buildScoreCells(recommendations, selectedType)} batterSide={batterSide} testID="score-grid" />
            {listLegendEntries(recommendations, selectedType).map(({ label, description }) => (
                <Row key={label} style={styles.legendRow}>
                    <AppText variant="small" weight="bold" style={styles.legendLabel}>
                        {label}
                    </AppText>
                    <AppText variant="small" tone="muted" style={styles.legendDescription}>
                        {description}
                    </AppText>
                </Row>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    legendRow: { alignItems: 'flex-start' },
    legendLabel: { minWidth: 48 },
    legendDescription: { flex: 1 },
});
