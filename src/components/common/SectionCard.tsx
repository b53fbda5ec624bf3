import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { HeadingText } from './HeadingText';
import { IconAction, type IconActionProps } from './IconAction';
import { Row } from './Row';

interface SectionCardProps {
    title?: string;
    subtitle?: string;
    action?: IconActionProps;
    style?: StyleProp<ViewStyle>;
    testID?: string;
    children: ReactNode;
}

/** Returns the surface, border and radius that every card shares. */
export function useCardStyle(): StyleProp<ViewStyle> {
    const { colors } = useAppTheme();
    return [styles.surface, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
}

export function SectionCard({ title, subtitle, action, style, testID, children }: SectionCardProps): ReactNode {
    return (
        <View style={[useCardStyle(), styles.content, style]} testID={testID}>
            {title !== undefined && (
                <>
                    <Row>
                        <HeadingText title={title} subtitle={subtitle} variant="title" />
                        {action && (
                            <View style={styles.action}>
                                <IconAction {...action} />
                            </View>
                        )}
                    </Row>
                    <Divider />
                </>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    surface: { borderRadius: RADIUS.card, borderWidth: 1 },
    content: { padding: SPACING.page, gap: SPACING.list },
    action: { marginVertical: -11, marginRight: -10 },
});
