import { useState, type ReactNode } from 'react';
import { isOutingReport, type ExportSubject, type ReportKind } from '../../reports/export';
import { Notice, PickerSheet } from '../common';
import { SelectField } from '../form';
import { PitcherSelectField } from '../rest';

interface SubjectFieldProps {
    kind: ReportKind;
    subjects: readonly ExportSubject[];
    subject: ExportSubject | undefined;
    onChange: (subjectId: string) => void;
}

export function SubjectField({ kind, subjects, subject, onChange }: SubjectFieldProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const label = `Which ${kind}`;
    if (!subject) {
        const nextStep = isOutingReport(kind) ? 'Chart one, or choose other dates.' : 'Add one on the Roster tab.';
        return <Notice message={`No ${kind}s to export. ${nextStep}`} />;
    }
    if (kind === 'pitcher') {
        return (
            <PitcherSelectField label={label} pitcherId={subject.id} includesArchived onChange={onChange} testID="export-subject" />
        );
    }
    const value = [subject.title, subject.description].filter(Boolean).join(' · ');
    return (
        <>
            <SelectField label={label} value={value} onPress={() => setIsOpen(true)} testID="export-subject" />
            {isOpen && (
                <PickerSheet
                    title={label}
                    options={subjects}
                    selectedId={subject.id}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
