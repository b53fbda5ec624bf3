import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findRecord } from '../../domain/database';
import type { Hitter } from '../../domain/model';
import { getHitterBrief, getLiveScouting, listZoneWeaknesses, type LiveScouting } from '../../domain/scouting';
import { listSequences } from '../../domain/sequences';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppSelector, useDatabase } from '../../hooks/useStore';
import { buildWeaknessHeatCells, formatBattingLine, WEAKNESS_DEFINITION } from '../../reports/hitter';
import { SPACING } from '../../styles/metrics';
import { AppText, ExpandableList, SectionCard } from '../common';
import { AppearanceSummary } from '../pitch';
import { SequenceSummary } from '../sequences/SequenceSummary';
import { HeatGrid } from '../zone';
import { HitterBriefCard } from './HitterBriefCard';
import { HitterNotesCard } from './HitterNotesCard';
import { TendencyList } from './TendencyList';

interface HitterPanelProps {
    /** The hitter at bat in `gameId`. */
    hitterId: string;
    gameId: string;
    pitcherId: string | null;
}

interface PanelCardsProps {
    hitter: Hitter;
    pitcherId: string | null;
    scouting: LiveScouting;
}

/** Memoised, because `scouting` keeps its identity between the pitches of an appearance. */
const PanelCards = memo(function PanelCards({ hitter, pitcherId, scouting }: PanelCardsProps): ReactNode {
    const { pastAppearances, gameAppearances, batterSide, tallies, tendencies } = scouting;
    const sequences = listSequences(
        useAppSelector((state) => state.pitchSequences),
        { pitcherId, hitterId: hitter.id }
    );
    const appearances = [...pastAppearances, ...gameAppearances].reverse();
    const weaknesses = listZoneWeaknesses(tallies);
    const gameLine = formatBattingLine(gameAppearances);
    const pastLine = formatBattingLine(pastAppearances);
    return (
        <>
            <SectionCard
                title="Earlier at-bats"
                subtitle={[gameLine && `This game: ${gameLine}`, pastLine && `Other games: ${pastLine}`].filter(Boolean).join('\n')}
            >
                {appearances.length === 0 && <AppText tone="muted">This is your first look at him.</AppText>}
                <ExpandableList
                    items={appearances}
                    initialCount={Math.max(1, gameAppearances.length)}
                    moreLabel="Older at-bats"
                    renderItem={(charted) => <AppearanceSummary key={charted.appearance.id} charted={charted} />}
                />
            </SectionCard>
            {tendencies.length > 0 && (
                <SectionCard title="Tendencies">
                    <TendencyList tendencies={tendencies} initialCount={3} />
                </SectionCard>
            )}
            {sequences.length > 0 && (
                <SectionCard title="Saved sequences">
                    <ExpandableList
                        items={sequences}
                        initialCount={3}
                        moreLabel="More sequences"
                        renderItem={(sequence) => <SequenceSummary key={sequence.id} sequence={sequence} />}
                    />
                </SectionCard>
            )}
            <HitterNotesCard hitter={hitter} />
            {weaknesses.length > 0 && (
                <SectionCard title="Weak zones" subtitle={WEAKNESS_DEFINITION}>
                    <View style={styles.grid}>
                        <HeatGrid cells={buildWeaknessHeatCells(weaknesses)} batterSide={batterSide} />
                    </View>
                </SectionCard>
            )}
        </>
    );
});

/** What Live Tracking shows of the hitter at bat. It does not scroll. A phone shows the brief in its scoreboard instead. */
export function HitterPanel({ hitterId, gameId, pitcherId }: HitterPanelProps): ReactNode {
    const database = useDatabase();
    const isTablet = useIsTablet();
    const hitter = findRecord(database.hitters, hitterId);
    if (!hitter || !findRecord(database.games, gameId)) return null;
    return (
        <View style={styles.panel} testID="hitter-panel">
            {isTablet && <HitterBriefCard brief={getHitterBrief(database, hitterId, gameId)} />}
            <PanelCards
                key={hitterId}
                hitter={hitter}
                pitcherId={pitcherId}
                scouting={getLiveScouting(database, hitterId, gameId)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACING.inline },
    grid: { width: '100%', maxWidth: 240, alignSelf: 'center' },
});
