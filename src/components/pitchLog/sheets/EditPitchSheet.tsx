import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { formatCount } from '../../../domain/count';
import { getRecord } from '../../../domain/database';
import { getEntryResult } from '../../../domain/game';
import { getAppearanceSpan, getHitterName, getStepPosition, type PitchDetails } from '../../../domain/gameEditing';
import { contactSchema, type Pitch } from '../../../domain/model';
import { useAppTheme } from '../../../styles/theme';
import { AppButton, IconAction } from '../../common';
import type { LogSheetProps } from './logSheet';
import { PitchFormSheet } from './PitchFormSheet';

interface EditPitchSheetProps extends LogSheetProps {
    pitch: Pitch;
}

export function EditPitchSheet({ editor, pitch, onSave, onOpenSheet, onClose }: EditPitchSheetProps): ReactNode {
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
