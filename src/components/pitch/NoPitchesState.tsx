import type { ReactNode } from 'react';
import { useGoBack } from '../../hooks/useGoBack';
import { EmptyState, type IconName } from '../common';

interface NoPitchesStateProps {
    icon: IconName;
    message: string;
}

export function NoPitchesState(props: NoPitchesStateProps): ReactNode {
    return <EmptyState {...props} title="No pitches yet" action={{ label: 'Back to the game', onPress: useGoBack() }} />;
}
