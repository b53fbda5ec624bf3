import { useState } from 'react';
import { formatQuantities } from '../../domain/labels';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { ImportTotals } from '../../importers/plan/planImport';
import { canUndoImport, type AppliedImport } from '../../importers/plan/undoImport';
import type { Services } from '../../services/types';
import { undoImport } from '../../state/imports/importThunks';
import { describeTotals } from './importLabels';

export interface CompletedImport extends AppliedImport {
    readonly title: string;
    readonly totals: ImportTotals;
}

interface LastImport {
    readonly lastImport: CompletedImport | undefined;
    readonly setLastImport: (completedImport: CompletedImport | undefined) => void;
    readonly undoLastImport: () => Promise<void>;
}

/** Outlives the screen, so that the user can look at the imported data before deciding to undo. */
const lastImportsByApp = new WeakMap<Services, CompletedImport | undefined>();

export function useLastImport(): LastImport {
    const services = useServices();
    const database = useDatabase();
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const showToast = useToast();
    const [lastImport, setState] = useState(() => lastImportsByApp.get(services));

    function setLastImport(completedImport: CompletedImport | undefined): void {
        lastImportsByApp.set(services, completedImport);
        setState(completedImport);
    }

    async function undoLastImport(): Promise<void> {
        if (!lastImport) return;
        const message = `This takes back ${describeTotals(lastImport.totals)}. Anything that you have changed or used since then stays.`;
        if (!(await confirm({ title: 'Undo this import?', message, confirmLabel: 'Undo import', isDestructive: true }))) return;
        const { keptOutingCount, keptPlayerCount } = dispatch(undoImport(lastImport));
        setLastImport(undefined);
        const keptText = formatQuantities([
            [keptOutingCount, 'outing'],
            [keptPlayerCount, 'player'],
        ]);
        showToast({ message: keptText ? `Import undone. Kept ${keptText} that you changed or used.` : 'Import undone.' });
    }

    return {
        lastImport: lastImport && canUndoImport(database, lastImport) ? lastImport : undefined,
        setLastImport,
        undoLastImport,
    };
}
