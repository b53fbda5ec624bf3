import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { formatQuantity } from '../../domain/labels';
import type { ImportPreview } from '../../importers/ImportSession';
import { isHandAssumed } from '../../importers/plan/matchPlayers';
import type { ImportPlan } from '../../importers/plan/planImport';
import { Notice, SectionCard } from '../common';
import { describeTotals } from './importLabels';
import { TotalFigures } from './TotalFigures';

interface SummaryCardProps {
    preview: ImportPreview;
}

function describeStoredOutings({ outings }: ImportPlan): string {
    const skippedCount = outings.filter(({ relation, action }) => relation && action === 'skip').length;
    const updatedCount = outings.filter(({ action }) => action === 'replace').length;
    const parts = [skippedCount && `${skippedCount} skipped`, updatedCount && `${updatedCount} updated`].filter(Boolean);
    return parts.length === 0 ? '' : `Outings already on this phone: ${parts.join(', ')}.`;
}

/** Names what the cards further down ask the user to look at. */
function describeChecks({ plan: { players }, issues }: ImportPreview): string {
    const skippedRowCount = sumBy(issues, ({ effect, rowCount }) => (effect === 'skipped' ? rowCount : 0));
    const uncertainCount = players.filter(({ isUncertain }) => isUncertain).length;
    const assumedRoles = players.filter(isHandAssumed).map(({ source }) => source.role);
    const sideCount = assumedRoles.filter((role) => role === 'hitter').length;
    const checks: [number, string][] = [
        [skippedRowCount, 'skipped row'],
        [uncertainCount, 'similar name'],
        [sideCount, 'missing batting side'],
        [assumedRoles.length - sideCount, 'missing throwing arm'],
    ];
    return checks.flatMap(([count, noun]) => (count > 0 ? formatQuantity(count, noun) : [])).join(', ');
}

export function SummaryCard({ preview }: SummaryCardProps): ReactNode {
    const { plan, remarks, openQuestion } = preview;
    if (openQuestion === 'columns') {
        return <Notice tone="warning" message="These column headings are new to Moundside. Open Columns and say which is which." />;
    }
    if (openQuestion) return null;
    if (describeTotals(plan.totals) === '') {
        const isStored = plan.players.length > 0 || plan.outings.some(({ relation }) => relation);
        const cause = plan.outings.length > 0 ? 'Every outing is skipped.' : 'No usable pitches or players were found.';
        const message = `Nothing to add. ${isStored ? 'This is already on this phone.' : cause}`;
        return <Notice tone={isStored ? 'success' : 'warning'} message={message} testID="import-empty" />;
    }
    const checksText = describeChecks(preview);
    return (
        <SectionCard title="Ready to import" subtitle={describeStoredOutings(plan)}>
            <TotalFigures totals={plan.totals} />
            {checksText !== '' && <Notice tone="warning" message={`Check below: ${checksText}.`} testID="import-checks" />}
            {remarks.map((remark) => (
                <Notice key={remark} message={remark} />
            ))}
        </SectionCard>
    );
}
