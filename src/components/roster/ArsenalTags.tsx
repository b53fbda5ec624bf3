import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PitchType } from '../../domain/model';
import { SPACING } from '../../styles/metrics';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import { AppText, Row } from '../common';

interface ArsenalTagsProps {
    types: readonly PitchType[];
}

/** Pitch type codes, each with its colour. */
export function ArsenalTags({ types }: ArsenalTagsProps): ReactNode {
    return (
        <Row gap={10} wraps style={styles.tags}>
            {[...new Set(types)].map((type) => (
                <Row key={type} gap={SPACING.tight}>
                    <View style={[styles.dot, { backgroundColor: PITCH_TYPE_COLORS[type].fill }]} />
                    <AppText variant="small" weight="medium">
                        {type}
                    </AppText>
                </Row>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    tags: { rowGap: 0 },
    dot: { width: 8, height: 8, borderRadius: 4 },
});
