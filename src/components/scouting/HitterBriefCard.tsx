import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { HitterBrief } from '../../domain/scouting';
import { SPACING } from '../../styles/metrics';
import { AppIcon, AppText, Row, SectionCard, type IconName } from '../common';

interface HitterBriefCardProps {
    brief: HitterBrief;
}

function renderLine(icon: IconName, text: string | null): ReactNode {
    if (text === null) return null;
    return (
        <Row style={styles.line}>
            <AppIcon name={icon} size={18} tone="primary" />
            <AppText variant="small" weight="medium" numberOfLines={2} style={styles.text}>
                {text}
            </AppText>
        </Row>
    );
}

/** The top tendency and the start of the latest note. Renders nothing without either. */
export function HitterBriefCard({ brief: { tendencyText, noteText } }: HitterBriefCardProps): ReactNode {
    if (tendencyText === null && noteText === null) return null;
    return (
        <SectionCard style={styles.card} testID="hitter-brief">
            {renderLine('target', tendencyText)}
            {renderLine('note-text-outline', noteText)}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACING.list, gap: 6 },
    line: { alignItems: 'flex-start' },
    text: { flex: 1 },
});
