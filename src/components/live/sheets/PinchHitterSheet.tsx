import type { ReactNode } from 'react';
import { fillCurrentSlot } from '../../../domain/game';
import { HitterPickerSheet } from '../../roster/HitterPickerSheet';
import type { LiveSheetProps } from './liveSheet';

export function PinchHitterSheet({ live: { game, state, hitterName }, onSubmit, onClose }: LiveSheetProps): ReactNode {
    return (
        <HitterPickerSheet
            title={`Who hits for ${hitterName}?`}
            teamName={game.opponent}
            excludedIds={state.order.lineup.filter((hitterId) => hitterId !== null)}
            onSelect={(hitterId) => onSubmit({ kind: 'changeOrder', order: fillCurrentSlot(state.order, hitterId) })}
            onClose={onClose}
        />
    );
}
