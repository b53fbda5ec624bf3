import { useRouter } from 'expo-router';
import pickBy from 'lodash/pickBy';
import { useMemo, useState, type ReactNode } from 'react';
import { UNBOUNDED_RANGE } from '../../domain/calendar';
import type { Pitcher } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { listPitcherOutings } from '../../domain/statistics';
import { useDatabase } from '../../hooks/useStore';
import { formatDateRange } from '../../reports/dateRanges';
import { buildPitcherReport } from '../../reports/pitcher/pitcherReport';
import { describePitcher } from '../../reports/pitching/pitchFigures';
import { ActionMenuSheet } from '../cardList';
import { EmptyState, Row, Screen, StatusChip } from '../common';
import { DateRangeFilter } from '../form';
import { DamagedOutingsNotice } from '../recovery/DamagedOutingsNotice';
import { RestStatusChip } from '../rest/RestStatusChip';
import { PitcherFormSheet } from '../roster/PitcherFormSheet';
import { SequencesCard } from '../sequences/SequencesCard';
import { AnalyticsCards } from './AnalyticsCards';
import { EmptyAnalytics } from './EmptyAnalytics';
import { usePitcherActions } from './usePitcherActions';

interface AnalyticsScreenProps {
    pitcher: Pitcher;
}

export function AnalyticsScreen({ pitcher }: AnalyticsScreenProps): ReactNode {
    const { id } = pitcher;
    const database = useDatabase();
    const router = useRouter();
    const menuActions = usePitcherActions(pitcher);
    const [range, setRange] = useState(UNBOUNDED_RANGE);
    const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | null>(null);
    const report = useMemo(() => buildPitcherReport(database, id, range), [database, id, range]);
    const hasOutingsInRange = report.outings.length > 0;
    const hasOutings = hasOutingsInRange || listPitcherOutings(database, id).length > 0;
    const closeSheet = (): void => setOpenSheet(null);
    const openExport = (): void => router.push({ pathname: '/export', params: { report: 'pitcher', id, ...pickBy(range) } });
    return (
        <Screen
            title={formatPlayerName(pitcher)}
            subtitle={describePitcher(pitcher)}
            width="wide"
            actions={[
                { icon: 'pencil-outline', label: 'Edit pitcher', onPress: () => setOpenSheet('edit') },
                {
                    icon: 'dots-vertical',
                    label: 'Pitcher menu',
                    onPress: () => setOpenSheet('menu'),
                    testID: 'pitcher-menu-button',
                },
            ]}
            fab={
                hasOutingsInRange
                    ? { icon: 'export-variant', label: 'Export', onPress: openExport, testID: 'export-button' }
                    : undefined
            }
        >
            <DamagedOutingsNotice />
            <Row>{pitcher.active ? <RestStatusChip pitcherId={id} /> : <StatusChip label="Archived" icon="archive-outline" />}</Row>
            {hasOutings ? <DateRangeFilter range={range} onChange={setRange} /> : <EmptyAnalytics pitcherId={id} />}
            {hasOutingsInRange && <AnalyticsCards pitcherId={id} range={range} report={report} />}
            {hasOutings && !hasOutingsInRange && (
                <EmptyState
                    icon="calendar-blank-outline"
                    title="No outings in these dates"
                    message={formatDateRange(range)}
                    action={{ label: 'Show all dates', onPress: () => setRange(UNBOUNDED_RANGE) }}
                />
            )}
            <SequencesCard pitcherId={id} />
            {openSheet === 'menu' && <ActionMenuSheet title={pitcher.name} actions={menuActions} onClose={closeSheet} />}
            {openSheet === 'edit' && <PitcherFormSheet pitcher={pitcher} onClose={closeSheet} />}
        </Screen>
    );
}
