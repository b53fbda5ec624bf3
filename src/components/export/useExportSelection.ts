import { useMemo, useState } from 'react';
import type { DateRange } from '../../domain/calendar';
import { formatQuantity } from '../../domain/labels';
import { useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../reports/dateRanges';
import {
    ALL_OUTINGS_ID,
    isOutingReport,
    listExportSubjects,
    planExport,
    type ExportPlan,
    type ExportSubject,
    type ReportKind,
} from '../../reports/export';

export interface ExportSelection {
    readonly kind: ReportKind;
    /** Null selects the latest outing, or the first player. */
    readonly subjectId: string | null;
    readonly range: DateRange;
}

interface ExportSelectionState extends Pick<ExportSelection, 'kind' | 'range'> {
    readonly subjects: readonly ExportSubject[];
    readonly subject: ExportSubject | undefined;
    readonly plan: ExportPlan | undefined;
    readonly selectKind: (kind: ReportKind) => void;
    readonly selectSubject: (subjectId: string) => void;
    /** For a game or bullpen report, also selects every outing in `range`. */
    readonly selectRange: (range: DateRange) => void;
}

export function useExportSelection(initialSelection: ExportSelection): ExportSelectionState {
    const database = useDatabase();
    const today = useToday();
    const [selection, setSelection] = useState(initialSelection);
    const { kind, subjectId, range } = selection;
    const records = useMemo(() => listExportSubjects(database, kind, range), [database, kind, range]);
    const allOutings = {
        id: ALL_OUTINGS_ID,
        title: `All ${formatQuantity(records.length, kind)}`,
        description: formatDateRange(range),
    };
    const subjects = isOutingReport(kind) && records.length > 1 ? [allOutings, ...records] : records;
    const subject = subjects.find(({ id }) => id === subjectId) ?? records[0];
    const resolvedId = subject?.id;
    const plan = useMemo(
        () => (resolvedId ? planExport(database, { kind, subjectId: resolvedId, range, today }) : undefined),
        [database, kind, resolvedId, range, today]
    );
    return {
        kind,
        range,
        subjects,
        subject,
        plan,
        selectKind: (nextKind) =>
            setSelection({
                range,
                kind: nextKind,
                subjectId: [selection, initialSelection].find((item) => item.kind === nextKind)?.subjectId ?? null,
            }),
        selectSubject: (id) => setSelection({ ...selection, subjectId: id }),
        selectRange: (nextRange) =>
            setSelection({ kind, range: nextRange, subjectId: isOutingReport(kind) ? ALL_OUTINGS_ID : subjectId }),
    };
}
