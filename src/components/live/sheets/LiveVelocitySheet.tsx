import type { ReactNode } from 'react';
import { describeStep } from '../../../domain/game';
import { useAppDispatch } from '../../../hooks/useStore';
import { setPitchVelocities } from '../../../state/games/gameEditThunks';
import { VelocitySheet } from '../../pitch';
import { findVelocityStep } from '../velocityTarget';
import type { LiveSheetProps } from './liveSheet';

export function LiveVelocitySheet({ live, entry, onClose }: LiveSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const step = findVelocityStep(live, entry);
    if (!step)
        return (
            <VelocitySheet
                subtitle="For the pitch you are entering"
                initialVelocity={entry.velocity}
                onSave={entry.setVelocity}
                onClose={onClose}
            />
        );
    return (
        <VelocitySheet
            subtitle={`Last pitch: ${describeStep(live.database, step)}`}
            initialVelocity={step.entry.velocity}
            onSave={(velocity) =>
                dispatch(setPitchVelocities({ outingId: live.game.id, velocities: { [step.entry.id]: velocity } }))
            }
            onClose={onClose}
        />
    );
}
