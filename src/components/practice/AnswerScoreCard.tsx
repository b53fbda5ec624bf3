import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { formatPitchCall } from '../../domain/labels';
import type { PracticeScenario } from '../../domain/model';
import { MAX_PRACTICE_SCORE } from '../../domain/practice';
import { describeZoneRule } from '../../engine';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Notice, Row, SectionCard } from '../common';
import { getScoreTone } from './scoreTone';
import type { ScoredAnswer } from './useScenarioAnswer';

interface AnswerScoreCardProps {
    result: ScoredAnswer;
    scenario: PracticeScenario;
    lessonText: string;
}

const VERDICTS_BY_CALL_INDEX = ['That’s the top call', 'Good call: second best', 'Good call: third best'];

export function AnswerScoreCard({ result, scenario, lessonText }: AnswerScoreCardProps): ReactNode {
    const { status } = useAppTheme();
    const { score, callIndex, pair, answer } = result;
    const tone = getScoreTone(score);
    return (
        <SectionCard testID="score-card">
            <Row gap={SPACING.page} role="alert">
                <View style={[styles.score, { backgroundColor: status[tone].fill }]}>
                    <AppText variant="display" tone={tone} testID="practice-score">
                        {score}
                    </AppText>
                    <AppText variant="caption" tone={tone}>
                        of {MAX_PRACTICE_SCORE}
                    </AppText>
                </View>
                <View style={styles.verdict}>
                    <AppText variant="headline" role="heading" aria-level={2}>
                        {callIndex === null ? 'There’s a better call' : VERDICTS_BY_CALL_INDEX[callIndex]}
                    </AppText>
                    <AppText tone="muted">You called {formatPitchCall(answer).toLowerCase()}</AppText>
                </View>
            </Row>
            {pair?.excludedBy && <Notice tone="warning" message={describeZoneRule(pair.excludedBy, scenario)} />}
            <Divider />
            <AppText testID="practice-lesson">{lessonText}</AppText>
            {scenario.note.trim() !== '' && <Notice tone="neutral" message={scenario.note} />}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    score: { alignItems: 'center', minWidth: 80, padding: SPACING.inline, borderRadius: RADIUS.card },
    verdict: { flex: 1, gap: 2 },
});
