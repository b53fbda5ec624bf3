import type { ReactNode } from 'react';
import { HAND_LABELS } from '../../domain/labels';
import type { Side } from '../../domain/model';
import { formatSample } from '../../domain/rate';
import type { BestPitches } from '../../reports/matchup';
import { AppText, DataTable, SectionCard } from '../common';
import { CallRow } from '../pitch';

interface BestPitchesCardProps {
    bestPitches: BestPitches;
    batterSide: Side;
}

export function BestPitchesCard({ bestPitches: { table, calls }, batterSide }: BestPitchesCardProps): ReactNode {
    const sideText = `${HAND_LABELS[batterSide].toLowerCase()}-handers`;
    return (
        <SectionCard
            title={`Best pitches vs ${sideText}`}
            subtitle="Ranked by called and swinging strikes (CSW)"
            testID="best-pitches"
        >
            {table.rows.length > 0 ? (
                <DataTable table={table} />
            ) : (
                <AppText tone="muted">{`Chart this pitcher against ${sideText} to see what works.`}</AppText>
            )}
            {calls.length > 0 && (
                <AppText variant="label" role="heading" aria-level={3}>
                    His best spots
                </AppText>
            )}
            {calls.map((call, index) => (
                <CallRow
                    key={index}
                    position={index + 1}
                    call={call}
                    reason={`Whiff or weak contact on ${formatSample(call.rate)}`}
                />
            ))}
        </SectionCard>
    );
}
