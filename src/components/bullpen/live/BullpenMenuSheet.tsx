import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import type { LiveBullpen } from '../../../domain/bullpen';
import { formatPitchCall } from '../../../domain/labels';
import { useAppDispatch } from '../../../hooks/useStore';
import { skipPlanStep } from '../../../state/bullpens/bullpenThunks';
import { ActionMenuSheet, type MenuAction } from '../../cardList';

interface BullpenMenuSheetProps {
    bullpen: LiveBullpen;
    onEditPitcher: () => void;
    onEnd: () => void;
    onDelete: () => void;
    onClose: () => void;
}

export function BullpenMenuSheet({ bullpen, onEditPitcher, onEnd, onDelete, onClose }: BullpenMenuSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const { session, pitcher, planPosition } = bullpen;
    const actions = compact<MenuAction>([
        planPosition && {
            id: 'skip-step',
            label: 'Skip this step',
            description: formatPitchCall(planPosition.step),
            icon: 'skip-next-outline',
            onPress: () => dispatch(skipPlanStep(session.id)),
        },
        { id: 'edit-pitcher', label: 'Edit his pitches or limit', icon: 'pencil-outline', onPress: onEditPitcher },
        { id: 'end', label: 'End bullpen', icon: 'flag-checkered', onPress: onEnd },
        { id: 'delete', label: 'Delete bullpen', icon: 'delete-outline', isDestructive: true, onPress: onDelete },
    ]);
    return <ActionMenuSheet title="Bullpen" subtitle={pitcher.name} actions={actions} onClose={onClose} />;
}
