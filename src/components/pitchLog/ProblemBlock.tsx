import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LogProblem, ProblemFix } from '../../domain/gameEditing';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, Chip, Row } from '../common';

interface ProblemBlockProps {
    problem: LogProblem;
    onFix: (fix: ProblemFix) => void;
}

export function ProblemBlock({ problem, onFix }: ProblemBlockProps): ReactNode {
    const { status } = useAppTheme();
    return (
        <View style={[styles.block, { backgroundColor: status.warning.fill }]} testID="log-problem">
            <Row>
                <AppIcon name="alert" size={20} tone="warning" />
                <AppText variant="label" tone="warning" role="alert" style={styles.message}>
                    {problem.message}
                </AppText>
            </Row>
            <Row wraps gap={SPACING.liveGap}>
                {problem.fixes.map((fix) => (
                    <Chip key={fix.label} label={fix.label} onPress={() => onFix(fix)} />
                ))}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    block: { gap: SPACING.inline, padding: SPACING.list },
    message: { flex: 1 },
});
