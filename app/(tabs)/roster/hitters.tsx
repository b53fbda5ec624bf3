import type { ReactNode } from 'react';
import { HitterRoster } from '../../../src/components/roster/HitterRoster';

export default function HittersRoute(): ReactNode {
    return <HitterRoster />;
}
