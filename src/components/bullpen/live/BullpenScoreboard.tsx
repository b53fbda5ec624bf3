import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveBullpen } from '../../../domain/bullpen';
import { listCommandFigures } from '../../../reports/bullpen';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { SCOREBOARD_COLORS } from '../../../styles/palette';
import { AppText, Row, TextFitView } from '../../common';
import { PitchCountChip } from '../../pitch';

interface BullpenScoreboardProps {
    bullpen: LiveBullpen;
}

const MESSAGES_SIZE = { width: 250, height: 32 };

/** The header card: pitch count, command, the next rest tier and one warning, each at a fixed position. */
export function BullpenScoreboard({ bullpen }: BullpenScoreboardProps): ReactNode {
    const { pitches, pitchLimit, limitLevel, restText, warningText } = bullpen;
    return (
        <View style={styles.card}>
            <Row gap={0}>
                {listCommandFigures(pitches).map(({ label, value, detail }) => (
                    <View key={label} accessible style={styles.figure} testID={`live-figure-${label}`}>
                        <AppText variant="figure" color={SCOREBOARD_COLORS.text} maxFontSizeMultiplier={1}>
                            {value}
                        </AppText>
                        <AppText variant="caption" color={SCOREBOARD_COLORS.mutedText} numberOfLines={1} maxFontSizeMultiplier={1}>
                            {label} {detail?.replace(' of ', '/')}
                        </AppText>
                    </View>
                ))}
            </Row>
            <Row style={styles.workload}>
                <TextFitView contentSize={MESSAGES_SIZE} style={styles.messages}>
                    <AppText variant="caption" color={SCOREBOARD_COLORS.mutedText} numberOfLines={1} testID="bullpen-rest-text">
                        {restText}
                    </AppText>
                    {warningText && (
                        <AppText
                            variant="caption"
                            weight="bold"
                            color={SCOREBOARD_COLORS.warningText}
                            numberOfLines={1}
                            role="alert"
                            testID="bullpen-warning"
                        >
                            {warningText}
                        </AppText>
                    )}
                </TextFitView>
                <PitchCountChip pitchCount={pitches.length} limit={pitchLimit} level={limitLevel} />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: SPACING.tight,
        paddingTop: SPACING.tight,
        borderRadius: RADIUS.card,
        backgroundColor: SCOREBOARD_COLORS.background,
    },
    figure: { flex: 1, alignItems: 'center' },
    workload: { height: 42, marginHorizontal: SPACING.livePage, borderTopWidth: 1, borderColor: SCOREBOARD_COLORS.divider },
    messages: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2 },
});
