import times from 'lodash/times';
import type { ReactNode } from 'react';
import { addCalendarDays } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/model';
import { useToday } from '../../hooks/useToday';
import { DateField, FieldFrame } from '../form';
import { DayChips } from './DayChips';

interface RecentDayFieldProps {
    value: CalendarDay;
    onChange: (day: CalendarDay) => void;
}

const RECENT_DAY_COUNT = 7;

/** A date field with a chip for each of the last seven days. */
export function RecentDayField({ value, onChange }: RecentDayFieldProps): ReactNode {
    const today = useToday();
    const days = times(RECENT_DAY_COUNT, (index) => addCalendarDays(today, -index));
    return (
        <FieldFrame>
            <DateField label="Date" value={value} onChange={onChange} />
            <DayChips label="Recent days" days={days} value={value} onChange={onChange} />
        </FieldFrame>
    );
}
