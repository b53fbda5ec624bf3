import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { ChartedAppearance } from '../../domain/game';
import type { HitterSequences } from '../../reports/game/hitterSequences';
import { Chip, Columns, Row, SectionCard, SectionHeading } from '../common';
import { AppearanceSummary } from '../pitch';

interface HitterSectionProps {
    gameId: string;
    hitters: readonly HitterSequences[];
    onKeepSequence: (charted: ChartedAppearance) => void;
}

/** The pitch sequence of every plate appearance, on one card per hitter. */
export function HitterSection({ gameId, hitters, onKeepSequence }: HitterSectionProps): ReactNode {
    const router = useRouter();
    if (hitters.length === 0) return null;
    const cards = hitters.map(({ hitterId, name, summaryText, appearances }) => (
        <SectionCard
            key={hitterId}
            title={name}
            subtitle={summaryText}
            action={{
                icon: 'chevron-right',
                label: `Scouting report on ${name}`,
                onPress: () => router.push(`/hitter/${hitterId}`),
            }}
            testID="hitter-sequences"
        >
            {appearances.map((sequence) => (
                <AppearanceSummary
                    key={sequence.charted.appearance.id}
                    {...sequence}
                    onKeepSequence={() => onKeepSequence(sequence.charted)}
                />
            ))}
        </SectionCard>
    ));
    const splitIndex = Math.ceil(cards.length / 2);
    return (
        <>
            <SectionHeading title="Hitter by hitter" />
            <Row wraps>
                <Chip icon="play-outline" label="Replay the game" onPress={() => router.push(`/game/${gameId}/replay`)} />
                <Chip icon="pencil-outline" label="Fix a pitch" onPress={() => router.push(`/game/${gameId}/log`)} />
            </Row>
            <Columns first={cards.slice(0, splitIndex)} second={cards.slice(splitIndex)} />
        </>
    );
}
