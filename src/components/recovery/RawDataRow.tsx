import type { ReactNode } from 'react';
import { useShareExport } from '../../hooks/useShareExport';
import { useAppDispatch } from '../../hooks/useStore';
import { createRawDataFile } from '../../state/backup/backupFileThunks';
import { ListRow } from '../common';

export function RawDataRow(): ReactNode {
    const dispatch = useAppDispatch();
    const { shareFile, isSharing } = useShareExport();
    return (
        <ListRow
            icon="file-code-outline"
            title="Export raw data"
            description={isSharing ? 'Preparing the file…' : 'A copy of everything stored, including what didn’t open'}
            onPress={() => void shareFile(() => dispatch(createRawDataFile()))}
            testID="raw-export-button"
        />
    );
}
