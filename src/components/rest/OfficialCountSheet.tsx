import { useState, type ReactNode } from 'react';
import { formatDay } from '../../domain/calendar';
import { getRecord } from '../../domain/database';
import { formatPitchQuantity } from '../../domain/labels';
import type { CalendarDay } from '../../domain/model';
import { findOfficialCount, listChartedWorkloads } from '../../domain/rest';
import { useDatabase } from '../../hooks/useStore';
import { ListRow, Sheet } from '../common';
import { OutingFormSheet } from './OutingFormSheet';

interface OfficialCountSheetProps {
    gameId: string;
    pitcherId: string;
    onClose: () => void;
}

export function OfficialCountSheet({ gameId, pitcherId, onClose }: OfficialCountSheetProps): ReactNode {
    const database = useDatabase();
    const game = getRecord(database.games, gameId);
    const workloads = listChartedWorkloads(database, game, pitcherId);
    const [selectedDate, setSelectedDate] = useState<CalendarDay>();
    if (selectedDate || workloads.length <= 1) {
        const key = { gameId, pitcherId, date: selectedDate ?? workloads[0]?.date ?? game.date };
        return <OutingFormSheet draft={findOfficialCount(database, key) ?? key} onClose={onClose} />;
    }
    return (
        <Sheet title="Official count" subtitle="He pitched on more than one day. Choose the day to correct." onClose={onClose}>
            {workloads.map(({ date, pitchCount }) => (
                <ListRow
                    key={date}
                    title={formatDay(date, 'withWeekday')}
                    description={`${formatPitchQuantity(pitchCount)} charted`}
                    onPress={() => setSelectedDate(date)}
                />
            ))}
        </Sheet>
    );
}
