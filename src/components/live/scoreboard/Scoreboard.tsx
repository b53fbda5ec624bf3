import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { countGamePitches, markTopOfOrder } from '../../../domain/game';
import { formatOrdinal, HAND_LABELS, OUTCOME_LABELS } from '../../../domain/labels';
import { STANDARD_LINEUP_SIZE } from '../../../domain/model';
import { formatPlayerName } from '../../../domain/players';
import { getLiveWorkload } from '../../../domain/rest';
import { getHitterBrief } from '../../../domain/scouting';
import { MIN_TARGET_SIZE, RADIUS } from '../../../styles/metrics';
import { SCOREBOARD_COLORS } from '../../../styles/palette';
import { AppIcon, AppText, MinHeightView, TextFitView, Touchable } from '../../common';
import { PitchCountChip } from '../../pitch';
import type { OpenSheet } from '../sheets/liveSheet';
import type { LiveGame } from '../useLiveGame';
import { PlayerRow, type PlayerDetail, type StatusLine } from './PlayerRow';
import { SituationRow } from './SituationRow';

interface ScoreboardProps {
    live: LiveGame;
    openSheet: OpenSheet;
    /** The tablet leaves them out, because its side panels show the same messages in full. */
    showsStatusLines: boolean;
    style: StyleProp<ViewStyle>;
}

/** Three targets and the gaps between them. */
const MIN_HEIGHT = 3 * MIN_TARGET_SIZE + 2;

function describeHitter({ state, batterSide, hitter, appearances }: LiveGame): PlayerDetail {
    const outcomes = appearances
        .filter(({ appearance }) => appearance.hitterId === hitter?.id && appearance.outcome !== 'incomplete')
        .map(({ appearance }) => appearance.outcome);
    const slotText = `bats ${formatOrdinal(state.order.lineupIndex + 1)}`;
    return {
        text: [`${batterSide}HB`, slotText, outcomes.join(', ')].filter(Boolean).join(' · '),
        spokenText: [
            `${HAND_LABELS[batterSide]}-handed hitter`,
            slotText,
            ...outcomes.map((outcome) => OUTCOME_LABELS[outcome]),
        ].join(', '),
    };
}

export const Scoreboard = memo(function Scoreboard({ live, openSheet, showsStatusLines, style }: ScoreboardProps): ReactNode {
    const { database, game, state, pitcher, hitter, hitterName } = live;
    const workload = getLiveWorkload(database, game);
    const brief = hitter && getHitterBrief(database, hitter.id, game.id);
    const pitchCount = countGamePitches(live.steps, pitcher.id);
    const pitcherLines: StatusLine[] = [
        { text: workload?.warningText, icon: 'alert', isWarning: true, testID: 'workload-warning' },
        { text: workload?.restText, testID: 'workload-rest' },
    ];
    const hitterLines: StatusLine[] = [
        { text: brief?.tendencyText, icon: 'target', testID: 'hitter-tendency' },
        { text: brief?.noteText, icon: 'note-text-outline', testID: 'hitter-note' },
    ];
    const playerRowSize = showsStatusLines ? { width: 350, height: 45 } : { width: 270, height: 32 };
    return (
        <View style={[styles.board, style]}>
            <MinHeightView minHeight={MIN_HEIGHT} style={styles.rows}>
                <SituationRow
                    state={state}
                    onEditState={() => openSheet('scoreboard')}
                    onEditRunners={() => openSheet('runners')}
                />
                <TextFitView contentSize={playerRowSize} style={styles.playerRow}>
                    <PlayerRow
                        hint="Shows his line, or changes the pitcher"
                        name={formatPlayerName(pitcher)}
                        detail={{ text: `${pitcher.throws}HP`, spokenText: `${HAND_LABELS[pitcher.throws]}-handed pitcher` }}
                        lines={showsStatusLines ? pitcherLines : []}
                        trailing={
                            <PitchCountChip
                                pitchCount={pitchCount}
                                limit={pitcher.pitchLimit}
                                level={workload?.limitLevel ?? 'normal'}
                            />
                        }
                        onPress={() => openSheet('pitcher')}
                        testID="live-pitcher"
                    />
                </TextFitView>
                <TextFitView contentSize={playerRowSize} style={styles.playerRow}>
                    <PlayerRow
                        hint="Shows this hitter’s at-bats and notes"
                        name={hitterName}
                        detail={describeHitter(live)}
                        lines={showsStatusLines ? hitterLines : []}
                        trailing={<AppIcon name="chevron-right" size={20} color={SCOREBOARD_COLORS.mutedText} />}
                        onPress={() => openSheet('hitter')}
                        testID="live-hitter"
                    />
                    {!state.order.isLineupComplete && state.order.lineupIndex >= STANDARD_LINEUP_SIZE && (
                        <Touchable
                            label="Top of the order"
                            onPress={() => live.runCommand({ kind: 'changeOrder', order: markTopOfOrder(state.order) })}
                            style={styles.topOfOrderButton}
                            testID="top-of-order-button"
                        >
                            <AppText variant="label" weight="bold" align="center" color={SCOREBOARD_COLORS.warningChip.text}>
                                Top of the order?
                            </AppText>
                        </Touchable>
                    )}
                </TextFitView>
            </MinHeightView>
        </View>
    );
});

const styles = StyleSheet.create({
    board: { backgroundColor: SCOREBOARD_COLORS.background, borderRadius: RADIUS.card, overflow: 'hidden' },
    rows: { gap: 1 },
    playerRow: { flex: 1, flexDirection: 'row', backgroundColor: SCOREBOARD_COLORS.inset },
    topOfOrderButton: { width: 96, backgroundColor: SCOREBOARD_COLORS.warningText },
});
