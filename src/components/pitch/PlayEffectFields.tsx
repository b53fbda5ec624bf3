import type { ReactNode } from 'react';
import { balancePlayEffect, type PlayEffect } from '../../domain/game';
import { AppText, Stepper } from '../common';
import { BaseSelector } from './BaseSelector';

interface PlayEffectFieldsProps {
    effect: PlayEffect;
    /** The batter and the runners who took part in the play. */
    playerCount: number;
    outsBefore: number;
    onChange: (effect: PlayEffect) => void;
}

/** The runners, runs and outs that a play left. Changing the runners or the outs derives the runs. */
export function PlayEffectFields({ effect, playerCount, outsBefore, onChange }: PlayEffectFieldsProps): ReactNode {
    const updateEffect = (changes: Partial<PlayEffect>): void =>
        onChange(balancePlayEffect(playerCount, { ...effect, ...changes }));
    return (
        <>
            <BaseSelector runners={effect.runnersAfter} onChange={(runnersAfter) => updateEffect({ runnersAfter })} />
            <AppText variant="small" tone="muted" align="center">
                Tap where they ended up. Anyone else scored or is out.
            </AppText>
            <Stepper
                label="Runs on the play"
                value={effect.runsOnPlay}
                max={playerCount}
                onChange={(runsOnPlay) => onChange({ ...effect, runsOnPlay })}
                testID="play-runs"
            />
            <Stepper
                label="Outs on the play"
                value={effect.outsOnPlay}
                max={3 - outsBefore}
                onChange={(outsOnPlay) => updateEffect({ outsOnPlay })}
                testID="play-outs"
            />
        </>
    );
}
