import { useMemo, useState, type ReactNode } from 'react';
import { formatPitchQuantity, VERSUS_SIDE_LABELS } from '../../domain/labels';
import type { PitchType, Side } from '../../domain/model';
import { buildLocationGrid } from '../../reports/pitching/locationGrid';
import type { PitchBreakdown } from '../../reports/pitching/pitchBreakdown';
import { AppText, ChoiceChips, SectionCard, SegmentedChoice, type ChoiceOption } from '../common';
import { HeatGrid } from '../zone';

interface LocationCardProps {
    breakdown: PitchBreakdown;
}

const SIDE_OPTIONS: readonly ChoiceOption<Side | null>[] = [
    { value: null, label: 'All hitters' },
    { value: 'L', label: VERSUS_SIDE_LABELS.L },
    { value: 'R', label: VERSUS_SIDE_LABELS.R },
];

export function LocationCard({ breakdown: { mix, sideSplits } }: LocationCardProps): ReactNode {
    const [selectedType, setSelectedType] = useState<PitchType | null>(null);
    const [side, setSide] = useState<Side | null>(null);
    const type = mix.shares.some((share) => share.type === selectedType) ? selectedType : null;
    const grid = useMemo(() => buildLocationGrid(sideSplits, { type, side }), [sideSplits, type, side]);
    if (mix.pitchCount === 0) return null;
    const typeOptions = [{ value: null, label: 'All' }, ...mix.shares.map((share) => ({ value: share.type, label: share.type }))];
    return (
        <SectionCard title="Location" subtitle="Pitches in each zone, relative to the hitter" testID="location-card">
            <ChoiceChips<PitchType | null> label="Pitch type" options={typeOptions} value={type} onChange={setSelectedType} />
            <HeatGrid cells={grid.cells} batterSide={grid.batterSide} testID="location-grid" />
            <AppText variant="small" tone="muted" align="center">
                {formatPitchQuantity(grid.locatedCount)}
                {grid.unlocatedCount > 0 && `, and ${grid.unlocatedCount} with no location`}
            </AppText>
            <SegmentedChoice label="Batting side" options={SIDE_OPTIONS} value={side} onChange={setSide} />
        </SectionCard>
    );
}
