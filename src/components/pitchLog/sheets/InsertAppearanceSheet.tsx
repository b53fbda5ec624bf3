import type { ReactNode } from 'react';
import { getRecord } from '../../../domain/database';
import { getDefaultBatterSide, getHitterName, UNKNOWN_PITCH_DETAILS, type AppearanceSpan } from '../../../domain/gameEditing';
import type { LogSheetProps } from './logSheet';
import { PitchFormSheet } from './PitchFormSheet';

interface InsertAppearanceSheetProps extends LogSheetProps {
    span: AppearanceSpan;
    hitterId: string;
}

export function InsertAppearanceSheet({ editor, span, hitterId, onSave, onClose }: InsertAppearanceSheetProps): ReactNode {
    const { database } = editor;
    const { pitcherId } = span.pitches[0] ?? span.appearance;
    const { arsenal } = getRecord(database.pitchers, pitcherId);
    return (
        <PitchFormSheet
            title="Add an at-bat"
            subtitle={`One pitch to ${getHitterName(database, hitterId)}. Add the others afterward.`}
            initialDetails={UNKNOWN_PITCH_DETAILS}
            arsenal={arsenal}
            batterSide={getDefaultBatterSide(database, span, getRecord(database.hitters, hitterId))}
            state={span.firstStep.before}
            laterPitchCount={0}
            submitLabel="Add at-bat"
            onSubmit={(details) =>
                onSave('At-bat added', [{ kind: 'insertAppearance', paId: span.appearance.id, hitterId, details }])
            }
            onClose={onClose}
        />
    );
}
