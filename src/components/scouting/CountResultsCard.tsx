import { useMemo, useState, type ReactNode } from 'react';
import type { ChartedAppearance } from '../../domain/game';
import { buildCountTable, type CountGrouping } from '../../reports/hitter';
import { DataTable, SectionCard, SegmentedChoice, type ChoiceOption } from '../common';

interface CountResultsCardProps {
    appearances: readonly ChartedAppearance[];
}

const GROUPING_OPTIONS: ChoiceOption<CountGrouping>[] = [
    { value: 'bucket', label: 'Grouped' },
    { value: 'exact', label: 'Every count' },
];

export function CountResultsCard({ appearances }: CountResultsCardProps): ReactNode {
    const [grouping, setGrouping] = useState<CountGrouping>('bucket');
    const table = useMemo(() => buildCountTable(appearances, grouping), [appearances, grouping]);
    const subtitle = grouping === 'bucket' ? 'Ahead and behind mean the pitcher' : 'The count before the pitch';
    return (
        <SectionCard title="Results by count" subtitle={subtitle}>
            <SegmentedChoice label="Counts" options={GROUPING_OPTIONS} value={grouping} onChange={setGrouping} />
            <DataTable table={table} testID="count-table" />
        </SectionCard>
    );
}
