import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PitchCall, PitchType, Zone } from '../../domain/model';
import { getWristbandCode } from '../../domain/wristband';
import type { Recommendation, RecommendationSet } from '../../engine';
import { TARGET_COLORS } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText, IconAction, TextFitView, Touchable, useCardStyle } from '../common';
import { CallRow } from '../pitch';
import { RecommendationTile } from './RecommendationTile';
import type { LiveGame } from './useLiveGame';

interface RecommendationCardProps {
    live: LiveGame;
    recommendations: RecommendationSet;
    selectedType: PitchType;
    targetZone: Zone | null;
    /** Shows the three calls side by side, with their short reasons. */
    isCompact: boolean;
    onToggleCall: (call: PitchCall) => void;
    onExplain: (callIndex: number) => void;
    style: StyleProp<ViewStyle>;
}

const CONTENT_SIZES = { compact: { width: 359, height: 61 }, standard: { width: 365, height: 112 } };

export const RecommendationCard = memo(function RecommendationCard({
    live,
    recommendations,
    selectedType,
    targetZone,
    isCompact,
    onToggleCall,
    onExplain,
    style,
}: RecommendationCardProps): ReactNode {
    const { colors, status } = useAppTheme();

    function renderCall(call: Recommendation, callIndex: number): ReactNode {
        const position = callIndex + 1;
        const code = getWristbandCode(live.database, live.game, call);
        const isSelected = call.type === selectedType && call.zone === targetZone;
        return (
            <View key={callIndex} style={[styles.call, { backgroundColor: isSelected ? status.warning.fill : colors.surface }]}>
                <Touchable
                    label={null}
                    role="checkbox"
                    aria-checked={isSelected}
                    accessibilityHint="Calls this pitch and sets its target"
                    onPress={() => onToggleCall(call)}
                    onLongPress={() => onExplain(callIndex)}
                    style={styles.button}
                    testID={`recommendation-${position}`}
                >
                    {isCompact ? (
                        <RecommendationTile position={position} code={code} call={call} />
                    ) : (
                        <CallRow position={position} call={call} reason={call.reason} code={code} isSingleLine />
                    )}
                </Touchable>
                {!isCompact && (
                    <IconAction
                        icon="information-outline"
                        label={`Why call ${position}`}
                        onPress={() => onExplain(callIndex)}
                        testID={`why-call-${position}`}
                    />
                )}
                {isSelected && <View style={styles.selectionBar} />}
            </View>
        );
    }

    return (
        <View style={style} testID="recommendation-card">
            <TextFitView
                contentSize={CONTENT_SIZES[isCompact ? 'compact' : 'standard']}
                style={[useCardStyle(), styles.card, isCompact && styles.compactCard, { backgroundColor: colors.outlineVariant }]}
            >
                {recommendations.calls.map(renderCall)}
            </TextFitView>
            {recommendations.isGeneric && (
                <View style={[styles.legend, isCompact && styles.compactLegend, { backgroundColor: colors.primaryContainer }]}>
                    <AppText variant="caption" weight="medium" color={colors.onPrimaryContainer}>
                        Generic plan
                    </AppText>
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    card: { flex: 1, gap: 1, overflow: 'hidden' },
    compactCard: { flexDirection: 'row', gap: 0, borderRadius: 8 },
    call: { flex: 1, flexDirection: 'row' },
    button: { flex: 1 },
    selectionBar: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2, backgroundColor: TARGET_COLORS.fill },
    legend: {
        position: 'absolute',
        top: -6,
        right: 12,
        paddingHorizontal: 7,
        paddingVertical: 1,
        borderRadius: 8,
        pointerEvents: 'none',
    },
    compactLegend: { top: -13, right: 26 },
});
