import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { PitcherGameReport } from '../../reports/game/pitcherGameReport';
import { BarChart, LineChart } from '../charts';
import { DataTable, ListRow, SectionCard } from '../common';

interface InningCardsProps {
    gameId: string;
    report: PitcherGameReport;
}

/** How the outing developed: pitch count and velocity by inning, and each time through the order. */
export function InningCards({ gameId, report: { inningChart, velocityChart, orderTable } }: InningCardsProps): ReactNode {
    const router = useRouter();
    return (
        <>
            <SectionCard title="Pitches by inning">
                <BarChart chart={inningChart} height={180} testID="inning-chart" />
            </SectionCard>
            <SectionCard title="Velocity by inning">
                {velocityChart ? (
                    <LineChart chart={velocityChart} height={220} testID="velocity-chart" />
                ) : (
                    <ListRow
                        icon="speedometer"
                        title="Add velocities"
                        description="None were charted for him in this game"
                        onPress={() => router.push(`/game/${gameId}/velocities`)}
                    />
                )}
            </SectionCard>
            {orderTable.rows.length > 0 && (
                <SectionCard title="Times through the order">
                    <DataTable table={orderTable} testID="order-table" />
                </SectionCard>
            )}
        </>
    );
}
