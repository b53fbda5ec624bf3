import { useState, type ReactNode } from 'react';
import { formatDay } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/model';
import { useToday } from '../../hooks/useToday';
import { AppButton, AppText, Sheet } from '../common';
import { DateField } from '../form';

interface GameDaySheetProps {
    title: string;
    /** The day on which the game started; an earlier day is refused. */
    firstDay: CalendarDay;
    currentDay: CalendarDay;
    /** Called after `onClose`. */
    onSelect: (day: CalendarDay) => void;
    onClose: () => void;
}

/** Chooses the day of a part of a suspended game. */
export function GameDaySheet({ title, firstDay, currentDay, onSelect, onClose }: GameDaySheetProps): ReactNode {
    const today = useToday();
    const [error, setError] = useState<string>();

    function selectDay(day: CalendarDay): void {
        if (day < firstDay) return setError(`Pick ${formatDay(firstDay, 'short')}, when the game started, or a later day`);
        onClose();
        onSelect(day);
    }

    return (
        <Sheet title={title} onClose={onClose} testID="game-day-sheet">
            <AppText tone="muted">Rest days count from the day each pitch was thrown. Earlier pitches keep their day.</AppText>
            {today > currentDay && (
                <AppButton
                    label={`Today, ${formatDay(today, 'short')}`}
                    onPress={() => selectDay(today)}
                    testID="resume-today-button"
                />
            )}
            <AppButton
                label={`Still ${formatDay(currentDay, 'withWeekday')}`}
                mode="outlined"
                onPress={() => selectDay(currentDay)}
                testID="resume-same-day-button"
            />
            <DateField label="Another day" value={currentDay} error={error} onChange={selectDay} />
        </Sheet>
    );
}
