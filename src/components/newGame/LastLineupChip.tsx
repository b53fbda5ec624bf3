import isEqual from 'lodash/isEqual';
import { useMemo, type ReactNode } from 'react';
import { getRecord } from '../../domain/database';
import { formatQuantity } from '../../domain/labels';
import { createLineupEntry, findLastLineup } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { Chip } from '../common';
import type { LineupEditor } from './useNewGameForm';

interface LastLineupChipProps {
    editor: LineupEditor;
}

/** Toggles the last lineup against the opponent. It is hidden while it would overwrite a different lineup. */
export function LastLineupChip({ editor: { opponent, lineup, setLineup } }: LastLineupChipProps): ReactNode {
    const database = useDatabase();
    const lastLineup = useMemo(
        () => findLastLineup(database, opponent).map((id) => createLineupEntry(getRecord(database.hitters, id), opponent)),
        [database, opponent]
    );
    const isSelected = isEqual(lineup, lastLineup);
    if (lastLineup.length === 0 || (lineup.length > 0 && !isSelected)) return null;
    return (
        <Chip
            role="checkbox"
            label={`Use their last lineup (${formatQuantity(lastLineup.length, 'hitter')})`}
            isSelected={isSelected}
            onPress={() => setLineup(isSelected ? [] : lastLineup)}
            testID="last-lineup-button"
        />
    );
}
