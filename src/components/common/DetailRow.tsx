import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppIcon, type IconName } from './AppIcon';
import { Row } from './Row';
import { RowText } from './RowText';

interface DetailRowProps {
    title: string;
    description: string;
    icon?: IconName;
    /** Shown at the end of the row. */
    children?: ReactNode;
}

/** A row that is not pressable itself, so it can hold a control. */
export function DetailRow({ title, description, icon, children }: DetailRowProps): ReactNode {
    return (
        <Row gap={SPACING.list} style={styles.row}>
            {icon && <AppIcon name={icon} tone="primary" />}
            <RowText title={title} description={description} />
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: SPACING.inline },
});
