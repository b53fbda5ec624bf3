import { useState, type ReactNode } from 'react';
import type { ImportPlan } from '../../importers/plan/planImport';
import { UNNAMED_OPPONENT } from '../../importers/sources/ImportSource';
import type { StatusTone } from '../../styles/theme';
import { ListRow } from '../common';
import { ListCard } from './ListCard';
import { MappedValue } from './MappedValue';
import { OpponentNameSheet } from './OpponentNameSheet';
import type { PreviewProps } from './previewProps';

type Opponent = ImportPlan['opponents'][number];

function getOpponentStatus({ name, isKnown }: Opponent): { label: string; tone: StatusTone } {
    if (name === UNNAMED_OPPONENT) return { label: 'Name it', tone: 'warning' };
    return isKnown ? { label: 'Matched', tone: 'info' } : { label: 'New', tone: 'success' };
}

export function OpponentsCard({ preview: { plan }, choices, onChange }: PreviewProps): ReactNode {
    const [pickedOpponent, setPickedOpponent] = useState<Opponent | null>(null);
    return (
        <>
            <ListCard
                title={plan.opponents.length === 1 ? 'Opponent' : 'Opponents'}
                subtitle="Tap a team to use your own name for it."
                items={plan.opponents}
                renderItem={(opponent) => (
                    <ListRow
                        title={opponent.name}
                        description={
                            [opponent.name, UNNAMED_OPPONENT].includes(opponent.sourceName)
                                ? undefined
                                : `${opponent.sourceName} in the file`
                        }
                        trailing={<MappedValue {...getOpponentStatus(opponent)} />}
                        onPress={() => setPickedOpponent(opponent)}
                    />
                )}
                testID="import-opponents"
            />
            {pickedOpponent && (
                <OpponentNameSheet
                    initialName={pickedOpponent.name === UNNAMED_OPPONENT ? '' : pickedOpponent.name}
                    onSave={(name) =>
                        onChange({ opponentNames: new Map(choices.opponentNames).set(pickedOpponent.sourceName, name) })
                    }
                    onClose={() => setPickedOpponent(null)}
                />
            )}
        </>
    );
}
