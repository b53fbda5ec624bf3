import { Fragment, useState, type ReactNode } from 'react';
import type { ChartedAppearance } from '../../domain/game';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { PitchType } from '../../domain/model';
import { groupAppearancesBySide, listAppearancePitches } from '../../domain/scouting';
import { groupPitchesByType } from '../../domain/statistics';
import { buildMetricHeatCells, HEAT_METRICS } from '../../reports/hitter';
import { ChoiceChips, SectionCard, SegmentedChoice } from '../common';
import { HeatGrid, SideHeading } from '../zone';

interface ZoneRatesCardProps {
    appearances: readonly ChartedAppearance[];
}

const METRIC_OPTIONS = (['swing', 'whiff'] as const).map((value) => ({ value, label: HEAT_METRICS[value].label }));

/** Swing % or whiff % by zone, for all pitches or one type, with one grid for each side from which the hitter batted. */
export function ZoneRatesCard({ appearances }: ZoneRatesCardProps): ReactNode {
    const [metricName, setMetricName] = useState<keyof typeof HEAT_METRICS>('swing');
    const [chosenType, setChosenType] = useState<PitchType | null>(null);
    const metric = HEAT_METRICS[metricName];
    const types = groupPitchesByType(listAppearancePitches(appearances)).map(([type]) => type);
    const selectedType = types.find((type) => type === chosenType) ?? null;
    return (
        <SectionCard title="By zone" subtitle={metric.definition} testID="zone-rates-card">
            <SegmentedChoice label="Rate" options={METRIC_OPTIONS} value={metricName} onChange={setMetricName} />
            <ChoiceChips
                label="Pitch type"
                options={[{ value: null, label: 'All' }, ...types.map((type) => ({ value: type, label: PITCH_TYPE_LABELS[type] }))]}
                value={selectedType}
                onChange={setChosenType}
            />
            {groupAppearancesBySide(appearances).map((group) => {
                const pitches = listAppearancePitches(group.appearances).filter(({ type }) => type === (selectedType ?? type));
                return (
                    <Fragment key={group.side}>
                        <SideHeading side={group.side} />
                        <HeatGrid
                            cells={buildMetricHeatCells(pitches, metric)}
                            batterSide={group.side}
                            testID={`heat-grid-${group.side}`}
                        />
                    </Fragment>
                );
            })}
        </SectionCard>
    );
}
