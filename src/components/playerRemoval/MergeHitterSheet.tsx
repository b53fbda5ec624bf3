import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { findRecord } from '../../domain/database';
import type { Hitter } from '../../domain/model';
import { listMergeCandidates } from '../../domain/playerRemoval';
import { formatPlayerName } from '../../domain/players';
import { getPlayerSearchText } from '../../domain/roster';
import { filterByQuery } from '../../domain/search';
import { useDatabase } from '../../hooks/useStore';
import { describeHitterProfile } from '../../reports/hitter';
import { AppText, ListRow, SearchField, Sheet, StatusChip } from '../common';
import { MergeReviewSheet } from './MergeReviewSheet';

interface MergeHitterSheetProps {
    hitterId: string;
    /** Called after `onClose` with the id of the record that remains, which need not be `hitterId`. */
    onMerged?: (keptId: string) => void;
    onClose: () => void;
}

/** Picks the other record of the same hitter, then reviews the merge. */
export function MergeHitterSheet({ hitterId, onMerged, onClose }: MergeHitterSheetProps): ReactNode {
    const { hitters } = useDatabase();
    const [query, setQuery] = useState('');
    const [otherHitter, setOtherHitter] = useState<Hitter | null>(null);
    const hitter = findRecord(hitters, hitterId);
    const candidates = useMemo(() => (hitter ? listMergeCandidates(hitters, hitter) : []), [hitters, hitter]);
    if (!hitter) return null;
    if (otherHitter) return <MergeReviewSheet hitters={[hitter, otherHitter]} onMerged={onMerged} onClose={onClose} />;

    const matches = filterByQuery(candidates, query, (item) => getPlayerSearchText(item.hitter));
    return (
        <Sheet
            title="Merge hitters"
            subtitle={`Who is the same player as ${formatPlayerName(hitter)}?`}
            scrolls={false}
            onClose={onClose}
            testID="merge-hitter-sheet"
        >
            {candidates.length > 0 && <SearchField label="Search hitters" onChange={setQuery} />}
            <FlatList
                data={matches}
                keyExtractor={(item) => item.hitter.id}
                keyboardShouldPersistTaps="handled"
                ItemSeparatorComponent={() => <Divider />}
                ListEmptyComponent={
                    <AppText tone="muted">
                        {candidates.length > 0 ? 'No match.' : 'There is no other hitter to merge with yet.'}
                    </AppText>
                }
                renderItem={({ item }) => (
                    <ListRow
                        title={formatPlayerName(item.hitter)}
                        description={describeHitterProfile(item.hitter)}
                        trailing={item.isLikelyMatch ? <StatusChip label="Likely match" tone="info" /> : undefined}
                        onPress={() => setOtherHitter(item.hitter)}
                    />
                )}
            />
        </Sheet>
    );
}
