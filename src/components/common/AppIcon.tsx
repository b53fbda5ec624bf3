import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { useAppTheme } from '../../styles/theme';
import { getToneColor, type TextTone } from './AppText';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface AppIconProps {
    name: IconName;
    size?: number;
    tone?: TextTone;
    color?: string;
}

/** A decorative icon, hidden from screen readers. */
export const AppIcon = memo(function AppIcon({ name, size = 24, tone = 'muted', color }: AppIconProps): ReactNode {
    const theme = useAppTheme();
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? getToneColor(theme, tone)} />;
});
