import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fillCurrentSlot } from '../../../domain/game';
import { AppButton, ListRow, Row, Sheet } from '../../common';
import { HitterFormSheet } from '../../roster/HitterFormSheet';
import { HitterHistory } from '../HitterHistory';
import type { LiveSheetProps } from './liveSheet';

export function HitterSheet({ live, openSheet, onSubmit, onClose }: LiveSheetProps): ReactNode {
    const { game, state, hitter, hitterName } = live;
    const [isEditing, setIsEditing] = useState(false);
    const router = useRouter();

    function openScoutingReport(hitterId: string): void {
        onClose();
        router.push(`/hitter/${hitterId}`);
    }

    if (isEditing) {
        const fillSlot = (hitterId: string): void =>
            onSubmit({ kind: 'changeOrder', order: fillCurrentSlot(state.order, hitterId) });
        return (
            <HitterFormSheet hitter={hitter} teamName={game.opponent} onSaved={hitter ? undefined : fillSlot} onClose={onClose} />
        );
    }
    return (
        <Sheet
            title={hitterName}
            subtitle={game.opponent}
            onClose={onClose}
            footer={
                <Row wraps>
                    <AppButton label="Name or number" mode="outlined" onPress={() => setIsEditing(true)} style={styles.button} />
                    <AppButton
                        label="Wrong hitter"
                        mode="outlined"
                        onPress={() => openSheet('battingOrder')}
                        style={styles.button}
                    />
                </Row>
            }
        >
            <HitterHistory live={live} />
            {hitter && (
                <ListRow title="Full scouting report" icon="clipboard-text-outline" onPress={() => openScoutingReport(hitter.id)} />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
