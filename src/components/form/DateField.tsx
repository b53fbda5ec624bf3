import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';
import { formatDay, parseCalendarDay, toCalendarDay } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/model';
import { SelectField } from './SelectField';

interface DateFieldProps {
    label: string;
    value: CalendarDay;
    onChange: (day: CalendarDay) => void;
    error?: string;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

registerTranslation('en', en);

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);

    function confirmDate({ date }: { date: Date | undefined }): void {
        setIsOpen(false);
        if (date) onChange(toCalendarDay(date));
    }

    return (
        <>
            <SelectField {...fieldProps} value={formatDay(value, 'long')} icon="calendar" onPress={() => setIsOpen(true)} />
            {isOpen && (
                <DatePickerModal
                    visible
                    locale="en"
                    mode="single"
                    label={fieldProps.label}
                    date={parseCalendarDay(value)}
                    onDismiss={() => setIsOpen(false)}
                    onConfirm={confirmDate}
                />
            )}
        </>
    );
}
