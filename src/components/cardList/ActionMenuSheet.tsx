import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, Sheet, type IconName } from '../common';

export interface MenuAction {
    readonly id: string;
    readonly label: string;
    readonly description?: string;
    readonly icon: IconName;
    readonly isDestructive?: boolean;
    readonly onPress: () => void;
}

export interface ActionMenuSheetProps {
    /** The name of the record that `actions` apply to. */
    title: string;
    subtitle?: string;
    actions: readonly MenuAction[];
    /** Also called before an action runs. */
    onClose: () => void;
}

export function ActionMenuSheet({ title, subtitle, actions, onClose }: ActionMenuSheetProps): ReactNode {
    function runAction(action: MenuAction): void {
        onClose();
        action.onPress();
    }

    return (
        <Sheet title={title} subtitle={subtitle} onClose={onClose}>
            <View>
                {actions.map((action) => (
                    <ListRow
                        key={action.id}
                        title={action.label}
                        description={action.description}
                        icon={action.icon}
                        isDestructive={action.isDestructive}
                        trailing={null}
                        onPress={() => runAction(action)}
                        testID={`menu-${action.id}`}
                    />
                ))}
            </View>
        </Sheet>
    );
}
