import { useState, type ReactNode } from 'react';
import type { BullpenReport } from '../../../reports/bullpen';
import { SectionCard, SegmentedChoice } from '../../common';
import { HeatGrid } from '../../zone';

interface BullpenGridCardProps {
    report: BullpenReport;
}

const GRID_OPTIONS = [
    { value: 'locations', label: 'Where it went' },
    { value: 'targets', label: 'By target' },
];

export function BullpenGridCard({ report }: BullpenGridCardProps): ReactNode {
    const [gridName, setGridName] = useState('locations');
    const targetCells = gridName === 'targets' ? report.command?.targetCells : undefined;
    return (
        <SectionCard title="Locations" subtitle={targetCells ? 'How often he hit each target' : 'Pitches in each zone'}>
            {report.command && <SegmentedChoice label="Grid" options={GRID_OPTIONS} value={gridName} onChange={setGridName} />}
            <HeatGrid cells={targetCells ?? report.locationCells} batterSide={report.session.batterSide} />
        </SectionCard>
    );
}
