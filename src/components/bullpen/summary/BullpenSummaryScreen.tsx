import { useRouter } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { listOpenBullpens } from '../../../domain/bullpen';
import { getRecord } from '../../../domain/database';
import { formatPlayerName } from '../../../domain/players';
import { describeDatedRest, describeRestStatus } from '../../../domain/rest';
import { useDatabase } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { buildBullpenReport } from '../../../reports/bullpen';
import { LineChart } from '../../charts';
import { AppButton, AppText, Columns, DataTable, FigureGrid, Notice, Screen, SectionCard } from '../../common';
import { BullpenNotesCard } from '../BullpenNotesCard';
import { BullpenActionsCard } from './BullpenActionsCard';
import { BullpenGridCard } from './BullpenGridCard';
import { MissDiagramView } from './MissDiagramView';

interface BullpenSummaryScreenProps {
    sessionId: string;
}

export function BullpenSummaryScreen({ sessionId }: BullpenSummaryScreenProps): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const today = useToday();
    const report = useMemo(() => buildBullpenReport(database, sessionId), [database, sessionId]);
    const { session, restStatus, command, trend } = report;
    const openSession = listOpenBullpens(database.bullpenSessions).findLast(({ date }) => date === session.date);
    const hasPitches = report.pitchCount > 0;
    return (
        <Screen
            title={formatPlayerName(report.pitcher)}
            subtitle={report.subtitle}
            width="wide"
            footer={
                hasPitches && (
                    <AppButton
                        label="Export lesson report"
                        icon="export-variant"
                        onPress={() => router.push(`/export?report=bullpen&id=${sessionId}`)}
                        testID="export-button"
                    />
                )
            }
        >
            {openSession && (
                <Notice
                    message={`${getRecord(database.pitchers, openSession.pitcherId).name}'s bullpen is still open.`}
                    action={{ label: 'Resume', onPress: () => router.replace(`/bullpen/${openSession.id}/live`) }}
                />
            )}
            <Columns
                first={
                    <>
                        <SectionCard>
                            <FigureGrid figures={report.figures} columnCount={4} />
                            {session.date === today ? (
                                <Notice
                                    message={describeRestStatus(restStatus)}
                                    tone={restStatus.level === 'resting' ? 'warning' : 'success'}
                                    testID="bullpen-rest-status"
                                />
                            ) : (
                                <Notice message={describeDatedRest(restStatus)} tone="neutral" testID="bullpen-rest-status" />
                            )}
                        </SectionCard>
                        <SectionCard title="Where he misses" subtitle={command?.missPattern}>
                            {command ? (
                                <MissDiagramView diagram={command.missDiagram} />
                            ) : (
                                <AppText tone="muted">
                                    No pitch had a target. Set one next time to see his command and his misses.
                                </AppText>
                            )}
                        </SectionCard>
                        {hasPitches && (
                            <SectionCard title="By pitch type">
                                <DataTable table={report.typeTable} testID="bullpen-type-table" />
                            </SectionCard>
                        )}
                        <BullpenNotesCard session={session} />
                    </>
                }
                second={
                    <>
                        {hasPitches && <BullpenGridCard report={report} />}
                        {trend && (
                            <SectionCard title="Progress" subtitle={trend.summary}>
                                <LineChart chart={trend.chart} />
                            </SectionCard>
                        )}
                        <BullpenActionsCard session={session} />
                    </>
                }
            />
        </Screen>
    );
}
