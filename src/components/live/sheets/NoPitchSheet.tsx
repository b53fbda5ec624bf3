import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../domain/count';
import { PLAY_LABELS, type GameCommand } from '../../../domain/game';
import { ListRow, Sheet, type IconName } from '../../common';
import type { LiveSheetProps } from './liveSheet';

/** The umpire's awards and calls that change the count or end an at-bat without a pitch. */
export function NoPitchSheet({ live, onSubmit, onClose }: LiveSheetProps): ReactNode {
    const count = live.state.startingCount.balls === 0 ? { balls: 1, strikes: 1 } : { balls: 0, strikes: 0 };
    const items: { title: string; icon: IconName; command: GameCommand }[] = [
        { title: 'Intentional walk', icon: 'walk', command: { kind: 'endAppearance', play: 'BB' } },
        { title: 'Automatic ball', icon: 'alpha-b-circle-outline', command: { kind: 'automaticCall', call: 'ball' } },
        { title: 'Automatic strike', icon: 'alpha-s-circle-outline', command: { kind: 'automaticCall', call: 'calledStrike' } },
        {
            title: PLAY_LABELS.interference,
            icon: 'hand-back-left-outline',
            command: { kind: 'endAppearance', play: 'interference' },
        },
        { title: `Start every hitter at ${formatCount(count)}`, icon: 'counter', command: { kind: 'setStartingCount', count } },
    ];
    return (
        <Sheet title="No pitch thrown" subtitle="These leave the pitch count as it is." onClose={onClose}>
            <View>
                {items.map(({ title, icon, command }) => (
                    <ListRow key={title} title={title} icon={icon} trailing={null} onPress={() => onSubmit(command)} />
                ))}
            </View>
        </Sheet>
    );
}
