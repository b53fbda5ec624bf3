import { useRouter } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { normalizeName } from '../../../domain/players';
import { findPitcherOrDefault, listOpponentNames } from '../../../domain/roster';
import { useDatabase } from '../../../hooks/useStore';
import { EmptyState, Screen } from '../../common';
import { DugoutCardForm, type DugoutCardParams } from './DugoutCardForm';

interface DugoutCardScreenProps extends DugoutCardParams {
    onChange: (params: DugoutCardParams) => void;
}

/** An absent or unknown `team` selects the latest opponent. */
export function DugoutCardScreen({ team = '', pitcherId, onChange }: DugoutCardScreenProps): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const teamNames = useMemo(() => listOpponentNames(database), [database]);
    const teamName = teamNames.find((name) => normalizeName(name) === normalizeName(team)) ?? teamNames[0];
    if (teamName === undefined) {
        return (
            <Screen title="Dugout Card">
                <EmptyState
                    icon="card-text-outline"
                    title="No opponents yet"
                    message="Add a team’s hitters, then print one page on how to pitch each of them."
                    action={{ label: 'Add hitters', onPress: () => router.dismissTo('/roster/hitters') }}
                />
            </Screen>
        );
    }
    const pitcher = findPitcherOrDefault(database, pitcherId);
    return <DugoutCardForm teamNames={teamNames} teamName={teamName} pitcherId={pitcher?.id ?? null} onChange={onChange} />;
}
