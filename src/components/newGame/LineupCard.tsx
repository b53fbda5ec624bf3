import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatQuantity } from '../../domain/labels';
import { MAX_LINEUP_SIZE, STANDARD_LINEUP_SIZE } from '../../domain/model';
import { moveLineupEntry } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { AppButton, SectionCard } from '../common';
import { DraftHitterFields } from './DraftHitterFields';
import { LineupPickerSheet } from './LineupPickerSheet';
import { LineupRow } from './LineupRow';
import type { LineupEditor } from './useNewGameForm';

interface LineupCardProps {
    editor: LineupEditor;
    /** Called when a typed hitter's row has pushed the draft fields down. */
    onDraftMoved: () => void;
}

function describeLineup(hitterCount: number): string {
    if (hitterCount === 0) return 'Optional. You can add hitters as they come up.';
    const quantity = formatQuantity(hitterCount, 'hitter');
    if (hitterCount < STANDARD_LINEUP_SIZE) return `${quantity}. The rest are added as they come up.`;
    return hitterCount < MAX_LINEUP_SIZE ? `${quantity}. Add more if they bat everyone.` : `${quantity}, the most a lineup holds.`;
}

export function LineupCard({ editor, onDraftMoved }: LineupCardProps): ReactNode {
    const { lineup, setLineup } = editor;
    const database = useDatabase();
    const showToast = useToast();
    const [isPicking, setIsPicking] = useState(false);

    function clearLineup(): void {
        setLineup([]);
        showToast({ message: 'Lineup cleared', action: { label: 'Undo', onPress: () => setLineup([...lineup]) } });
    }

    return (
        <SectionCard
            title="Their lineup"
            subtitle={describeLineup(lineup.length)}
            action={lineup.length > 0 ? { icon: 'playlist-remove', label: 'Clear lineup', onPress: clearLineup } : undefined}
        >
            {lineup.length > 0 && (
                <View>
                    {lineup.map((entry, index) => (
                        <LineupRow
                            key={entry.hitterId ?? `${entry.details.jerseyNumber} ${entry.details.name}`}
                            details={entry.details}
                            index={index}
                            isLast={index === lineup.length - 1}
                            onMove={(toIndex) => setLineup(moveLineupEntry(lineup, index, toIndex))}
                            onRemove={() => setLineup(lineup.filter((other) => other !== entry))}
                        />
                    ))}
                </View>
            )}
            {database.hitters.some(({ archived }) => !archived) && (
                <AppButton
                    label="Pick known hitters"
                    icon="account-multiple-outline"
                    mode="outlined"
                    onPress={() => setIsPicking(true)}
                    testID="pick-hitters-button"
                />
            )}
            {lineup.length < MAX_LINEUP_SIZE && <DraftHitterFields editor={editor} onMoved={onDraftMoved} />}
            {isPicking && <LineupPickerSheet editor={editor} onClose={() => setIsPicking(false)} />}
        </SectionCard>
    );
}
