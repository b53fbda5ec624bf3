import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { listOpenBullpens } from '../../../domain/bullpen';
import { getRecord } from '../../../domain/database';
import { formatPlayerName } from '../../../domain/players';
import { describeDatedRest, describeRestStatus } from '../../../domain/rest';
import { useAppDispatch, useDatabase } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { buildBullpenReport } from '../../../reports/bullpen';
import { editBullpen } from '../../../state/bullpens/bullpenThunks';
import { ActionMenuSheet } from '../../cardList';
import { LineChart } from '../../charts';
import { AppText, Columns, DataTable, FigureGrid, Notice, Screen, SectionCard } from '../../common';
import { DateField } from '../../form';
import { BullpenNotesCard } from '../BullpenNotesCard';
import { BullpenGridCard } from './BullpenGridCard';
import { MissDiagramView } from './MissDiagramView';
import { useBullpenActions } from './useBullpenActions';

interface BullpenSummaryScreenProps {
    sessionId: string;
}

export function BullpenSummaryScreen({ sessionId }: BullpenSummaryScreenProps): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const dispatch = useAppDispatch();
    const today = useToday();
    const report = useMemo(() => buildBullpenReport(database, sessionId), [database, sessionId]);
    const { session, restStatus, command, trend } = report;
    const openSession = listOpenBullpens(database.bullpenSessions).findLast(({ date }) => date === session.date);
    const hasPitches = report.pitchCount > 0;
    const menuActions = useBullpenActions(session);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const openExport = (): void => router.push(`/export?report=bullpen&id=${sessionId}`);
    return (
        <Screen
            title={formatPlayerName(report.pitcher)}
            subtitle={report.subtitle}
            width="wide"
            actions={[{ icon: 'dots-vertical', label: 'Bullpen menu', onPress: () => setIsMenuOpen(true), testID: 'menu-button' }]}
            fab={hasPitches ? { icon: 'export-variant', label: 'Export', onPress: openExport, testID: 'export-button' } : undefined}
        >
            {openSession && (
                <Notice
                    message={`${getRecord(database.pitchers, openSession.pitcherId).name}’s bullpen is still open.`}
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
                        <SectionCard>
                            <DateField
                                label="Thrown on"
                                value={session.date}
                                onChange={(date) => dispatch(editBullpen({ sessionId, date }))}
                            />
                        </SectionCard>
                    </>
                }
            />
            {isMenuOpen && (
                <ActionMenuSheet title={report.pitcher.name} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
            )}
        </Screen>
    );
}
