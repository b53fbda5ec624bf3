import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SPACING } from '../../styles/metrics';
import { FormScrollView } from './FormScrollView';
import { HeadingText } from './HeadingText';
import { IconAction } from './IconAction';
import { Overlay } from './Overlay';
import { Row } from './Row';

export interface SheetProps {
    title: string;
    subtitle?: string;
    onClose: () => void;
    /** Stays visible below the scrolling content and above the keyboard. */
    footer?: ReactNode;
    /** Pass false when `children` hold their own virtualised list. */
    scrolls?: boolean;
    testID?: string;
    children: ReactNode;
}

/** A bottom sheet on a phone and a centred panel on a tablet. Mount it to open it. */
export function Sheet({ title, subtitle, onClose, footer, scrolls = true, testID, children }: SheetProps): ReactNode {
    return (
        <Overlay label={title} placement={useIsTablet() ? 'center' : 'bottom'} onDismiss={onClose} testID={testID}>
            <Row style={styles.header}>
                <HeadingText title={title} subtitle={subtitle} variant="headline" />
                <IconAction icon="close" label="Close" onPress={onClose} testID="sheet-close-button" />
            </Row>
            <Divider />
            {scrolls ? (
                <FormScrollView style={styles.body} contentContainerStyle={styles.content}>
                    {children}
                </FormScrollView>
            ) : (
                <View style={[styles.body, styles.content]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Overlay>
    );
}

const styles = StyleSheet.create({
    header: { paddingLeft: SPACING.page, paddingRight: SPACING.inline, paddingVertical: SPACING.inline },
    body: { flexGrow: 0, flexShrink: 1 },
    content: { padding: SPACING.page, gap: SPACING.list },
    footer: { paddingHorizontal: SPACING.page, paddingTop: SPACING.inline, paddingBottom: SPACING.list, gap: SPACING.inline },
});
