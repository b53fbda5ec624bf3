import type { ReactNode } from 'react';
import { addCalendarDays, formatDay } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/model';
import { useToday } from '../../hooks/useToday';
import { ChoiceChips } from '../common';
import { DateField, FieldFrame } from '../form';

interface RecentDayFieldProps {
    value: CalendarDay;
    onChange: (day: CalendarDay) => void;
}

const RECENT_DAY_COUNT = 7;

/** A date field with a chip for each of the last seven days. */
export function RecentDayField({ value, onChange }: RecentDayFieldProps): ReactNode {
    const today = useToday();
    const options = Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
        const day = addCalendarDays(today, -index);
        return { value: day, label: index === 0 ? 'Today' : formatDay(day, 'shortWeekday') };
    });
    return (
        <FieldFrame>
            <DateField label="Date" value={value} onChange={onChange} />
            <ChoiceChips label="Recent days" options={options} value={value} onChange={onChange} scrolls />
        </FieldFrame>
    );
}
