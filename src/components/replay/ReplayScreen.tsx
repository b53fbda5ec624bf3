import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getGameReplay } from '../../domain/game';
import type { AppearanceSpan } from '../../domain/gameEditing';
import type { Game } from '../../domain/model';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useDatabase } from '../../hooks/useStore';
import { getFrameAppearance, getFramePitchSeq, listReplayFrames } from '../../reports/game/replayFrames';
import { MAX_WIDTH, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppButton, IconAction, Row, Screen, useCardStyle } from '../common';
import { FieldDiagram } from '../field/FieldDiagram';
import { NoPitchesState, PitchTiles } from '../pitch';
import { AppearanceStrip } from './AppearanceStrip';
import { ReplayCaption } from './ReplayCaption';
import { ReplayScoreboard } from './ReplayScoreboard';
import { ReplayZone } from './ReplayZone';

interface ReplayScreenProps {
    game: Game;
}

/** Steps through a game one entry at a time. A phone shows a located ball in play as a step of its own. */
export function ReplayScreen({ game }: ReplayScreenProps): ReactNode {
    const database = useDatabase();
    const isTablet = useIsTablet();
    const cardStyle = useCardStyle();
    const { zone } = useAppTheme();
    const frames = useMemo(() => listReplayFrames(getGameReplay(database, game), !isTablet), [database, game, isTablet]);
    const spans = useMemo(() => [...new Set(frames.map(({ span }) => span))], [frames]);
    const [selectedIndex, setSelectedIndex] = useState(0);
    const frameIndex = Math.min(selectedIndex, frames.length - 1);
    const frame = frames[frameIndex];
    const lastFrame = frames.at(-1);
    if (!frame || !lastFrame) {
        return (
            <Screen title="Replay" subtitle={`vs ${game.opponent}`}>
                <NoPitchesState icon="play-circle-outline" message="Chart the game, then step through it here pitch by pitch." />
            </Screen>
        );
    }

    const spanIndex = spans.indexOf(frame.span);
    const selectSpan = (span: AppearanceSpan | undefined): void => setSelectedIndex(frames.findIndex((item) => item.span === span));
    const field = <FieldDiagram selectedLocation={frame.step.closesAppearance ? frame.span.appearance.fieldLocation : null} />;
    const controls = (
        <Row>
            <IconAction
                icon="skip-previous"
                label="Previous hitter"
                disabled={spanIndex === 0}
                onPress={() => selectSpan(spans[spanIndex - 1])}
            />
            <AppButton
                label="Previous"
                mode="outlined"
                disabled={frameIndex === 0}
                onPress={() => setSelectedIndex(frameIndex - 1)}
                style={styles.grow}
                testID="replay-previous-button"
            />
            <AppButton
                label="Next"
                disabled={frame === lastFrame}
                onPress={() => setSelectedIndex(frameIndex + 1)}
                style={styles.nextButton}
                testID="replay-next-button"
            />
            <IconAction
                icon="skip-next"
                label="Next hitter"
                disabled={frame.span === lastFrame.span}
                onPress={() => selectSpan(spans[spanIndex + 1])}
            />
        </Row>
    );
    return (
        <Screen
            title="Replay"
            subtitle={`vs ${game.opponent} · pitch ${getFramePitchSeq(frame)} of ${getFramePitchSeq(lastFrame)}`}
            scrolls={false}
            footer={controls}
        >
            <AppearanceStrip spans={spans} selectedIndex={spanIndex} onSelect={selectSpan} />
            <ScrollView tabIndex={0} contentContainerStyle={[styles.page, isTablet && styles.tabletPage]}>
                <View style={[styles.column, isTablet && styles.tabletColumn]}>
                    <ReplayScoreboard frame={frame} />
                    {frame.showsField ? (
                        <View style={[cardStyle, styles.field, { backgroundColor: zone.panel }]}>{field}</View>
                    ) : (
                        <ReplayZone frame={frame} style={styles.zone} />
                    )}
                </View>
                <View style={isTablet && [styles.column, styles.tabletColumn]}>
                    <ReplayCaption frame={frame} />
                    {isTablet && field}
                    {isTablet && <PitchTiles charted={getFrameAppearance(frame)} />}
                </View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, gap: SPACING.inline, padding: SPACING.livePage, paddingTop: 0 },
    tabletPage: { flexDirection: 'row', gap: SPACING.list, width: '100%', maxWidth: MAX_WIDTH.wide, alignSelf: 'center' },
    column: { flexGrow: 1, gap: SPACING.inline },
    tabletColumn: { flexBasis: 0 },
    zone: { flexGrow: 1, maxHeight: 480 },
    field: { flexGrow: 1, justifyContent: 'center' },
    grow: { flexGrow: 1 },
    nextButton: { flexGrow: 4 },
});
