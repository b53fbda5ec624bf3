import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { describeBats, formatOrdinal, formatQuantity } from '../../domain/labels';
import { MAX_LINEUP_SIZE, type Hitter } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { createLineupEntry, listLineupCandidates } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { CardBadge } from '../cardList';
import { AppButton, AppIcon, AppText, ListRow, SearchField, Sheet } from '../common';
import type { LineupEditor } from './useNewGameForm';

interface LineupPickerSheetProps {
    editor: LineupEditor;
    onClose: () => void;
}

/** Appends stored hitters to the lineup in the order in which they are tapped. A second tap removes one. */
export function LineupPickerSheet({ editor, onClose }: LineupPickerSheetProps): ReactNode {
    const { opponent, lineup, setLineup } = editor;
    const { hitters } = useDatabase();
    const [query, setQuery] = useState('');
    const candidates = useMemo(() => listLineupCandidates({ hitters }, opponent, query), [hitters, opponent, query]);

    function renderCandidate(hitter: Hitter): ReactElement {
        const position = lineup.findIndex(({ hitterId }) => hitterId === hitter.id) + 1;
        const isInLineup = position > 0;
        const facts = [describeBats(hitter.bats), hitter.teamName, isInLineup && `Batting ${formatOrdinal(position)}`];
        const toggleHitter = (): void =>
            setLineup(
                isInLineup
                    ? lineup.filter(({ hitterId }) => hitterId !== hitter.id)
                    : [...lineup, createLineupEntry(hitter, opponent)]
            );
        return (
            <ListRow
                title={formatPlayerName(hitter)}
                description={facts.filter(Boolean).join(' · ')}
                leading={
                    isInLineup ? <CardBadge text={String(position)} size={32} /> : <AppIcon name="plus-circle-outline" size={32} />
                }
                trailing={isInLineup ? <AppIcon name="check" tone="success" /> : null}
                disabled={!isInLineup && lineup.length >= MAX_LINEUP_SIZE}
                onPress={toggleHitter}
            />
        );
    }

    return (
        <Sheet
            title="Tap hitters in batting order"
            subtitle={`${formatQuantity(lineup.length, 'hitter')} in the lineup`}
            scrolls={false}
            footer={<AppButton label="Done" onPress={onClose} testID="done-button" />}
            onClose={onClose}
            testID="lineup-picker"
        >
            <SearchField label="Search every team" onChange={setQuery} />
            <FlatList
                data={candidates}
                keyboardShouldPersistTaps="handled"
                ListEmptyComponent={<AppText tone="muted">No match. Close this and type him in.</AppText>}
                renderItem={({ item }) => renderCandidate(item)}
            />
        </Sheet>
    );
}
