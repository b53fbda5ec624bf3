import type { ReactNode } from 'react';
import { BullpenSummaryScreen } from '../../../src/components/bullpen/summary/BullpenSummaryScreen';
import { BullpenRoute } from '../../../src/components/routing/BullpenRoute';

export default function BullpenSummaryRoute(): ReactNode {
    return <BullpenRoute renderScreen={({ id }) => <BullpenSummaryScreen sessionId={id} />} />;
}
