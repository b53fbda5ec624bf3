import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';

interface SectionHeadingProps {
    title: string;
}

/** A heading above a group of cards. */
export function SectionHeading({ title }: SectionHeadingProps): ReactNode {
    return (
        <AppText variant="title" role="heading" aria-level={2} style={styles.heading}>
            {title}
        </AppText>
    );
}

const styles = StyleSheet.create({
    heading: { marginTop: SPACING.inline },
});
