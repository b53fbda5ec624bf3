import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row, type TextTone } from '../common';

interface PointsRowProps {
    title: string;
    pointsText: string;
    tone?: TextTone;
    testID?: string;
}

export function PointsRow({ title, pointsText, tone, testID }: PointsRowProps): ReactNode {
    return (
        <Row>
            <AppText weight="medium" style={styles.title}>
                {title}
            </AppText>
            <AppText variant="title" weight="bold" tone={tone} style={styles.points} testID={testID}>
                {pointsText}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1 },
    points: { fontVariant: ['tabular-nums'] },
});
