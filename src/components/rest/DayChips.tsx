import type { ReactNode } from 'react';
import { formatDay } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/model';
import { useToday } from '../../hooks/useToday';
import { ChoiceChips, type ChoiceProps } from '../common';

interface DayChipsProps extends Omit<ChoiceProps<CalendarDay>, 'options'> {
    /** At most seven consecutive days, so that their weekdays are distinct. */
    days: readonly CalendarDay[];
}

export function DayChips({ days, ...choiceProps }: DayChipsProps): ReactNode {
    const today = useToday();
    const options = days.map((day) => ({ value: day, label: day === today ? 'Today' : formatDay(day, 'shortWeekday') }));
    return <ChoiceChips {...choiceProps} options={options} scrolls />;
}
