import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bats } from '../../domain/model';
import { getHand, isHandAssumed } from '../../importers/plan/matchPlayers';
import type { PlayerRole } from '../../importers/sources/ImportSource';
import { MIN_TARGET_SIZE } from '../../styles/metrics';
import { DetailRow, SegmentedChoice } from '../common';
import { describeHand } from './importLabels';
import { ListCard } from './ListCard';
import type { PreviewProps } from './previewProps';

interface HandsCardProps extends PreviewProps {
    role: PlayerRole;
}

const HAND_QUESTIONS: Record<PlayerRole, { title: string; subtitle: string; hands: readonly Bats[] }> = {
    pitcher: { title: 'Missing throwing arms', subtitle: 'Right-handed unless you change it.', hands: ['L', 'R'] },
    hitter: {
        title: 'Missing batting sides',
        subtitle: 'Right-handed unless you change it. His side decides which pitches were inside and which away.',
        hands: ['L', 'R', 'S'],
    },
};

/** Asks for the hand of each new player for whom the file gives none. */
export function HandsCard({ role, preview, choices, onChange }: HandsCardProps): ReactNode {
    const { hands, ...heading } = HAND_QUESTIONS[role];
    return (
        <ListCard
            {...heading}
            items={preview.plan.players.filter((match) => match.source.role === role && isHandAssumed(match))}
            renderItem={({ source: { key }, record }) => {
                const choice = choices.players.get(key);
                const selectedHand = choice?.hand ?? getHand(record);
                return (
                    <DetailRow title={record.name} description={describeHand(role, selectedHand)}>
                        <View style={styles[role]}>
                            <SegmentedChoice
                                label={record.name}
                                options={hands.map((hand) => ({ value: hand, label: hand }))}
                                value={selectedHand}
                                onChange={(hand) => onChange({ players: new Map(choices.players).set(key, { ...choice, hand }) })}
                            />
                        </View>
                    </DetailRow>
                );
            }}
            testID={`import-${role}-hands`}
        />
    );
}

const SEGMENT_WIDTH = MIN_TARGET_SIZE + 2;

const styles = StyleSheet.create({
    pitcher: { width: 2 * SEGMENT_WIDTH },
    hitter: { width: 3 * SEGMENT_WIDTH },
});
