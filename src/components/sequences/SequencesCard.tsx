import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPitchQuantity } from '../../domain/labels';
import type { PitchSequence } from '../../domain/model';
import { listSequences, type SequenceDraft, type SequenceOwners } from '../../domain/sequences';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { deleteSequence } from '../../state/pitchSequences/pitchSequenceThunks';
import { AppText, ExpandableList, IconAction, Row, SectionCard } from '../common';
import { SequenceFormSheet } from './SequenceFormSheet';
import { SequenceSummary } from './SequenceSummary';

/** At least one id is required. */
type SequencesCardProps = Partial<SequenceOwners>;

/** The saved sequences of a pitcher, a hitter or a matchup, with add, edit and delete. */
export function SequencesCard({ pitcherId = null, hitterId = null }: SequencesCardProps): ReactNode {
    const database = useDatabase();
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const [draft, setDraft] = useState<SequenceDraft | null>(null);
    const sequences = listSequences(database.pitchSequences, { pitcherId, hitterId });

    async function requestDeletion({ id, name, calls }: PitchSequence): Promise<void> {
        const message = `This removes the saved sequence of ${formatPitchQuantity(calls.length)}. Charted pitches stay.`;
        if (await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', isDestructive: true })) {
            dispatch(deleteSequence(id));
        }
    }

    function renderSequence(sequence: PitchSequence): ReactNode {
        return (
            <SequenceSummary
                key={sequence.id}
                sequence={sequence}
                actions={
                    <Row gap={0} style={styles.actions}>
                        <IconAction icon="pencil-outline" label={`Edit ${sequence.name}`} onPress={() => setDraft(sequence)} />
                        <IconAction
                            icon="delete-outline"
                            label={`Delete ${sequence.name}`}
                            onPress={() => requestDeletion(sequence)}
                        />
                    </Row>
                }
            />
        );
    }

    return (
        <SectionCard
            title="Saved sequences"
            action={{
                icon: 'plus',
                label: 'Write a sequence',
                onPress: () => setDraft({ name: '', pitcherId, hitterId, calls: [] }),
                testID: 'add-sequence-button',
            }}
            testID="sequences-card"
        >
            {sequences.length === 0 && (
                <AppText tone="muted">None yet. Tap + to write one, or keep one from an at-bat or a matchup plan.</AppText>
            )}
            <ExpandableList items={sequences} initialCount={4} moreLabel="More sequences" renderItem={renderSequence} />
            {draft && <SequenceFormSheet initialValues={draft} onClose={() => setDraft(null)} />}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    actions: { marginRight: -10 },
});
