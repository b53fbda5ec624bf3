import { useState, type ReactNode } from 'react';
import { IconAction } from '../common';
import { ActionMenuSheet, type ActionMenuSheetProps } from './ActionMenuSheet';

/** A "more" button that opens an `ActionMenuSheet`. */
export function ActionMenuButton(menuProps: Omit<ActionMenuSheetProps, 'onClose'>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconAction icon="dots-vertical" label={`Actions for ${menuProps.title}`} onPress={() => setIsOpen(true)} />
            {isOpen && <ActionMenuSheet {...menuProps} onClose={() => setIsOpen(false)} />}
        </>
    );
}
