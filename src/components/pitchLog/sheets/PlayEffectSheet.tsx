import { useState, type ReactNode } from 'react';
import { countRunners, describeRunners, getPlayEffect } from '../../../domain/game';
import type { AppearanceSpan } from '../../../domain/gameEditing';
import { OUTCOME_LABELS } from '../../../domain/labels';
import { AppButton, Sheet } from '../../common';
import { PlayEffectFields } from '../../pitch';
import type { LogSheetProps } from './logSheet';

interface PlayEffectSheetProps extends LogSheetProps {
    span: AppearanceSpan;
}

/** Sets the runners, outs and runs that the closing play of an appearance left. */
export function PlayEffectSheet({ span, onSave, onClose }: PlayEffectSheetProps): ReactNode {
    const { appearance } = span;
    const { before } = span.lastStep;
    const [effect, setEffect] = useState(() => getPlayEffect(appearance, before));
    return (
        <Sheet
            title="After the play"
            subtitle={`${OUTCOME_LABELS[appearance.outcome]} · ${describeRunners(before.runners)} before it`}
            footer={
                <AppButton
                    label="Save"

                    onPress={() => onSave('Play changed', [{ kind: 'changePlayDetails', paId: appearance.id, details: effect }])}
                    testID="save-button"
                />
            }
            onClose={onClose}
        >
            <PlayEffectFields
                effect={effect}
                playerCount={countRunners(before.runners) + 1}
                outsBefore={before.outs}
                onChange={setEffect}
            />
        </Sheet>
    );
}
