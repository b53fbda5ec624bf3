import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZONES, type WristbandCard } from '../../domain/model';
import { listCallCodes, listCardTypes } from '../../domain/wristband';
import { formatZone } from '../../domain/zones';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Row, SectionCard } from '../common';
import { PitchTypeRow } from '../pitch';

interface CallCodesCardProps {
    card: WristbandCard;
}

/** The coach's direction of the card: from a call to its codes. */
export function CallCodesCard({ card }: CallCodesCardProps): ReactNode {
    const { colors } = useAppTheme();
    const types = listCardTypes(card);
    const [type, setType] = useState(types[0] ?? 'OTHER');
    return (
        <SectionCard title="Your call sheet" subtitle="In and away follow the hitter’s side" testID="call-codes">
            <PitchTypeRow types={types} selectedType={type} onSelect={setType} />
            <View>
                {ZONES.map((zone) => (
                    <Row
                        key={zone}
                        accessible
                        gap={SPACING.tight}
                        style={[styles.row, zone > 1 && styles.dividedRow, { borderColor: colors.outlineVariant }]}
                    >
                        <AppText variant="label" weight="regular" style={styles.zone}>
                            {upperFirst(formatZone(zone))}
                        </AppText>
                        {listCallCodes(card, { type, zone }).map((code) => (
                            <AppText
                                key={code}
                                variant="label"
                                weight="bold"
                                color={colors.onPrimaryContainer}
                                style={[styles.code, { backgroundColor: colors.primaryContainer }]}
                            >
                                {code}
                            </AppText>
                        ))}
                    </Row>
                ))}
            </View>
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: 5 },
    dividedRow: { borderTopWidth: 1 },
    zone: { flex: 1 },
    code: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: 6, overflow: 'hidden', fontVariant: ['tabular-nums'] },
});
