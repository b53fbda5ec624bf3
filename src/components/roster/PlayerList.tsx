import partition from 'lodash/partition';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../domain/labels';
import { groupPlayersByTeam, searchPlayers, type RosterPlayer } from '../../domain/roster';
import { CardList } from '../cardList';
import { Chip, EmptyState, Row, SearchField } from '../common';
import type { PlayerKind } from './rosterRoutes';

interface PlayerListProps<Player> {
    playerKind: PlayerKind;
    players: readonly Player[];
    isArchived: (player: Player) => boolean;
    renderCard: (player: Player) => ReactNode;
    renderTeamAction?: (teamName: string) => ReactNode;
}

/** Players by team, with search and a switch to the archived ones. */
export function PlayerList<Player extends RosterPlayer>({
    playerKind,
    players,
    isArchived,
    renderCard,
    renderTeamAction,
}: PlayerListProps<Player>): ReactNode {
    const [query, setQuery] = useState('');
    const [showsArchived, setShowsArchived] = useState(false);
    const [archivedPlayers, currentPlayers] = useMemo(() => partition(players, isArchived), [players, isArchived]);
    if (showsArchived && archivedPlayers.length === 0) setShowsArchived(false);
    const listedPlayers = showsArchived ? archivedPlayers : currentPlayers;
    const groups = useMemo(
        () =>
            groupPlayersByTeam(searchPlayers(listedPlayers, query)).map(({ teamName, players: items }, index) => ({
                title: teamName === '' && index > 0 ? 'No team' : teamName,
                teamName,
                items,
            })),
        [listedPlayers, query]
    );
    const emptyState =
        listedPlayers.length === 0 ? (
            <EmptyState
                icon="archive-outline"
                title={`Every ${playerKind} is archived`}
                message="Restore one from Archived, or add a new one."
            />
        ) : (
            <EmptyState icon="magnify" title={`No ${playerKind}s match`} message="Try a name, a number or a team." />
        );
    return (
        <CardList
            groups={groups}
            renderCard={renderCard}
            describeGroup={({ items }) => (showsArchived ? `${items.length} archived` : formatQuantity(items.length, playerKind))}
            renderGroupAction={({ teamName }) => teamName !== '' && !showsArchived && renderTeamAction?.(teamName)}
            emptyState={emptyState}
            hasFab
            header={
                <Row>
                    <View style={styles.search}>
                        <SearchField label={`Search ${playerKind}s`} onChange={setQuery} testID={`${playerKind}-search`} />
                    </View>
                    {archivedPlayers.length > 0 && (
                        <Chip
                            label={showsArchived ? 'Hide archived' : `Archived (${archivedPlayers.length})`}
                            isSelected={showsArchived}
                            onPress={() => setShowsArchived(!showsArchived)}
                            testID={`archived-${playerKind}s-chip`}
                        />
                    )}
                </Row>
            }
        />
    );
}

const styles = StyleSheet.create({
    search: { flex: 1 },
});
