import type { ReactNode } from 'react';
import { PitcherRoster } from '../../../src/components/roster/PitcherRoster';

export default function PitchersRoute(): ReactNode {
    return <PitcherRoster />;
}
