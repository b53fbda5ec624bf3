import sortBy from 'lodash/sortBy';
import { useState, type ReactNode } from 'react';
import { formatPitchQuantity, PITCH_TYPE_LABELS } from '../../domain/labels';
import { formatPlayerName, sortByName } from '../../domain/players';
import { useDatabase } from '../../hooks/useStore';
import { getHand, type PlayerMatch } from '../../importers/plan/matchPlayers';
import type { StoredPlayer } from '../../importers/plan/playerIndex';
import type { PlayerRole } from '../../importers/sources/ImportSource';
import type { StatusTone } from '../../styles/theme';
import { ListRow, PickerSheet } from '../common';
import { describeHand } from './importLabels';
import { ListCard } from './ListCard';
import { MappedValue } from './MappedValue';
import type { PreviewProps } from './previewProps';

interface PlayersCardProps extends PreviewProps {
    role: PlayerRole;
}

/** Not a valid record id. */
const NEW_PLAYER_ID = 'new player';

function getMatchStatus({ stored, isUncertain }: PlayerMatch): { label: string; tone: StatusTone } {
    if (!stored) return { label: 'New', tone: 'success' };
    return isUncertain ? { label: 'Check', tone: 'warning' } : { label: 'Matched', tone: 'info' };
}

function describeMatch({ source, stored, record }: PlayerMatch): string {
    const addedTypes = stored && 'arsenal' in stored ? source.arsenal.filter((type) => !stored.arsenal.includes(type)) : [];
    return [
        stored && stored.name !== source.name && `Same as ${formatPlayerName(stored)}`,
        source.role === 'hitter' && record.teamName,
        `${describeHand(source.role, getHand(record))}${stored && getHand(stored) !== getHand(record) ? ' (corrected)' : ''}`,
        source.role === 'pitcher' && source.pitchCount > 0 && formatPitchQuantity(source.pitchCount),
        addedTypes.length > 0 &&
            `Adds ${addedTypes.map((type) => PITCH_TYPE_LABELS[type].toLowerCase()).join(', ')} to his arsenal`,
    ]
        .filter(Boolean)
        .join(' · ');
}

export function PlayersCard({ role, preview, choices, onChange }: PlayersCardProps): ReactNode {
    const database = useDatabase();
    const [pickedMatch, setPickedMatch] = useState<PlayerMatch | null>(null);
    const matches = preview.plan.players.filter(({ source }) => source.role === role);
    const storedPlayers: readonly StoredPlayer[] = role === 'pitcher' ? database.pitchers : database.hitters;

    function selectMatch(key: string, id: string): void {
        const choice = { ...choices.players.get(key), matchId: id === NEW_PLAYER_ID ? null : id };
        onChange({ players: new Map(choices.players).set(key, choice) });
    }

    return (
        <>
            <ListCard
                title={role === 'pitcher' ? 'Pitchers' : 'Hitters'}
                subtitle={storedPlayers.length > 0 ? `Tap a name to match it to a ${role} you already have.` : undefined}
                items={sortBy(matches, [({ isUncertain }) => !isUncertain, ({ stored }) => stored !== undefined])}
                renderItem={(match) => (
                    <ListRow
                        title={formatPlayerName(match.source)}
                        description={describeMatch(match)}
                        trailing={<MappedValue {...getMatchStatus(match)} />}
                        onPress={() => setPickedMatch(match)}
                    />
                )}
                testID={`import-${role}s`}
            />
            {pickedMatch && (
                <PickerSheet
                    title={`Who is ${pickedMatch.source.name}?`}
                    options={[
                        { id: NEW_PLAYER_ID, title: `A new ${role}` },
                        ...sortBy(sortByName(storedPlayers), ({ teamName }) => teamName !== pickedMatch.source.teamName).map(
                            (player) => ({
                                id: player.id,
                                title: formatPlayerName(player),
                                description: [player.teamName, describeHand(role, getHand(player))].filter(Boolean).join(' · '),
                            })
                        ),
                    ]}
                    selectedId={pickedMatch.stored?.id ?? NEW_PLAYER_ID}
                    onSelect={(id) => selectMatch(pickedMatch.source.key, id)}
                    onClose={() => setPickedMatch(null)}
                />
            )}
        </>
    );
}
