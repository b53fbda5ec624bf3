import type { ReactNode } from 'react';
import { BullpenListScreen } from '../../src/components/bullpen/BullpenListScreen';

export default function BullpenListRoute(): ReactNode {
    return <BullpenListScreen />;
}
