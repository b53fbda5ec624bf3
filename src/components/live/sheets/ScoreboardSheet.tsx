import { useState, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { MAX_INNING, type StateCorrection } from '../../../domain/model';
import { Stepper } from '../../common';
import { FormSheet } from '../../form';
import { ScoreSteppers } from '../../games/ScoreSteppers';
import { BaseSelector } from '../../pitch';
import type { LiveSheetProps } from './liveSheet';

/** Sets the score, inning, count, outs and runners by hand. */
export function ScoreboardSheet({ live: { game, state }, onSubmit, onClose }: LiveSheetProps): ReactNode {
    const [correction, setCorrection] = useState<StateCorrection>({});
    const values = { ...state, ...correction };
    const isDirty = Object.keys(correction).length > 0;
    const updateCorrection = (changes: StateCorrection): void => setCorrection({ ...correction, ...changes });
    return (
        <FormSheet
            title="Scoreboard"
            isDirty={isDirty}
            onSubmit={() => (isDirty ? onSubmit({ kind: 'correctState', correction }) : onClose())}
            onClose={onClose}
        >
            <ScoreSteppers opponent={game.opponent} score={values} onChange={updateCorrection} />
            <Divider />
            <Stepper
                label="Inning"
                value={values.inning}
                min={1}
                max={MAX_INNING}
                onChange={(inning) => updateCorrection({ inning })}
            />
            <Stepper label="Balls" value={values.balls} max={3} onChange={(balls) => updateCorrection({ balls })} />
            <Stepper label="Strikes" value={values.strikes} max={2} onChange={(strikes) => updateCorrection({ strikes })} />
            <Stepper label="Outs" value={values.outs} max={2} onChange={(outs) => updateCorrection({ outs })} />
            <BaseSelector runners={values.runners} onChange={(runners) => updateCorrection({ runners })} />
        </FormSheet>
    );
}
