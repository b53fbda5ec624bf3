import { useState, type ReactNode } from 'react';
import { formatPlayerName } from '../../../domain/players';
import { AppButton, ListRow, Sheet } from '../../common';
import { PitcherFormSheet } from '../../roster/PitcherFormSheet';
import { PitcherSummary } from '../PitcherSummary';
import type { LiveSheetProps } from './liveSheet';

export function PitcherSheet({ live, openSheet, onClose }: LiveSheetProps): ReactNode {
    const [isEditing, setIsEditing] = useState(false);
    if (isEditing) return <PitcherFormSheet pitcher={live.pitcher} onClose={onClose} />;
    return (
        <Sheet
            title={formatPlayerName(live.pitcher)}
            subtitle="This game"
            onClose={onClose}
            footer={
                <AppButton
                    label="Change pitcher"
                    icon="account-switch"
                    onPress={() => openSheet('changePitcher')}
                    testID="change-pitcher-button"
                />
            }
        >
            <PitcherSummary live={live} />
            <ListRow title="Edit his pitches or limit" icon="pencil-outline" onPress={() => setIsEditing(true)} />
        </Sheet>
    );
}
