import type { ReactNode } from 'react';
import type { IconActionProps } from '../common';
import { LiveButton } from './LiveButton';

type UndoButtonProps = Pick<IconActionProps, 'disabled' | 'onPress'>;

export function UndoButton(props: UndoButtonProps): ReactNode {
    return <LiveButton {...props} icon="undo" caption="Undo" label="Undo" tone="error" testID="undo-button" />;
}
