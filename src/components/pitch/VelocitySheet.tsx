import type { ReactNode } from 'react';
import { Sheet } from '../common';
import { VelocityKeypad } from './VelocityKeypad';

interface VelocitySheetProps {
    /** Names the pitch that the velocity belongs to. */
    subtitle?: string;
    initialVelocity: number | null;
    /** Called after `onClose`. */
    onSave: (velocity: number | null) => void;
    onClose: () => void;
}

export function VelocitySheet({ subtitle, initialVelocity, onSave, onClose }: VelocitySheetProps): ReactNode {
    function saveVelocity(velocity: number | null): void {
        onClose();
        onSave(velocity);
    }

    return (
        <Sheet title="Velocity" subtitle={subtitle} onClose={onClose} testID="velocity-sheet">
            <VelocityKeypad initialVelocity={initialVelocity} onSave={saveVelocity} />
        </Sheet>
    );
}
