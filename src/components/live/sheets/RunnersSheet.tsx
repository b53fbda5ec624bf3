import { useState, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import {
    countRunners,
    createRunnerCommand,
    describeOutcome,
    findCorrectablePlay,
    getPlayEffect,
    type PlayEffect,
} from '../../../domain/game';
import { AppButton, Sheet } from '../../common';
import { PlayEffectFields } from '../../pitch';
import type { LiveSheetProps } from './liveSheet';
import { RunnerPlayChips } from './RunnerPlayChips';

/** Corrects the runners of the play just recorded, or moves runners between pitches. */
export function RunnersSheet({ live: { state, steps }, onSubmit, onClose }: LiveSheetProps): ReactNode {
    const lastPlay = findCorrectablePlay(steps);
    const before = lastPlay?.before ?? state;
    const initialEffect = lastPlay
        ? getPlayEffect(lastPlay.appearance, before)
        : { outsOnPlay: 0, runsOnPlay: 0, runnersAfter: state.runners };
    const playerCount = countRunners(before.runners) + Number(lastPlay !== null && lastPlay.appearance.outcome !== 'incomplete');
    const [editedEffect, setEditedEffect] = useState<PlayEffect | null>(null);
    const effect = editedEffect ?? initialEffect;
    return (
        <Sheet
            title="Runners"
            subtitle={lastPlay ? `Last play: ${describeOutcome(lastPlay.appearance).toLowerCase()}` : undefined}
            onClose={onClose}
            footer={
                <AppButton
                    label="Save"
                    disabled={!editedEffect}
                    onPress={() => onSubmit(lastPlay ? { kind: 'correctPlay', effect } : createRunnerCommand(effect))}
                    testID="save-button"
                />
            }
        >
            <PlayEffectFields effect={effect} playerCount={playerCount} outsBefore={before.outs} onChange={setEditedEffect} />
            {state.runners !== 0 && (
                <>
                    <Divider />
                    <RunnerPlayChips runners={state.runners} onSubmit={onSubmit} />
                </>
            )}
        </Sheet>
    );
}
