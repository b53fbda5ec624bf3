import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatOrdinal } from '../../domain/labels';
import { SPACING } from '../../styles/metrics';
import { AppButton, AppText, Row, SegmentedChoice } from '../common';
import { BATS_OPTIONS, PlayerNameFields } from '../form';
import type { LineupEditor } from './useNewGameForm';

interface DraftHitterFieldsProps {
    editor: LineupEditor;
    onMoved: () => void;
}

/** Types the next hitter of the lineup. The keyboard stays open between hitters. */
export function DraftHitterFields({ editor, onMoved }: DraftHitterFieldsProps): ReactNode {
    const { lineup, draftControl, addDraftHitter } = editor;
    const { field: bats } = useController({ control: draftControl, name: 'bats' });

    async function addHitter(): Promise<void> {
        if (await addDraftHitter()) requestAnimationFrame(onMoved);
    }

    return (
        <View style={styles.fields} testID="draft-hitter">
            <AppText variant="label" tone="muted">
                Batting {formatOrdinal(lineup.length + 1)}: a name, a number or both
            </AppText>
            <PlayerNameFields control={draftControl} onSubmitEditing={addHitter} />
            <Row wraps>
                <View style={styles.bats}>
                    <SegmentedChoice label="Bats" options={BATS_OPTIONS} value={bats.value} onChange={bats.onChange} />
                </View>
                <AppButton label="Add" mode="contained-tonal" onPress={addHitter} testID="add-to-lineup-button" />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { gap: SPACING.inline },
    bats: { flex: 1, minWidth: 200 },
});
