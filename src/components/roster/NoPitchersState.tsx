import { useState, type ReactNode } from 'react';
import { EmptyState, type IconName } from '../common';
import { PitcherFormSheet } from './PitcherFormSheet';

interface NoPitchersStateProps {
    icon: IconName;
    message: string;
}

/** The empty state of a screen that needs a pitcher. It adds one in place. */
export function NoPitchersState({ icon, message }: NoPitchersStateProps): ReactNode {
    const [isFormOpen, setIsFormOpen] = useState(false);
    return (
        <EmptyState
            icon={icon}
            title="Add a pitcher first"
            message={message}
            action={{ label: 'Add pitcher', onPress: () => setIsFormOpen(true) }}
        >
            {isFormOpen && <PitcherFormSheet onClose={() => setIsFormOpen(false)} />}
        </EmptyState>
    );
}
