import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { describeOutcome } from '../../domain/game';
import { AppText, SectionCard } from '../common';
import { PitchTiles } from '../pitch';
import type { LiveGame } from './useLiveGame';

interface LatestAppearanceCardProps {
    live: LiveGame;
}

/** The pitches of the open appearance, or of the last one between hitters. */
export const LatestAppearanceCard = memo(function LatestAppearanceCard({ live }: LatestAppearanceCardProps): ReactNode {
    const charted = live.openAppearance ?? live.appearances.at(-1);
    const title = charted && !live.openAppearance ? `Last at-bat: ${describeOutcome(charted.appearance)}` : 'This at-bat';
    return (
        <SectionCard title={title} style={styles.card}>
            <ScrollView tabIndex={0}>
                {charted ? <PitchTiles charted={charted} /> : <AppText tone="muted">No pitches yet.</AppText>}
            </ScrollView>
        </SectionCard>
    );
});

const styles = StyleSheet.create({
    card: { flexBasis: 100, flexGrow: 3 },
});
