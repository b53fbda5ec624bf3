import type { ReactNode } from 'react';
import type { DateRange } from '../../domain/calendar';
import type { PitcherReport } from '../../reports/pitcher/pitcherReport';
import { CommandTrendCard } from '../bullpen/CommandTrendCard';
import { LineChart } from '../charts';
import { AppText, Columns, DataTable, FigureGrid, SectionCard } from '../common';
import { InsightList, LocationCard, PitchTypesCard, SummaryFigures } from '../pitching';
import { OutingLogCard } from './OutingLogCard';
import { SituationMixCard } from './SituationMixCard';

interface AnalyticsCardsProps {
    pitcherId: string;
    range: DateRange;
    report: PitcherReport;
}

export function AnalyticsCards({ pitcherId, range, report }: AnalyticsCardsProps): ReactNode {
    const { breakdown, patterns, strikeTrend, velocityTrend } = report;
    const hasGamePitches = breakdown.mix.pitchCount > 0;
    const firstColumn = (
        <>
            <SectionCard
                title={report.gameCount > 0 ? 'Game totals' : 'Bullpen totals'}
                subtitle={report.scopeText}
                testID="analytics-summary"
            >
                {report.gameCount > 0 ? (
                    <SummaryFigures lineFigures={report.lineFigures} rateFigures={breakdown.rateFigures} />
                ) : (
                    <>
                        <FigureGrid figures={report.bullpenFigures} />
                        <AppText variant="small" tone="muted">
                            Chart a game to see his strike %, pitch patterns and results against hitters.
                        </AppText>
                    </>
                )}
            </SectionCard>
            {patterns.length > 0 && (
                <SectionCard title="Pitch patterns" subtitle="What an opponent would notice">
                    <InsightList insights={patterns} testID="pitch-pattern" />
                </SectionCard>
            )}
            {strikeTrend && (
                <SectionCard title="Strike % trend" subtitle="Games only. Tap the chart for a value.">
                    <LineChart chart={strikeTrend} testID="strike-chart" />
                </SectionCard>
            )}
            <SectionCard title="Velocity by pitch" subtitle="Games and bullpens">
                {velocityTrend ? (
                    <LineChart chart={velocityTrend} height={240} testID="velocity-chart" />
                ) : (
                    <AppText tone="muted">
                        Add velocities while you chart, or afterward from a game report, to see this trend.
                    </AppText>
                )}
            </SectionCard>
            <PitchTypesCard breakdown={breakdown} />
            <LocationCard breakdown={breakdown} />
        </>
    );
    const secondColumn = (
        <>
            {hasGamePitches && <SituationMixCard report={report} />}
            {hasGamePitches && (
                <SectionCard title="Against lefties and righties" subtitle="A switch hitter counts for the side he batted from">
                    <DataTable table={report.sideTable} testID="side-table" />
                </SectionCard>
            )}
            <SectionCard title="Bullpen versus game">
                <DataTable table={report.bullpenTable} testID="bullpen-table" />
            </SectionCard>
            {report.bullpenCount > 0 && <CommandTrendCard pitcherId={pitcherId} range={range} />}
            <OutingLogCard outings={report.outings} />
        </>
    );
    return <Columns first={firstColumn} second={secondColumn} />;
}
