import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SHORT_RESULT_LABELS, type EntryResult } from '../../domain/labels';
import { RESULT_COLORS } from '../../styles/palette';
import { AppText } from '../common';

interface ResultTagProps {
    result: EntryResult;
}

export function ResultTag({ result }: ResultTagProps): ReactNode {
    const { fill, text } = RESULT_COLORS[result];
    return (
        <AppText variant="small" weight="bold" align="center" color={text} style={[styles.tag, { backgroundColor: fill }]}>
            {SHORT_RESULT_LABELS[result]}
        </AppText>
    );
}

const styles = StyleSheet.create({
    tag: { minWidth: 60, paddingHorizontal: 6, paddingVertical: 3, borderRadius: 6, overflow: 'hidden' },
});
