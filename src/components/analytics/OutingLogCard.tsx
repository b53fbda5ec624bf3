import { useRouter } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { formatPitchQuantity, formatQuantity } from '../../domain/labels';
import type { PitcherOuting } from '../../domain/statistics';
import { summarizeOuting } from '../../reports/pitcher/outingLog';
import { AppText, IconAction, ListRow, Row, SectionCard } from '../common';

interface OutingLogCardProps {
    outings: readonly PitcherOuting[];
}

interface OutingRowProps {
    outing: PitcherOuting;
}

const PAGE_SIZE = 8;

function OutingRow({ outing }: OutingRowProps): ReactNode {
    const router = useRouter();
    const { name, dateText, pitchCount, lineText, rateFigure } = summarizeOuting(outing);
    const isGame = outing.kind === 'game';
    return (
        <ListRow
            icon={isGame ? 'baseball-diamond-outline' : 'bullseye'}
            title={name}
            description={[`${dateText} · ${formatPitchQuantity(pitchCount)}`, lineText].filter(Boolean).join('\n')}
            trailing={
                <View>
                    <AppText variant="title" weight="bold" align="right">
                        {rateFigure.value}
                    </AppText>
                    <AppText variant="caption" tone="muted" align="right">
                        {[rateFigure.label, rateFigure.detail].filter(Boolean).join('\n')}
                    </AppText>
                </View>
            }
            onPress={() =>
                router.push(
                    isGame ? `/game/${outing.outingId}/report?pitcherId=${outing.pitcherId}` : `/bullpen/${outing.outingId}/summary`
                )
            }
            testID="outing-row"
        />
    );
}

/** Shows one page at a time, so its cost does not depend on the number of outings. */
export function OutingLogCard({ outings }: OutingLogCardProps): ReactNode {
    const [page, setPage] = useState({ outingCount: outings.length, startIndex: 0 });
    const startIndex = page.outingCount === outings.length ? page.startIndex : 0;
    const endIndex = Math.min(startIndex + PAGE_SIZE, outings.length);
    const showPageAt = (index: number): void => setPage({ outingCount: outings.length, startIndex: index });
    return (
        <SectionCard title="Outing log" subtitle={`${formatQuantity(outings.length, 'outing')}, newest first`}>
            <View>
                {outings.slice(startIndex, endIndex).map((outing, index) => (
                    <Fragment key={outing.outingId}>
                        {index > 0 && <Divider />}
                        <OutingRow outing={outing} />
                    </Fragment>
                ))}
            </View>
            {outings.length > PAGE_SIZE && (
                <Row>
                    <IconAction
                        icon="chevron-left"
                        label="Newer outings"
                        disabled={startIndex === 0}
                        onPress={() => showPageAt(startIndex - PAGE_SIZE)}
                    />
                    <AppText variant="small" tone="muted" align="center" aria-live="polite" style={styles.position}>
                        {startIndex + 1} to {endIndex} of {outings.length}
                    </AppText>
                    <IconAction
                        icon="chevron-right"
                        label="Older outings"
                        disabled={endIndex === outings.length}
                        onPress={() => showPageAt(endIndex)}
                    />
                </Row>
            )}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    position: { flex: 1 },
});
