import { useRouter } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import type { DateRange } from '../../domain/calendar';
import { useDatabase } from '../../hooks/useStore';
import { buildCommandTrend, listAimedBullpens } from '../../reports/bullpen';
import { LineChart } from '../charts';
import { AppButton, AppText, SectionCard } from '../common';

interface CommandTrendCardProps {
    pitcherId: string;
    range: DateRange;
}

export function CommandTrendCard({ pitcherId, range }: CommandTrendCardProps): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const trend = useMemo(() => buildCommandTrend(listAimedBullpens(database, pitcherId, range)), [database, pitcherId, range]);
    return (
        <SectionCard title="Bullpen command" subtitle={trend?.summary} testID="command-trend-card">
            {trend ? (
                <LineChart chart={trend.chart} testID="command-trend-chart" />
            ) : (
                <>
                    <AppText tone="muted">No bullpen with targets in these dates. Chart one to follow his command.</AppText>
                    <AppButton
                        label="New bullpen"
                        mode="outlined"
                        onPress={() => router.push(`/bullpen/new?pitcherId=${pitcherId}`)}
                    />
                </>
            )}
        </SectionCard>
    );
}
