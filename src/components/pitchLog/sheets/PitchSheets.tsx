import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { formatCount } from '../../../domain/count';
import { getRecord } from '../../../domain/database';
import { getEntryResult } from '../../../domain/game';
import {
    getAppearanceSpan,
    getDefaultBatterSide,
    getHitterName,
    getInsertionPoint,
    getStepPosition,
    type AppearanceSpan,
    type PitchDetails,
} from '../../../domain/gameEditing';
import { formatOrdinal } from '../../../domain/labels';
import { contactSchema, type Pitch } from '../../../domain/model';
import { useAppTheme } from '../../../styles/theme';
import { AppButton, IconAction } from '../../common';
import type { LogSheetProps } from './logSheet';
import { PitchFormSheet } from './PitchFormSheet';

/** A missed pitch starts with no known type or location, so that nothing is assumed. */
const NEW_PITCH_DETAILS: PitchDetails = { type: 'OTHER', zone: null, intendedZone: null, velocity: null, result: 'ball' };

export function EditPitchSheet({ editor, pitch, onSave, onOpenSheet, onClose }: LogSheetProps & { pitch: Pitch }): ReactNode {
    const { colors } = useAppTheme();
    const span = getAppearanceSpan(editor, pitch.paId);
    const { appearance, pitches } = span;
    const initialDetails = { ...pick(pitch, 'type', 'zone', 'intendedZone', 'velocity'), result: getEntryResult(pitch, span) };

    function savePitch(details: PitchDetails): void {
        if (isEqual(details, initialDetails)) onClose();
        else onSave(`Pitch ${pitch.seq} changed`, [{ kind: 'changePitch', pitchId: pitch.id, details }]);
    }

    return (
        <PitchFormSheet
            title={`Pitch ${pitch.seq}`}
            subtitle={`${formatCount(pitch)} to ${getHitterName(editor.database, appearance.hitterId)}`}
            initialDetails={initialDetails}
            initialContact={pitch.result === 'inPlay' ? contactSchema.parse(appearance) : undefined}
            arsenal={getRecord(editor.database.pitchers, pitch.pitcherId).arsenal}
            batterSide={appearance.batterSide}
            state={getStepPosition(editor, pitch.id).step.before}
            laterPitchCount={pitches.filter(({ seq }) => seq > pitch.seq).length}
            renderActions={(isDirty) => (
                <>
                    <IconAction
                        icon="delete-outline"
                        label="Delete pitch"
                        color={colors.error}
                        onPress={() => onSave(`Pitch ${pitch.seq} deleted`, [{ kind: 'deleteEntry', entryId: pitch.id }])}
                        testID="delete-pitch-button"
                    />
                    <AppButton
                        label="More"
                        mode="outlined"
                        disabled={isDirty}
                        onPress={() => onOpenSheet({ kind: 'pitchActions', pitch })}
                    />
                </>
            )}
            submitLabel="Save"
            onSubmit={savePitch}
            onClose={onClose}
        />
    );
}

export function InsertPitchSheet({
    editor,
    span,
    pitchIndex,
    onSave,
    onClose,
}: LogSheetProps & { span: AppearanceSpan; pitchIndex: number }): ReactNode {
    const { appearance, pitches } = span;
    const { pitcherId, state } = getInsertionPoint(span, pitchIndex);
    return (
        <PitchFormSheet
            title="Add a pitch"
            subtitle={`${formatOrdinal(pitchIndex + 1)} pitch to ${getHitterName(editor.database, appearance.hitterId)}`}
            initialDetails={NEW_PITCH_DETAILS}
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

export function InsertAppearanceSheet({
    editor,
    span,
    hitterId,
    onSave,
    onClose,
}: LogSheetProps & { span: AppearanceSpan; hitterId: string }): ReactNode {
    const { database } = editor;
    const { pitcherId } = span.pitches[0] ?? span.appearance;
    const { arsenal } = getRecord(database.pitchers, pitcherId);
    return (
        <PitchFormSheet
            title="Add an at-bat"
            subtitle={`One pitch to ${getHitterName(database, hitterId)}. Add the others afterward.`}
            initialDetails={NEW_PITCH_DETAILS}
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
