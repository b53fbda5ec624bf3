import type { ReactNode } from 'react';
import {
    advanceAllRunners,
    advanceRunner,
    BASE_LABELS,
    listOccupiedBases,
    retireRunner,
    RUNNER_CAUSE_LABELS,
    type GameCommand,
    type PlayEffect,
} from '../../../domain/game';
import type { RunnerCause } from '../../../domain/model';
import { Chip, Row } from '../../common';
import { FieldFrame } from '../../form';

interface RunnerPlayChipsProps {
    runners: number;
    onSubmit: (command: GameCommand) => void;
}

/** The common plays between pitches, one tap each. */
export function RunnerPlayChips({ runners, onSubmit }: RunnerPlayChipsProps): ReactNode {
    function renderChip(
        cause: RunnerCause,
        effect: PlayEffect,
        testIdPrefix: string,
        label = RUNNER_CAUSE_LABELS[cause]
    ): ReactNode {
        return (
            <Chip
                label={label}
                onPress={() => onSubmit({ kind: 'moveRunners', cause, effect })}
                testID={`${testIdPrefix}-${cause}`}
            />
        );
    }

    return (
        <>
            {listOccupiedBases(runners).map((base) => (
                <FieldFrame key={base} label={`Runner on ${BASE_LABELS[base]}`}>
                    <Row wraps>
                        {renderChip('steal', advanceRunner(runners, base), `runner-${base}`, 'Stole')}
                        {renderChip('caughtStealing', retireRunner(runners, base), `runner-${base}`)}
                        {renderChip('pickoff', retireRunner(runners, base), `runner-${base}`)}
                    </Row>
                </FieldFrame>
            ))}
            <FieldFrame label="Everyone moves up">
                <Row wraps>
                    {renderChip('wildPitch', advanceAllRunners(runners), 'runners', 'Wild pitch or passed ball')}
                    {renderChip('balk', advanceAllRunners(runners), 'runners')}
                </Row>
            </FieldFrame>
        </>
    );
}
