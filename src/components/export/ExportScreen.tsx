import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';
import { formatQuantity } from '../../domain/labels';
import { useSetting } from '../../hooks/useSetting';
import { ALL_OUTINGS_ID, isOutingReport, REPORT_KINDS, type ReportKind } from '../../reports/export';
import { Screen, SectionCard, SegmentedChoice, SwitchRow } from '../common';
import { DateRangeFilter, FieldFrame } from '../form';
import { DamagedOutingsNotice } from '../recovery/DamagedOutingsNotice';
import { EmptyExport } from './EmptyExport';
import { ExportButtons } from './ExportButtons';
import { SubjectField } from './SubjectField';
import { useExportSelection, type ExportSelection } from './useExportSelection';

interface ExportScreenProps {
    initialSelection: ExportSelection;
}

const KIND_OPTIONS = REPORT_KINDS.map((kind) => ({ value: kind, label: upperFirst(kind) }));

const PDF_DESCRIPTIONS: Record<ReportKind, string> = {
    game: 'Score, takeaways, each pitcher and every at-bat',
    pitcher: 'Trends, patterns, locations and the outing log',
    hitter: 'Tendencies, heat grids and at-bats',
    bullpen: 'A one-page lesson report',
};

export function ExportScreen({ initialSelection }: ExportScreenProps): ReactNode {
    const csvDetailsSetting = useSetting('includesCsvDetails');
    const { kind, range, subjects, subject, plan, selectKind, selectRange, selectSubject } = useExportSelection(initialSelection);
    const [includesNotes, setIncludesNotes] = useState(false);
    const rowCount = sumBy(plan?.outings, ({ pitches }) => pitches.length);
    const canAddOutings = isOutingReport(kind) && subjects.length > 1 && subject?.id !== ALL_OUTINGS_ID;
    const pdfDescription = subject?.id === ALL_OUTINGS_ID ? `A summary with one line for each ${kind}` : PDF_DESCRIPTIONS[kind];
    return (
        <Screen title="Export" footer={<ExportButtons plan={plan} includesNotes={includesNotes} />}>
            <DamagedOutingsNotice />
            <SegmentedChoice label="Report" options={KIND_OPTIONS} value={kind} onChange={selectKind} />
            {subject && <SubjectField kind={kind} subjects={subjects} subject={subject} onChange={selectSubject} />}
            <FieldFrame label="Dates" hint={canAddOutings ? `Pick dates to export several ${kind}s at once.` : undefined}>
                <DateRangeFilter range={range} onChange={selectRange} />
            </FieldFrame>
            {plan?.buildPdf ? (
                <>
                    <SectionCard title="PDF, to read or print" subtitle={pdfDescription}>
                        <SwitchRow
                            title="Include my notes"
                            description="They stay private unless this is on"
                            value={includesNotes}
                            onChange={setIncludesNotes}
                            testID="export-notes-switch"
                        />
                    </SectionCard>
                    <SectionCard title="CSV, for a spreadsheet" subtitle={`${formatQuantity(rowCount, 'row')}, one for each pitch`}>
                        <SwitchRow
                            title="Add names and game details"
                            description="Date, opponent, inning and outcome"
                            {...csvDetailsSetting}
                            testID="export-details-switch"
                        />
                    </SectionCard>
                </>
            ) : (
                <EmptyExport kind={kind} hasSubject={subject !== undefined} range={range} onRangeChange={selectRange} />
            )}
        </Screen>
    );
}
