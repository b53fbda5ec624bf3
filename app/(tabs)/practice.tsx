import type { ReactNode } from 'react';
import { PracticeScreen } from '../../src/components/practice/PracticeScreen';

export default function PracticeRoute(): ReactNode {
    return <PracticeScreen />;
}
