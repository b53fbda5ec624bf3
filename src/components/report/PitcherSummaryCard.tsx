import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { formatPlayerName } from '../../domain/players';
import type { PitcherGameReport } from '../../reports/game/pitcherGameReport';
import { describePitcher } from '../../reports/pitching/pitchFigures';
import { SPACING } from '../../styles/metrics';
import { AppIcon, Chip, Row, RowText, SectionCard } from '../common';
import { SummaryFigures } from '../pitching';
import { OfficialCountSheet } from '../rest/OfficialCountSheet';

interface PitcherSummaryCardProps {
    gameId: string;
    report: PitcherGameReport;
}

export function PitcherSummaryCard({ gameId, report }: PitcherSummaryCardProps): ReactNode {
    const { pitcher, lineFigures, breakdown, rest } = report;
    const router = useRouter();
    const [isCorrectingCount, setIsCorrectingCount] = useState(false);
    return (
        <SectionCard title={formatPlayerName(pitcher)} subtitle={describePitcher(pitcher)} testID="pitcher-summary">
            <SummaryFigures lineFigures={lineFigures} rateFigures={breakdown.rateFigures} />
            <Divider />
            <Row accessible gap={SPACING.list} testID="next-available">
                <AppIcon name="calendar-check-outline" tone="primary" />
                <RowText title={rest.title} description={rest.detail} />
            </Row>
            <Row wraps>
                <Chip
                    icon="counter"
                    label="Official count"
                    onPress={() => setIsCorrectingCount(true)}
                    testID="official-count-button"
                />
                <Chip icon="chart-line" label="His analytics" onPress={() => router.push(`/pitcher/${pitcher.id}`)} />
            </Row>
            {isCorrectingCount && (
                <OfficialCountSheet gameId={gameId} pitcherId={pitcher.id} onClose={() => setIsCorrectingCount(false)} />
            )}
        </SectionCard>
    );
}
