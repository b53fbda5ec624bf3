import type { ReactNode } from 'react';
import type { ExportSubject, ReportKind } from '../../reports/export';
import { PickerField } from '../form';
import { PitcherSelectField } from '../rest/PitcherSelectField';

interface SubjectFieldProps {
    kind: ReportKind;
    subjects: readonly ExportSubject[];
    subject: ExportSubject;
    onChange: (subjectId: string) => void;
}

export function SubjectField({ kind, subjects, subject, onChange }: SubjectFieldProps): ReactNode {
    const label = `Which ${kind}`;
    if (kind === 'pitcher') {
        return (
            <PitcherSelectField label={label} pitcherId={subject.id} includesArchived onChange={onChange} testID="export-subject" />
        );
    }
    const value = [subject.title, subject.description].filter(Boolean).join(' · ');
    return (
        <PickerField
            label={label}
            value={value}
            options={subjects}
            selectedId={subject.id}
            onChange={onChange}
            testID="export-subject"
        />
    );
}
