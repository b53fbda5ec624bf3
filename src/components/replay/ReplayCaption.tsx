import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeStep, getEntryResult, isGameEvent } from '../../domain/game';
import { describePitchLocation, formatPitchName } from '../../domain/gameEditing';
import { useDatabase } from '../../hooks/useStore';
import type { ReplayFrame } from '../../reports/game/replayFrames';
import { describeContact } from '../../reports/hitter';
import { SPACING } from '../../styles/metrics';
import { AppText, Row, useCardStyle } from '../common';
import { OutcomeChip, ResultTag } from '../pitch';

interface ReplayCaptionProps {
    frame: ReplayFrame;
}

export function ReplayCaption({ frame: { step, span } }: ReplayCaptionProps): ReactNode {
    const database = useDatabase();
    const { entry, closesAppearance } = step;
    return (
        <View aria-live="polite" style={[useCardStyle(), styles.card]} testID="replay-caption">
            {isGameEvent(entry) ? (
                <AppText variant="title">{describeStep(database, step)}</AppText>
            ) : (
                <>
                    <Row>
                        <AppText variant="title" weight="bold" style={styles.title}>
                            {`${span.pitches.indexOf(entry) + 1}. ${formatPitchName(entry)}`}
                        </AppText>
                        <ResultTag result={getEntryResult(entry, span)} />
                    </Row>
                    <AppText variant="small" tone="muted">
                        {upperFirst(describePitchLocation(entry))}
                    </AppText>
                    {closesAppearance && (
                        <Row wraps>
                            <OutcomeChip appearance={span.appearance} />
                            <AppText variant="small" tone="muted">
                                {describeContact(span.appearance)}
                            </AppText>
                        </Row>
                    )}
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { minHeight: 98, gap: SPACING.tight, paddingHorizontal: SPACING.list, paddingVertical: 10 },
    title: { flex: 1 },
});
