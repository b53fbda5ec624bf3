import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameReport } from '../../reports/game/gameReport';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { SCOREBOARD_COLORS } from '../../styles/palette';
import { AppIcon, AppText, Row, Touchable, type IconName } from '../common';

interface ScoreCardProps {
    report: GameReport;
    action: { label: string; icon: IconName; onPress: () => void };
}

interface TeamScoreProps {
    name: string;
    runs: string;
    testID: string;
}

const { text, mutedText } = SCOREBOARD_COLORS;

function TeamScore({ name, runs, testID }: TeamScoreProps): ReactNode {
    return (
        <View accessible style={styles.team}>
            <AppText variant="display" color={text} align="center" style={styles.runs} testID={testID}>
                {runs}
            </AppText>
            <AppText variant="label" color={mutedText} align="center">
                {name}
            </AppText>
        </View>
    );
}

export function ScoreCard({ report, action }: ScoreCardProps): ReactNode {
    return (
        <View style={styles.card} testID="score-card">
            <Row style={styles.score}>
                <TeamScore name="Us" runs={report.score.ourRuns} testID="report-our-runs" />
                <View accessible style={styles.result}>
                    <AppText variant="title" weight="bold" color={text} align="center">
                        {report.resultText}
                    </AppText>
                    <AppText variant="caption" color={mutedText} align="center">
                        {report.stageText}
                    </AppText>
                </View>
                <TeamScore name={report.game.opponent} runs={report.score.theirRuns} testID="report-their-runs" />
            </Row>
            <Row style={styles.footer}>
                <AppText variant="small" color={mutedText} style={styles.date} testID="report-date">
                    {report.dateText}
                </AppText>
                <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action} testID="score-action-button">
                    <AppIcon name={action.icon} size={18} color={text} />
                    <AppText variant="label" color={text}>
                        {action.label}
                    </AppText>
                </Touchable>
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: SCOREBOARD_COLORS.background },
    score: { alignItems: 'flex-start', padding: SPACING.list },
    team: { flex: 1 },
    runs: { fontSize: 40, lineHeight: 46 },
    result: { marginTop: SPACING.list },
    footer: { minHeight: MIN_TARGET_SIZE, paddingLeft: SPACING.page, backgroundColor: SCOREBOARD_COLORS.inset },
    date: { flex: 1, paddingVertical: SPACING.tight },
    action: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: SPACING.tight, paddingRight: SPACING.page },
});
