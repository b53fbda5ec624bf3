import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconAction, ListRow, Sheet, type IconName } from '../common';

export interface MenuAction {
    readonly id: string;
    readonly label: string;
    readonly description?: string;
    readonly icon: IconName;
    readonly isDestructive?: boolean;
    readonly onPress: () => void;
}

interface ActionMenuButtonProps {
    /** The name of the record that `actions` apply to. */
    title: string;
    actions: readonly MenuAction[];
}

/** A "more" button that opens `actions` in a sheet. */
export function ActionMenuButton({ title, actions }: ActionMenuButtonProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);

    function runAction(action: MenuAction): void {
        setIsOpen(false);
        action.onPress();
    }

    return (
        <>
            <IconAction icon="dots-vertical" label={`Actions for ${title}`} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title={title} onClose={() => setIsOpen(false)}>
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
            )}
        </>
    );
}
