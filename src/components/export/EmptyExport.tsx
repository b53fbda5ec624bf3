import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { UNBOUNDED_RANGE, type DateRange } from '../../domain/calendar';
import { formatDateRange } from '../../reports/dateRanges';
import type { ReportKind } from '../../reports/export';
import { EmptyState } from '../common';

interface EmptyExportProps {
    kind: ReportKind;
    /** True for a pitcher who exists but has no outing. */
    hasSubject: boolean;
    range: DateRange;
    onRangeChange: (range: DateRange) => void;
}

const NEXT_STEPS: Record<ReportKind, { message: string; label: string; route: string }> = {
    game: { message: 'A report needs a charted outing.', label: 'New game', route: '/game/new' },
    pitcher: { message: 'Add a pitcher and chart him first.', label: 'Open the roster', route: '/roster/pitchers' },
    hitter: { message: 'Add an opposing hitter first.', label: 'Open the roster', route: '/roster/hitters' },
    bullpen: { message: 'A report needs a charted bullpen.', label: 'New bullpen', route: '/bullpen/new' },
};

export function EmptyExport({ kind, hasSubject, range, onRangeChange }: EmptyExportProps): ReactNode {
    const router = useRouter();
    if (range.from !== null || range.to !== null) {
        const action = { label: 'Use all dates', onPress: () => onRangeChange(UNBOUNDED_RANGE) };
        return (
            <EmptyState
                icon="calendar-blank-outline"
                title="Nothing in these dates"
                message={formatDateRange(range)}
                action={action}
            />
        );
    }
    const { message, label, route } = NEXT_STEPS[hasSubject ? 'game' : kind];
    return (
        <EmptyState
            icon="export-variant"
            title="Nothing to export yet"
            message={message}
            action={{ label, onPress: () => router.push(route) }}
        />
    );
}
