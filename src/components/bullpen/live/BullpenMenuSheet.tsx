import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LiveBullpen } from '../../../domain/bullpen';
import { formatPitchCall } from '../../../domain/labels';
import { useAppDispatch } from '../../../hooks/useStore';
import { skipPlanStep } from '../../../state/bullpens/bullpenThunks';
import { ListRow, Sheet } from '../../common';
import { PitcherFormSheet } from '../../roster/PitcherFormSheet';

interface BullpenMenuSheetProps {
    bullpen: LiveBullpen;
    onEnd: () => void;
    onDelete: () => void;
    onClose: () => void;
}

export function BullpenMenuSheet({ bullpen, onEnd, onDelete, onClose }: BullpenMenuSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const { session, pitcher, planPosition } = bullpen;
    const [isEditing, setIsEditing] = useState(false);

    function runAction(action: () => void): void {
        onClose();
        action();
    }

    if (isEditing) return <PitcherFormSheet pitcher={pitcher} onClose={onClose} />;
    return (
        <Sheet title="Bullpen" subtitle={pitcher.name} onClose={onClose}>
            <View>
                {planPosition && (
                    <ListRow
                        title="Skip this step"
                        description={formatPitchCall(planPosition.step)}
                        icon="skip-next-outline"
                        trailing={null}
                        onPress={() => runAction(() => dispatch(skipPlanStep(session.id)))}
                        testID="menu-skip-step"
                    />
                )}
                <ListRow
                    title="Edit his pitches or limit"
                    icon="pencil-outline"
                    trailing={null}
                    onPress={() => setIsEditing(true)}
                    testID="menu-edit-pitcher"
                />
                <ListRow
                    title="End bullpen"
                    icon="flag-checkered"
                    trailing={null}
                    onPress={() => runAction(onEnd)}
                    testID="menu-end"
                />
                <ListRow
                    title="Delete bullpen"
                    icon="delete-outline"
                    isDestructive
                    trailing={null}
                    onPress={() => runAction(onDelete)}
                    testID="menu-delete"
                />
            </View>
        </Sheet>
    );
}
