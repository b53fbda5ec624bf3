import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { PRIOR_PITCH_COUNT, type RecommendationSet, type ScoredPair } from '../../engine';
import { formatPoints, listScoreLines } from '../../reports/recommendation/scoreLines';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import { AppText, SectionCard } from '../common';
import { PointsRow } from './PointsRow';
import { TermRow } from './TermRow';

interface ScoreBreakdownProps {
    pair: ScoredPair;
    recommendations: RecommendationSet;
}

/** The three terms, the repeat penalty and the total of one pair's score. */
export function ScoreBreakdown({ pair, recommendations }: ScoreBreakdownProps): ReactNode {
    const isRepeat = pair.penalty > 0;
    return (
        <SectionCard>
            {listScoreLines(pair, recommendations).map((line) => (
                <TermRow key={line.name} line={line} barColor={PITCH_TYPE_COLORS[pair.type].fill} />
            ))}
            <View>
                <PointsRow
                    title="Repeat penalty"
                    pointsText={formatPoints(-pair.penalty)}
                    tone={isRepeat ? 'error' : 'muted'}
                    testID="score-penalty"
                />
                <AppText variant="small" tone="muted">
                    {isRepeat ? 'One of the last two pitches he saw.' : 'Not one of the last two pitches he saw.'}
                </AppText>
            </View>
            <Divider />
            <PointsRow title="Score" pointsText={formatPoints(pair.score)} testID="score-total" />
            <AppText variant="caption" tone="muted">
                {`The tick on each bar is the league average. A blend adds ${PRIOR_PITCH_COUNT} average pitches, so a small sample counts for less.`}
            </AppText>
        </SectionCard>
    );
}
