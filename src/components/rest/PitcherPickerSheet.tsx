import { useMemo, type ReactNode } from 'react';
import type { CalendarDay } from '../../domain/model';
import { formatPlayerName, sortByName } from '../../domain/players';
import { describeRestStatus, formatShortRestStatus, getRestStatus } from '../../domain/rest';
import { useAppSelector, useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { PickerSheet, StatusChip, type PickerOption } from '../common';
import { REST_LEVEL_STYLES } from './restLevelStyles';

interface PitcherPickerSheetProps {
    selectedId: string | null;
    /** The day of the rest status; defaults to today. */
    day?: CalendarDay;
    title?: string;
    /** Also lists archived pitchers, for a picker over past outings. */
    includesArchived?: boolean;
    footer?: ReactNode;
    /** Called after `onClose`. */
    onSelect: (pitcherId: string) => void;
    onClose: () => void;
}

/** The pitcher picker of every screen. Each row shows his rest status. */
export function PitcherPickerSheet({
    day,
    title = 'Choose a pitcher',
    includesArchived,
    ...sheetProps
}: PitcherPickerSheetProps): ReactNode {
    const database = useDatabase();
    const today = useToday();
    const hasDamagedOutings = useAppSelector((state) => state.persistence.damagedOutingIds.length > 0);
    const { selectedId } = sheetProps;
    const options = useMemo(() => {
        const pitchers = database.pitchers.filter(({ id, active }) => active || includesArchived || id === selectedId);
        return sortByName(pitchers).map((pitcher): PickerOption => {
            const status = getRestStatus(database, pitcher.id, day ?? today);
            const profile = [`${pitcher.throws}HP`, pitcher.teamName, !pitcher.active && 'Archived'].filter(Boolean).join(' · ');
            return {
                id: pitcher.id,
                title: formatPlayerName(pitcher),
                description: status.level === 'available' ? profile : `${profile}\n${describeRestStatus(status)}`,
                trailing: <StatusChip label={formatShortRestStatus(status)} {...REST_LEVEL_STYLES[status.level]} />,
            };
        });
    }, [database, day, today, includesArchived, selectedId]);
    return (
        <PickerSheet
            {...sheetProps}
            title={title}
            subtitle={hasDamagedOutings ? 'Some outings can’t be read, so rest days leave them out.' : undefined}
            options={options}
            emptyMessage="No pitchers yet. Add one in Roster."
        />
    );
}
