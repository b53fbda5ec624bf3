import truncate from 'lodash/truncate';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hitter, ScoutingNote } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { formatNoteDate, listHitterNotes, type NoteInput } from '../../domain/scouting';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteNote } from '../../state/scoutingNotes/scoutingNoteThunks';
import { AppButton, AppText, ExpandableList, IconAction, Row, SectionCard } from '../common';
import { NoteFormSheet } from './NoteFormSheet';

interface HitterNotesCardProps {
    hitter: Hitter;
}

const EXCERPT_LENGTH = 80;

/** A hitter's dated notes, newest first, with add, edit and delete. */
export function HitterNotesCard({ hitter }: HitterNotesCardProps): ReactNode {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const notes = listHitterNotes({ scoutingNotes: useAppSelector((state) => state.scoutingNotes) }, hitter.id);
    const [editedNote, setEditedNote] = useState<NoteInput | null>(null);

    async function requestDeletion({ id, text }: ScoutingNote): Promise<void> {
        const message = `“${truncate(text, { length: EXCERPT_LENGTH })}” will be lost.`;
        if (await confirm({ title: 'Delete this note?', message, confirmLabel: 'Delete', isDestructive: true })) {
            dispatch(deleteNote(id));
        }
    }

    function renderNote(note: ScoutingNote): ReactNode {
        const dateText = formatNoteDate(note);
        return (
            <View key={note.id} testID="note">
                <Row gap={0} style={styles.noteHeader}>
                    <AppText variant="small" weight="medium" tone="muted" style={styles.date}>
                        {dateText}
                    </AppText>
                    <IconAction icon="pencil-outline" label={`Edit note of ${dateText}`} onPress={() => setEditedNote(note)} />
                    <IconAction icon="delete-outline" label={`Delete note of ${dateText}`} onPress={() => requestDeletion(note)} />
                </Row>
                <AppText>{note.text}</AppText>
            </View>
        );
    }

    return (
        <SectionCard title="Notes" testID="hitter-notes-card">
            {notes.length === 0 && <AppText tone="muted">No notes yet. The latest one shows when he comes up to bat.</AppText>}
            <ExpandableList items={notes} initialCount={3} moreLabel="Older notes" renderItem={renderNote} />
            <AppButton
                label="Add note"
                icon="plus"
                mode="contained-tonal"
                onPress={() => setEditedNote({ hitterId: hitter.id, text: '' })}
                testID="add-note-button"
            />
            {editedNote && (
                <NoteFormSheet note={editedNote} hitterName={formatPlayerName(hitter)} onClose={() => setEditedNote(null)} />
            )}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    noteHeader: { marginTop: -8, marginRight: -10 },
    date: { flex: 1 },
});
