import type { ReactNode } from 'react';
import { advanceOrder, type GameCommand } from '../../../domain/game';
import { AppButton, Sheet } from '../../common';
import { IN_PLAY_ROWS, PlayButtons, type PlayRow } from '../../pitch';
import type { LiveSheetProps } from './liveSheet';

const PLAY_ROWS: readonly PlayRow[] = [...IN_PLAY_ROWS, { group: 'other', kinds: ['K', 'BB', 'HBP'] }];

/** Ends the at-bat without another pitch. */
export function NextHitterSheet({ live: { state, hitterName }, onSubmit, onClose }: LiveSheetProps): ReactNode {
    const skipCommand: GameCommand = state.openAppearance
        ? { kind: 'endAppearance', play: 'incomplete' }
        : { kind: 'changeOrder', order: advanceOrder(state.order) };
    return (
        <Sheet
            title="Next hitter"
            subtitle={`What did ${hitterName} do? No pitch is added.`}
            onClose={onClose}
            footer={
                <AppButton
                    label="Skip him, no result"
                    mode="outlined"
                    onPress={() => onSubmit(skipCommand)}
                    testID="skip-hitter-button"
                />
            }
        >
            <PlayButtons rows={PLAY_ROWS} state={state} onSelect={(play) => onSubmit({ kind: 'endAppearance', play })} />
        </Sheet>
    );
}
