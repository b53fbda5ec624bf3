import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartedAppearance } from '../../domain/game';
import { OUTCOME_LABELS } from '../../domain/labels';
import type { Game } from '../../domain/model';
import { getOutcomeGroup, type OutcomeGroup } from '../../domain/scouting';
import { useAppSelector } from '../../hooks/useStore';
import { describeAppearance, formatAppearanceTitle } from '../../reports/hitter';
import { SPACING } from '../../styles/metrics';
import type { StatusTone } from '../../styles/theme';
import { AppText, IconAction, Row, StatusChip } from '../common';
import { PitchTiles } from './PitchTiles';

interface AppearanceSummaryProps {
    /** The date is printed when `game` is present. */
    charted: ChartedAppearance & { readonly game?: Game };
    /** Replaces the name of the outcome. */
    outcomeText?: string;
    onKeepSequence?: () => void;
}

const OUTCOME_TONES: Record<OutcomeGroup, StatusTone> = { hit: 'success', out: 'error', other: 'neutral' };

/** A plate appearance: when, against whom, its outcome and its pitch tiles. */
export function AppearanceSummary({ charted, outcomeText, onKeepSequence }: AppearanceSummaryProps): ReactNode {
    const pitchers = useAppSelector((state) => state.pitchers);
    const { appearance, pitches, game } = charted;
    const title = formatAppearanceTitle(appearance, game);
    return (
        <View style={styles.summary} testID="appearance">
            <Row gap={SPACING.tight}>
                <View style={styles.heading}>
                    <Row wraps style={styles.titleRow}>
                        <StatusChip
                            label={outcomeText ?? OUTCOME_LABELS[appearance.outcome]}
                            tone={OUTCOME_TONES[getOutcomeGroup(appearance.outcome)]}
                        />
                        <AppText variant="label">{title}</AppText>
                    </Row>
                    <AppText variant="small" tone="muted">
                        {describeAppearance(charted, pitchers)}
                    </AppText>
                </View>
                {onKeepSequence && pitches.length > 0 && (
                    <View style={styles.action}>
                        <IconAction
                            icon="bookmark-plus-outline"
                            label={`Keep as a sequence: ${title}`}
                            onPress={onKeepSequence}
                            testID="keep-sequence-button"
                        />
                    </View>
                )}
            </Row>
            <PitchTiles charted={charted} />
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.inline },
    heading: { flex: 1, gap: SPACING.tight },
    titleRow: { rowGap: SPACING.tight },
    action: { marginRight: -10 },
});
