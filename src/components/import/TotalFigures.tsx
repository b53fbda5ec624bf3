import type { ReactNode } from 'react';
import type { ImportTotals } from '../../importers/plan/planImport';
import { FigureGrid } from '../common';
import { listTotalFigures } from './importLabels';

interface TotalFiguresProps {
    totals: ImportTotals;
}

export function TotalFigures({ totals }: TotalFiguresProps): ReactNode {
    const figures = listTotalFigures(totals);
    return (
        <FigureGrid figures={figures} columnCount={figures.length === 4 ? 2 : Math.min(figures.length, 3)} testID="import-totals" />
    );
}
