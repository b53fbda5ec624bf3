import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import type { Toast } from '../../hooks/useToast';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { IconAction, type IconActionProps } from './IconAction';
import { Row } from './Row';
import { TextFitView } from './TextFitView';
import { Touchable } from './Touchable';
import { UnsavedMarker } from './UnsavedMarker';

export interface ScreenHeaderProps {
    title: string;
    subtitle?: string;
    actions?: readonly IconActionProps[];
    /** A tab's root screen has no back button, and the tab bar covers its bottom inset. */
    isTabRoot?: boolean;
    /** A live screen has a lower header, and shows toasts in place of its title so that they cover no control. */
    isLive?: boolean;
}

const LIVE_HEADING_SIZE = { width: 185, height: 36 };

export const ScreenHeader = memo(function ScreenHeader({
    title,
    subtitle,
    actions = [],
    isTabRoot,
    isLive,
    toast,
}: ScreenHeaderProps & { toast: Toast | null }): ReactNode {
    const { header } = useAppTheme();
    const insets = useSafeAreaInsets();
    const goBack = useGoBack();
    const heading = toast ? (
        <AppText variant="small" weight="medium" color={header.text} numberOfLines={2} role="alert" testID="toast">
            {toast.message}
        </AppText>
    ) : (
        <>
            <AppText
                variant={subtitle || isLive ? 'title' : 'headline'}
                color={header.text}
                numberOfLines={isLive ? 1 : 3}
                role="heading"
                aria-level={1}
            >
                {title}
            </AppText>
            {subtitle ? (
                <AppText variant="caption" color={header.text} numberOfLines={isLive ? 1 : undefined}>
                    {subtitle}
                </AppText>
            ) : null}
        </>
    );
    return (
        <View
            style={{ backgroundColor: header.fill, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
            <Row gap={0} style={[styles.bar, isLive && styles.liveBar]}>
                {!isTabRoot && (
                    <IconAction icon="arrow-left" label="Back" color={header.text} onPress={goBack} testID="back-button" />
                )}
                {isLive ? (
                    <TextFitView contentSize={LIVE_HEADING_SIZE} style={[styles.heading, styles.liveHeading]}>
                        {heading}
                    </TextFitView>
                ) : (
                    <View style={[styles.heading, styles.paddedHeading, isTabRoot && styles.rootHeading]}>{heading}</View>
                )}
                {toast?.action && (
                    <Touchable {...toast.action}>
                        <AppText variant="label" weight="bold" color={header.text} align="center">
                            {toast.action.label}
                        </AppText>
                    </Touchable>
                )}
                <UnsavedMarker />
                {actions.map((action) => (
                    <IconAction key={action.label} color={header.text} {...action} />
                ))}
            </Row>
        </View>
    );
});

const styles = StyleSheet.create({
    bar: { minHeight: 56, paddingHorizontal: SPACING.tight },
    liveBar: { minHeight: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
    heading: { flex: 1, paddingHorizontal: SPACING.tight },
    liveHeading: { alignSelf: 'stretch', justifyContent: 'center' },
    paddedHeading: { paddingVertical: SPACING.inline },
    rootHeading: { paddingLeft: SPACING.list },
});
