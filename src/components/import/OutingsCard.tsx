import sortBy from 'lodash/sortBy';
import { useState, type ReactNode } from 'react';
import { formatDay } from '../../domain/calendar';
import { formatPitchQuantity } from '../../domain/labels';
import { isGame } from '../../domain/model';
import type { OutingRelation } from '../../importers/plan/compareOutings';
import type { OutingAction, OutingMatch } from '../../importers/plan/matchOutings';
import type { StatusTone } from '../../styles/theme';
import { ListRow, PickerSheet } from '../common';
import { ListCard } from './ListCard';
import { MappedValue } from './MappedValue';
import type { PreviewProps } from './previewProps';

const ACTION_STATUSES: Record<OutingAction, { label: string; tone: StatusTone }> = {
    add: { label: 'Add', tone: 'success' },
    replace: { label: 'Update', tone: 'info' },
    skip: { label: 'Skip', tone: 'neutral' },
};

/** The effect of each action on an outing that is already stored. */
const ACTION_DESCRIPTIONS: Record<OutingAction, string> = {
    add: 'It is a different outing. Both count toward rest.',
    replace: 'Use the file’s pitches. Your notes stay.',
    skip: 'Keep what is on this phone.',
};

const RELATION_LABELS: Record<OutingRelation, string> = {
    identical: 'Already here',
    contained: 'Already here, with more pitches',
    extended: 'Already here; adds later pitches',
    sided: 'Already here; adds batting sides',
    similar: 'Looks like one that is already here',
};

function describeOuting({ outing, relation }: OutingMatch): string {
    const summary = `${formatDay(outing.record.date, 'long')} · ${formatPitchQuantity(outing.log.pitches.length)}`;
    return relation ? `${summary}\n${RELATION_LABELS[relation]}` : summary;
}

export function OutingsCard({ preview: { plan }, choices, onChange }: PreviewProps): ReactNode {
    const [pickedMatch, setPickedMatch] = useState<OutingMatch | null>(null);
    const gameCount = plan.outings.filter(({ outing }) => isGame(outing.record)).length;
    const mixedTitle = gameCount === 0 ? 'Bullpens' : 'Games and bullpens';

    function selectAction({ source, allowedActions }: OutingMatch, id: string): void {
        const action = allowedActions.find((allowedAction) => allowedAction === id);
        if (action) onChange({ outings: new Map(choices.outings).set(source, action) });
    }

    return (
        <>
            <ListCard
                title={gameCount === plan.outings.length ? 'Games' : mixedTitle}
                items={sortBy(plan.outings, [({ relation }) => relation === 'identical', ({ relation }) => relation === null])}
                renderItem={(match) => (
                    <ListRow
                        title={match.title}
                        description={describeOuting(match)}
                        trailing={<MappedValue {...ACTION_STATUSES[match.action]} />}
                        onPress={() => setPickedMatch(match)}
                    />
                )}
                testID="import-outings"
            />
            {pickedMatch && (
                <PickerSheet
                    title={pickedMatch.title}
                    subtitle={describeOuting(pickedMatch)}
                    options={pickedMatch.allowedActions.map((id) => ({
                        id,
                        title: ACTION_STATUSES[id].label,
                        description: pickedMatch.relation ? ACTION_DESCRIPTIONS[id] : undefined,
                    }))}
                    selectedId={pickedMatch.action}
                    onSelect={(id) => selectAction(pickedMatch, id)}
                    onClose={() => setPickedMatch(null)}
                />
            )}
        </>
    );
}
