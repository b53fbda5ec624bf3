import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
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
                        <View style={styles.heading}>
                            <AppText variant="title" role="heading" aria-level={2}>
                                {title}
                            </AppText>
                            {subtitle ? (
                                <AppText variant="small" tone="muted">
                                    {subtitle}
                                </AppText>
                            ) : null}
                        </View>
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
    heading: { flex: 1 },
    action: { marginVertical: -11, marginRight: -10 },
});
