import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PitchSequence } from '../../domain/model';
import { describeSequenceOwners } from '../../domain/sequences';
import { useAppSelector } from '../../hooks/useStore';
import { SPACING } from '../../styles/metrics';
import { Row, RowText } from '../common';
import { CallTile } from './CallTile';

interface SequenceSummaryProps {
    sequence: PitchSequence;
    actions?: ReactNode;
}

export function SequenceSummary({ sequence, actions }: SequenceSummaryProps): ReactNode {
    const ownersText = useAppSelector((state) => describeSequenceOwners(state, sequence));
    return (
        <View style={styles.summary} testID="sequence">
            <Row gap={0}>
                <RowText title={sequence.name} description={ownersText} />
                {actions}
            </Row>
            <Row gap={SPACING.tight} wraps>
                {sequence.calls.map((call, index) => (
                    <CallTile key={index} position={index + 1} call={call} />
                ))}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 6 },
});
