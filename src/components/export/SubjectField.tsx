import { useState, type ReactNode } from 'react';
import type { ExportSubject, ReportKind } from '../../reports/export';
import { PickerSheet } from '../common';
import { SelectField } from '../form';
import { PitcherSelectField } from '../rest';

interface SubjectFieldProps {
    kind: ReportKind;
    subjects: readonly ExportSubject[];
    subject: ExportSubject;
    onChange: (subjectId: string) => void;
}

export function SubjectField({ kind, subjects, subject, onChange }: SubjectFieldProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const label = `Which ${kind}`;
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
