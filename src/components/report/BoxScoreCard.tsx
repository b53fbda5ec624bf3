import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameReport } from '../../reports/game/gameReport';
import { SPACING } from '../../styles/metrics';
import { AppText, SectionCard } from '../common';
import { BoxLine } from '../pitching';

type BoxScoreCardProps = Pick<GameReport, 'boxRows'>;

/** Each name stands above its line, because a phone has no room for a name beside seven figures. */
export function BoxScoreCard({ boxRows }: BoxScoreCardProps): ReactNode {
    return (
        <SectionCard title="All pitchers" testID="box-score">
            {boxRows.map(({ name, figures }, index) => (
                <View key={index} style={styles.row}>
                    <AppText variant="label">{name}</AppText>
                    <BoxLine figures={figures} testID="box-line" />
                </View>
            ))}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    row: { gap: SPACING.tight },
});
