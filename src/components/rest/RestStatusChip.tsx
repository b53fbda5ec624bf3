import { useMemo, type ReactNode } from 'react';
import { findRecord } from '../../domain/database';
import { formatRestHeadline, formatShortRestStatus, getRestStatus } from '../../domain/rest';
import { useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { StatusChip } from '../common';
import { REST_LEVEL_STYLES } from './restLevelStyles';

interface RestStatusChipProps {
    pitcherId: string;
    /** Prints "Back Thu" in place of "Unavailable for 2 days, back Thursday". */
    isCompact?: boolean;
}

export function RestStatusChip({ pitcherId, isCompact }: RestStatusChipProps): ReactNode {
    const database = useDatabase();
    const today = useToday();
    const status = useMemo(
        () => findRecord(database.pitchers, pitcherId) && getRestStatus(database, pitcherId, today),
        [database, pitcherId, today]
    );
    if (!status) return null;
    const label = isCompact ? formatShortRestStatus(status) : formatRestHeadline(status);
    return <StatusChip label={label} {...REST_LEVEL_STYLES[status.level]} testID="rest-status-chip" />;
}
