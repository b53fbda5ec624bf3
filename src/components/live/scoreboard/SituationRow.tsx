import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/count';
import { describeRunners, type GameState } from '../../../domain/game';
import { formatOrdinal, formatQuantity } from '../../../domain/labels';
import { SCOREBOARD_COLORS } from '../../../styles/palette';
import { AppText, Row, TextFitView, Touchable } from '../../common';
import { BaseDiamond } from '../../pitch';
import { describeCount } from '../liveStatus';
import { CountDots } from './CountDots';

interface SituationRowProps {
    state: GameState;
    onEditState: () => void;
    onEditRunners: () => void;
}

interface ScoreCellProps {
    caption: string;
    value: string | number;
    /** What a screen reader announces in place of `value` and `caption`. */
    label: string;
    testID: string;
}

const CONTENT_SIZE = { width: 285, height: 36 };

function ScoreCell({ caption, value, label, testID }: ScoreCellProps): ReactNode {
    return (
        <View collapsable={false} aria-label={label} style={styles.cell}>
            <AppText variant="title" weight="bold" color={SCOREBOARD_COLORS.text} testID={testID}>
                {value}
            </AppText>
            <AppText variant="caption" color={SCOREBOARD_COLORS.mutedText}>
                {caption}
            </AppText>
        </View>
    );
}

/** Score, inning, count, outs and runners. The labelled views name the button, so they must not be flattened away. */
export function SituationRow({ state, onEditState, onEditRunners }: SituationRowProps): ReactNode {
    const { ourRuns, theirRuns, inning, balls, strikes, outs, runners } = state;
    return (
        <TextFitView contentSize={CONTENT_SIZE} style={styles.row}>
            <Touchable
                label={null}
                accessibilityHint="Edits the scoreboard"
                onPress={onEditState}
                style={styles.stateButton}
                testID="scoreboard-button"
            >
                <Row gap={10}>
                    <ScoreCell caption="Us" value={ourRuns} label={`Us ${ourRuns},`} testID="live-our-runs" />
                    <ScoreCell caption="Them" value={theirRuns} label={`them ${theirRuns}.`} testID="live-their-runs" />
                </Row>
                <ScoreCell
                    caption="Inning"
                    value={formatOrdinal(inning)}
                    label={`${formatOrdinal(inning)} inning.`}
                    testID="live-inning"
                />
                <Row gap={6} collapsable={false} aria-label={`${describeCount(state)},`}>
                    <AppText variant="display" color={SCOREBOARD_COLORS.text} maxFontSizeMultiplier={1} testID="live-count">
                        {formatCount(state)}
                    </AppText>
                    <View aria-hidden>
                        <CountDots letter="B" filledCount={balls} dotCount={3} color={SCOREBOARD_COLORS.ball} />
                        <CountDots letter="S" filledCount={strikes} dotCount={2} color={SCOREBOARD_COLORS.strike} />
                    </View>
                </Row>
                <View collapsable={false} aria-label={formatQuantity(outs, 'out')} style={styles.cell}>
                    <View style={styles.outDots}>
                        <CountDots filledCount={outs} dotCount={2} color={SCOREBOARD_COLORS.out} />
                    </View>
                    <AppText variant="caption" color={SCOREBOARD_COLORS.mutedText} testID="live-outs">
                        {outs} out
                    </AppText>
                </View>
            </Touchable>
            <Touchable
                label={`${describeRunners(runners)}. Move runners`}
                onPress={onEditRunners}
                style={styles.runnersButton}
                testID="runners-button"
            >
                <View aria-hidden>
                    <BaseDiamond
                        runners={runners}
                        width={46}
                        outlineColor={SCOREBOARD_COLORS.text}
                        occupiedColor={SCOREBOARD_COLORS.out}
                    />
                </View>
            </Touchable>
        </TextFitView>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row' },
    stateButton: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: 10,
        paddingRight: 4,
    },
    cell: { alignItems: 'center' },
    outDots: { paddingVertical: 3 },
    runnersButton: { width: 60, alignItems: 'center' },
});
