import type { ReactNode } from 'react';
import { formatQuantity } from '../../domain/labels';
import type { ImportPreview } from '../../importers/ImportSession';
import { Notice, SectionCard } from '../common';
import { describeTotals } from './importLabels';
import { TotalFigures } from './TotalFigures';

interface SummaryCardProps {
    preview: ImportPreview;
}

export function SummaryCard({ preview: { plan, remarks, openQuestion } }: SummaryCardProps): ReactNode {
    if (openQuestion === 'columns') {
        return <Notice tone="warning" message="These column headings are new to Moundside. Open Columns and say which is which." />;
    }
    if (openQuestion) return null;
    const storedOutingCount = plan.outings.filter(({ relation, action }) => relation && action === 'skip').length;
    if (describeTotals(plan.totals) === '') {
        return storedOutingCount + plan.players.length > 0 ? (
            <Notice tone="success" message="Nothing to add. This is already on this phone." testID="import-empty" />
        ) : (
            <Notice tone="warning" message="Nothing to add. No usable pitches or players were found." testID="import-empty" />
        );
    }
    return (
        <SectionCard
            title="Ready to import"
            subtitle={
                storedOutingCount > 0 ? `Skipping ${formatQuantity(storedOutingCount, 'outing')} already on this phone.` : undefined
            }
        >
            <TotalFigures totals={plan.totals} />
            {remarks.map((remark) => (
                <Notice key={remark} message={remark} />
            ))}
        </SectionCard>
    );
}
