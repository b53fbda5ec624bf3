import type { ReactNode } from 'react';
import type { IconActionProps } from '../common';
import { LiveButton } from './LiveButton';

interface VelocityButtonProps extends Pick<IconActionProps, 'disabled' | 'onPress'> {
    velocity: number | null;
}

export function VelocityButton({ velocity, ...buttonProps }: VelocityButtonProps): ReactNode {
    const value = velocity && Math.round(velocity);
    const label = value === null ? 'Add velocity in mph' : `Velocity ${value} mph. Change`;
    return <LiveButton {...buttonProps} icon="speedometer" value={value} caption="mph" label={label} testID="velocity-button" />;
}
