import type { ReactNode } from 'react';
import { inferPlayKind, type AppearanceSpan, type GameEdit } from '../../../domain/gameEditing';
import { contactSchema } from '../../../domain/model';
import { InPlaySheet } from '../../pitch';
import type { LogSheetProps } from './logSheet';

interface ContactSheetProps extends LogSheetProps {
    span: AppearanceSpan;
}

/** Edits a ball in play. Choosing the outcome that it already has keeps runners who were corrected by hand. */
export function ContactSheet({ span, onSave, onClose }: ContactSheetProps): ReactNode {
    const { appearance, lastStep } = span;
    const paId = appearance.id;
    return (
        <InPlaySheet
            state={lastStep.before}
            initialContact={contactSchema.parse(appearance)}
            onSelect={({ play, contact }) => {
                const edits: GameEdit[] = [{ kind: 'changePlayDetails', paId, details: contact }];
                if (play !== (inferPlayKind(span) ?? appearance.outcome)) edits.push({ kind: 'changeOutcome', paId, play });
                onSave('Ball in play changed', edits);
            }}
            onClose={onClose}
        />
    );
}
