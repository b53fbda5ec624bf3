import { useState, type ReactNode } from 'react';
import { formatDay } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/model';
import { useToday } from '../../hooks/useToday';
import { AppButton, AppText, Sheet } from '../common';
import { DateField } from '../form';
import type { GameEditor } from './useGameEditor';

interface GameDaySheetProps {
    editor: GameEditor;
    /** The index of the first pitch of the new day, or the number of entries when that pitch is still to come. */
    entryIndex: number;
    /** Defaults to today. */
    suggestedDay?: CalendarDay;
    onClose: () => void;
}

/** Records the day on which a suspended game went on. */
export function GameDaySheet({ editor, entryIndex, suggestedDay, onClose }: GameDaySheetProps): ReactNode {
    const today = useToday();
    const [error, setError] = useState<string>();
    const step = editor.steps[entryIndex];
    const currentDay = (step?.before ?? editor.state).date;
    const laterDay = suggestedDay ?? today;

    function selectDay(date: CalendarDay): void {
        const firstDay = editor.game.date;
        if (date < firstDay) return setError(`Pick ${formatDay(firstDay, 'short')}, when the game started, or a later day`);
        onClose();
        editor.applyEdits(`Resumed ${formatDay(date, 'short')}`, [
            { kind: 'insertEvent', entryIndex, payload: { kind: 'gameResumed', date } },
        ]);
    }

    return (
        <Sheet title="When did play resume?" onClose={onClose} testID="game-day-sheet">
            <AppText tone="muted">
                {`From ${step ? `pitch ${step.entry.seq}` : 'the next pitch'} on, rest days count from the day you pick. Earlier pitches keep their day.`}
            </AppText>
            {laterDay > currentDay && (
                <AppButton
                    label={laterDay === today ? `Today, ${formatDay(today, 'short')}` : formatDay(laterDay, 'withWeekday')}
                    onPress={() => selectDay(laterDay)}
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
