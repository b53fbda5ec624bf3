import type { ReactNode } from 'react';
import { getRecord } from '../../../domain/database';
import { getHitterName, getInsertionPoint, UNKNOWN_PITCH_DETAILS, type AppearanceSpan } from '../../../domain/gameEditing';
import { formatOrdinal } from '../../../domain/labels';
import type { LogSheetProps } from './logSheet';
import { PitchFormSheet } from './PitchFormSheet';

interface InsertPitchSheetProps extends LogSheetProps {
    span: AppearanceSpan;
    pitchIndex: number;
}

export function InsertPitchSheet({ editor, span, pitchIndex, onSave, onClose }: InsertPitchSheetProps): ReactNode {
    const { appearance, pitches } = span;
    const { pitcherId, state } = getInsertionPoint(span, pitchIndex);
    return (
        <PitchFormSheet
            title="Add a pitch"
            subtitle={`${formatOrdinal(pitchIndex + 1)} pitch to ${getHitterName(editor.database, appearance.hitterId)}`}
            initialDetails={UNKNOWN_PITCH_DETAILS}
            arsenal={getRecord(editor.database.pitchers, pitcherId).arsenal}
            batterSide={appearance.batterSide}
            state={state}
            laterPitchCount={pitches.length - pitchIndex}
            submitLabel="Add pitch"
            onSubmit={(details) => onSave('Pitch added', [{ kind: 'insertPitch', paId: appearance.id, pitchIndex, details }])}
            onClose={onClose}
        />
    );
}
