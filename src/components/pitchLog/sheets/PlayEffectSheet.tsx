import { useState, type ReactNode } from 'react';
import { balancePlayEffect, countRunners, describeRunners, getPlayEffect, type PlayEffect } from '../../../domain/game';
import type { AppearanceSpan } from '../../../domain/gameEditing';
import { formatQuantity, OUTCOME_LABELS } from '../../../domain/labels';
import { AppButton, Notice, Sheet, Stepper } from '../../common';
import { BaseSelector } from '../../pitch';
import type { LogSheetProps } from './logSheet';

interface PlayEffectSheetProps extends LogSheetProps {
    span: AppearanceSpan;
}

/** Sets the runners, outs and runs that the closing play of an appearance left. */
export function PlayEffectSheet({ span, onSave, onClose }: PlayEffectSheetProps): ReactNode {
    const { appearance } = span;
    const { before } = span.lastStep;
    const [effect, setEffect] = useState(() => getPlayEffect(appearance, before));
    const playerCount = countRunners(before.runners) + 1;
    const isPossible = effect.outsOnPlay + countRunners(effect.runnersAfter) <= playerCount;
    const changeEffect = (changes: Partial<PlayEffect>): void =>
        setEffect(balancePlayEffect(playerCount, { ...effect, ...changes }));
    return (
        <Sheet
            title="After the play"
            subtitle={`${OUTCOME_LABELS[appearance.outcome]} · ${describeRunners(before.runners)} before it`}
            footer={
                <AppButton
                    label="Save"
                    disabled={!isPossible}
                    onPress={() => onSave('Play changed', [{ kind: 'changePlayDetails', paId: appearance.id, details: effect }])}
                    testID="save-button"
                />
            }
            onClose={onClose}
        >
            <BaseSelector runners={effect.runnersAfter} onChange={(runnersAfter) => changeEffect({ runnersAfter })} />
            <Stepper
                label="Outs on the play"
                value={effect.outsOnPlay}
                max={3 - before.outs}
                onChange={(outsOnPlay) => changeEffect({ outsOnPlay })}
            />
            <Stepper
                label="Runs scored"
                value={effect.runsOnPlay}
                max={balancePlayEffect(playerCount, effect).runsOnPlay}
                onChange={(runsOnPlay) => setEffect({ ...effect, runsOnPlay })}
            />
            {!isPossible && (
                <Notice
                    tone="error"
                    message={`Too many runners and outs: this play had ${formatQuantity(playerCount, 'player')}.`}
                />
            )}
        </Sheet>
    );
}
