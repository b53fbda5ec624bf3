import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Database } from '../../domain/database';
import { countGamePitches, type GameCommand } from '../../domain/game';
import { formatPitchQuantity } from '../../domain/labels';
import type { Game, Pitcher } from '../../domain/model';
import type { RecommendationSet } from '../../engine';
import { useKeepScreenAwake } from '../../hooks/useKeepScreenAwake';
import { SPACING } from '../../styles/metrics';
import { FontScaleLimitContext, MinHeightView, Screen } from '../common';
import { InPlaySheet, PitchTypeRow, ResultRow } from '../pitch';
import { WhyThisCallSheet } from '../recommendation/WhyThisCallSheet';
import { LastEntryBar } from './LastEntryBar';
import { LatestAppearanceCard } from './LatestAppearanceCard';
import { LiveZonePanel } from './LiveZonePanel';
import { RecommendationCard } from './RecommendationCard';
import { Scoreboard } from './scoreboard/Scoreboard';
import { LIVE_SHEETS } from './sheets';
import type { LiveSheetName } from './sheets/liveSheet';
import { TabletSidebar } from './TabletSidebar';
import { useFlickHint } from './useFlickHint';
import { useHeaderActions } from './useHeaderActions';
import { useLiveGame } from './useLiveGame';
import { useLiveLayout } from './useLiveLayout';
import { usePitchEntry } from './usePitchEntry';

interface LiveTrackingProps {
    database: Database;
    game: Game;
    pitcher: Pitcher;
    recommendations: RecommendationSet;
}

/** The compact rows without the scoreboard, with their gaps and padding. */
const MIN_PAGE_HEIGHT = 462;
const MIN_SCOREBOARD_HEIGHT = 44;

export function LiveTracking({ database, game, pitcher, recommendations }: LiveTrackingProps): ReactNode {
    const { density, hasSidebar, showsAppearanceCard, isScoreboardCollapsed } = useLiveLayout();
    const live = useLiveGame(database, game, pitcher);
    const entry = usePitchEntry(live);
    const [sheetName, setSheetName] = useState<LiveSheetName | null>(null);
    const [explainedCallIndex, setExplainedCallIndex] = useState<number | null>(null);
    const actions = useHeaderActions(live, setSheetName);
    useKeepScreenAwake();
    useFlickHint(live.steps.some((step) => step.closesAppearance));

    function submitCommand(command: GameCommand): void {
        setSheetName(null);
        live.runCommand(command);
    }

    const explainCall = useCallback((callIndex: number) => {
        setSheetName(null);
        setExplainedCallIndex(callIndex);
    }, []);

    const subtitle = isScoreboardCollapsed ? formatPitchQuantity(countGamePitches(live.steps, pitcher.id)) : undefined;
    const rowStyles = ROW_STYLES[density];
    const ActiveSheet = sheetName && LIVE_SHEETS[sheetName];
    return (
        <FontScaleLimitContext value={1}>
            <Screen title={`vs ${game.opponent}`} subtitle={subtitle} isLive scrolls={false} actions={actions}>
                <MinHeightView
                    minHeight={MIN_PAGE_HEIGHT + (hasSidebar ? 0 : MIN_SCOREBOARD_HEIGHT)}
                    style={[styles.page, rowStyles.page]}
                >
                    {hasSidebar && <TabletSidebar live={live} openSheet={setSheetName} />}
                    <View style={[styles.column, rowStyles.column]}>
                        {showsAppearanceCard && <LatestAppearanceCard live={live} />}
                        {!hasSidebar && (
                            <Scoreboard live={live} openSheet={setSheetName} showsStatusLines style={styles.scoreboard} />
                        )}
                        <RecommendationCard
                            live={live}
                            recommendations={recommendations}
                            selectedType={entry.type}
                            targetZone={entry.intendedZone}
                            isCompact={density === 'compact'}
                            onToggleCall={entry.toggleCall}
                            onExplain={explainCall}
                            style={rowStyles.calls}
                        />
                        <PitchTypeRow
                            types={entry.types}
                            selectedType={entry.type}
                            onSelect={entry.selectType}
                            style={styles.types}
                        />
                        <LiveZonePanel live={live} entry={entry} style={styles.zones} />
                        <ResultRow onSelect={entry.submitResult} style={styles.results} />
                        <LastEntryBar live={live} entry={entry} openSheet={setSheetName} />
                    </View>
                </MinHeightView>
                {entry.isOutcomeRequested && (
                    <InPlaySheet state={live.state} onSelect={entry.submitPlay} onClose={entry.cancelPlay} />
                )}
                {ActiveSheet && (
                    <ActiveSheet
                        live={live}
                        entry={entry}
                        openSheet={setSheetName}
                        onExplain={explainCall}
                        onSubmit={submitCommand}
                        onClose={() => setSheetName(null)}
                    />
                )}
                {explainedCallIndex !== null && (
                    <WhyThisCallSheet
                        recommendations={recommendations}
                        callIndex={explainedCallIndex}
                        batterSide={live.batterSide}
                        onClose={() => setExplainedCallIndex(null)}
                    />
                )}
            </Screen>
        </FontScaleLimitContext>
    );
}

// Each row has a fixed basis and a share of the spare height, so no row's size depends on its content.
const styles = StyleSheet.create({
    page: { flexDirection: 'row', gap: SPACING.list },
    column: { flex: 1 },
    scoreboard: { flexBasis: 139, flexGrow: 6, flexShrink: 1, minHeight: MIN_SCOREBOARD_HEIGHT, maxHeight: 170 },
    types: { flexBasis: 44, flexGrow: 0.5, maxHeight: 60 },
    zones: { flexBasis: 242, flexGrow: 4, zIndex: 1 },
    results: { flexBasis: 44, flexGrow: 1.5, minHeight: 44, maxHeight: 72 },
});

const ROW_STYLES = {
    compact: StyleSheet.create({
        page: { paddingHorizontal: SPACING.inline, paddingVertical: SPACING.tight },
        column: { gap: 3 },
        calls: { flexBasis: 65, flexGrow: 1, maxHeight: 80 },
    }),
    standard: StyleSheet.create({
        page: { paddingHorizontal: SPACING.livePage, paddingVertical: SPACING.liveGap },
        column: { gap: SPACING.liveGap },
        calls: { flexBasis: 136, flexGrow: 0.5, maxHeight: 160 },
    }),
    tablet: StyleSheet.create({
        page: { padding: SPACING.list },
        column: { gap: SPACING.inline },
        calls: { flexBasis: 136, flexGrow: 1, maxHeight: 190 },
    }),
};
