import { useMemo, useState, type ReactNode } from 'react';
import { describeBats } from '../../domain/labels';
import { formatPlayerName, sortByName } from '../../domain/players';
import { listTeamHitters } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { AppButton, PickerSheet } from '../common';
import { HitterFormSheet } from './HitterFormSheet';

interface HitterPickerSheetProps {
    /** Limits the list to one team, which a new hitter also joins. */
    teamName?: string;
    excludedIds?: readonly (string | null)[];
    selectedId?: string | null;
    title?: string;
    /** Called after `onClose`. */
    onSelect: (hitterId: string) => void;
    onClose: () => void;
}

export function HitterPickerSheet({
    teamName,
    excludedIds = [],
    selectedId,
    title = 'Choose a hitter',
    onSelect,
    onClose,
}: HitterPickerSheetProps): ReactNode {
    const { hitters } = useDatabase();
    const [isAdding, setIsAdding] = useState(false);
    const candidates = useMemo(
        () =>
            teamName === undefined
                ? sortByName(hitters.filter(({ archived }) => !archived))
                : listTeamHitters({ hitters }, teamName),
        [hitters, teamName]
    );
    if (isAdding) return <HitterFormSheet teamName={teamName} onSaved={onSelect} onClose={onClose} />;

    const options = candidates
        .filter(({ id }) => !excludedIds.includes(id))
        .map((hitter) => ({
            id: hitter.id,
            title: formatPlayerName(hitter),
            description: [describeBats(hitter.bats), teamName === undefined && hitter.teamName].filter(Boolean).join(' · '),
        }));
    return (
        <PickerSheet
            title={title}
            subtitle={teamName}
            options={options}
            selectedId={selectedId}
            emptyMessage="No hitters to choose from. Add one below."
            footer={
                <AppButton
                    label="New hitter"
                    icon="plus"
                    mode="contained-tonal"
                    onPress={() => setIsAdding(true)}
                    testID="new-hitter-button"
                />
            }
            onSelect={onSelect}
            onClose={onClose}
        />
    );
}
