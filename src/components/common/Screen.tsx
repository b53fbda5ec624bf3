import type { ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewInstance, type StyleProp, type ViewStyle } from 'react-native';
import { FAB, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon } from './AppIcon';
import { FormScrollView } from './FormScrollView';
import type { IconActionProps } from './IconAction';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useVisibleToast } from './ToastProvider';

interface ScreenProps extends ScreenHeaderProps {
    /** Pass false when `children` hold their own list or a fixed layout. */
    scrolls?: boolean;
    /** `wide` is for a page with `Columns`. */
    width?: 'narrow' | 'wide';
    scrollRef?: RefObject<ScrollViewInstance | null>;
    /** Stays visible below the content and above the keyboard. */
    footer?: ReactNode;
    fab?: Pick<IconActionProps, 'icon' | 'label' | 'onPress' | 'testID'>;
    children: ReactNode;
}

/** Returns the padding, gap and maximum width of a page, also for the `contentContainerStyle` of a screen's own list. */
export function getPageStyle({
    width = 'narrow',
    hasFab,
}: { width?: 'narrow' | 'wide'; hasFab?: boolean } = {}): StyleProp<ViewStyle> {
    return [styles.page, { maxWidth: MAX_WIDTH[width] }, hasFab && styles.fabClearance];
}

/** The frame of every screen: header, safe areas, keyboard avoidance, scrolling, FAB and toast. */
export function Screen({ scrolls = true, width, scrollRef, footer, fab, children, ...headerProps }: ScreenProps): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const toast = useVisibleToast();
    const { isLive, isTabRoot } = headerProps;
    return (
        <KeyboardAvoidingView behavior="padding" enabled={!isLive} style={[styles.fill, { backgroundColor: colors.background }]}>
            <ScreenHeader {...headerProps} toast={isLive ? toast : null} />
            <View
                style={[
                    styles.fill,
                    { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: isTabRoot ? 0 : insets.bottom },
                ]}
            >
                <View style={styles.fill}>
                    {scrolls ? (
                        <FormScrollView
                            scrollRef={scrollRef}
                            clearance={fab && styles.fabClearance.paddingBottom}
                            contentContainerStyle={getPageStyle({ width, hasFab: Boolean(fab) })}
                        >
                            {children}
                        </FormScrollView>
                    ) : (
                        children
                    )}
                    <View style={styles.floatingArea}>
                        {fab && (
                            <FAB
                                {...fab}
                                icon={({ color }) => <AppIcon name={fab.icon} color={color} />}
                                onPress={() => fab.onPress()}
                                color={colors.onPrimary}
                                style={[styles.fab, { backgroundColor: colors.primary }]}
                            />
                        )}
                        {toast && !isLive && (
                            <Snackbar
                                visible
                                duration={Infinity}
                                onDismiss={() => undefined}
                                action={toast.action && { ...toast.action, contentStyle: styles.toastAction }}
                                wrapperStyle={styles.toast}
                                testID="toast"
                            >
                                {toast.message}
                            </Snackbar>
                        )}
                    </View>
                </View>
                {footer ? (
                    <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
                        <View style={styles.footerContent}>{footer}</View>
                    </View>
                ) : null}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    page: { flexGrow: 1, width: '100%', alignSelf: 'center', padding: SPACING.page, gap: SPACING.list },
    fabClearance: { paddingBottom: 88 },
    floatingArea: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
    fab: { alignSelf: 'flex-end', margin: SPACING.page, borderRadius: RADIUS.sheet },
    toast: { position: 'relative', paddingBottom: 0, maxWidth: MAX_WIDTH.narrow, alignSelf: 'center' },
    toastAction: { minHeight: MIN_TARGET_SIZE },
    footer: { borderTopWidth: 1 },
    footerContent: {
        width: '100%',
        maxWidth: MAX_WIDTH.narrow,
        alignSelf: 'center',
        paddingHorizontal: SPACING.page,
        paddingVertical: 10,
        gap: SPACING.inline,
    },
});
