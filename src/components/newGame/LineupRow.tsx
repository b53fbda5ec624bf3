import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeBats } from '../../domain/labels';
import { formatPlayerName } from '../../domain/players';
import type { HitterDetails } from '../../domain/roster';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { CardBadge } from '../cardList';
import { AppText, IconAction, Row } from '../common';

interface LineupRowProps {
    details: HitterDetails;
    index: number;
    isLast: boolean;
    onMove: (toIndex: number) => void;
    onRemove: () => void;
}

export function LineupRow({ details, index, isLast, onMove, onRemove }: LineupRowProps): ReactNode {
    const { colors } = useAppTheme();
    const name = formatPlayerName(details);
    return (
        <Row gap={0} style={[styles.row, { borderColor: colors.outlineVariant }]} testID="lineup-row">
            <CardBadge text={String(index + 1)} size={32} />
            <View style={styles.text}>
                <AppText weight="medium" testID="lineup-name">
                    {name}
                </AppText>
                <AppText variant="caption" tone="muted">
                    {describeBats(details.bats)}
                </AppText>
            </View>
            <IconAction icon="arrow-up" label={`Move ${name} up`} disabled={index === 0} onPress={() => onMove(index - 1)} />
            <IconAction icon="arrow-down" label={`Move ${name} down`} disabled={isLast} onPress={() => onMove(index + 1)} />
            <IconAction icon="close" label={`Remove ${name}`} onPress={onRemove} />
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: SPACING.tight, borderBottomWidth: 1 },
    text: { flex: 1, paddingLeft: 10 },
});
