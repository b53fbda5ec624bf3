import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { FontScaleLimitContext, SectionCard } from '../common';
import { HitterHistory } from './HitterHistory';
import { PitcherSummary } from './PitcherSummary';
import { Scoreboard } from './scoreboard/Scoreboard';
import type { OpenSheet } from './sheets/liveSheet';
import type { LiveGame } from './useLiveGame';

interface TabletSidebarProps {
    live: LiveGame;
    openSheet: OpenSheet;
}

export const TabletSidebar = memo(function TabletSidebar({ live, openSheet }: TabletSidebarProps): ReactNode {
    return (
        <View style={styles.sidebar}>
            <Scoreboard live={live} openSheet={openSheet} showsStatusLines={false} style={styles.scoreboard} />
            <ScrollView tabIndex={0} contentContainerStyle={styles.panels}>
                <FontScaleLimitContext value={1.3}>
                    <SectionCard style={styles.card}>
                        <PitcherSummary live={live} />
                    </SectionCard>
                    <HitterHistory live={live} />
                </FontScaleLimitContext>
            </ScrollView>
        </View>
    );
});

const styles = StyleSheet.create({
    sidebar: { width: 320, gap: SPACING.inline },
    scoreboard: { height: 160 },
    panels: { gap: SPACING.inline },
    card: { padding: SPACING.list },
});
