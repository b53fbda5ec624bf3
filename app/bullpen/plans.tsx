import type { ReactNode } from 'react';
import { PlansScreen } from '../../src/components/bullpen/plans/PlansScreen';

export default function BullpenPlansRoute(): ReactNode {
    return <PlansScreen />;
}
