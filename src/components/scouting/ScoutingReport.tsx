import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBattingSide } from '../../domain/labels';
import type { Hitter, Side } from '../../domain/model';
import { groupAppearancesBySide } from '../../domain/scouting';
import { createDraftFromAppearance, type SequenceDraft } from '../../domain/sequences';
import type { HitterAppearance } from '../../domain/statistics';
import { SPACING } from '../../styles/metrics';
import { CardList } from '../cardList';
import { SectionCard, SegmentedChoice } from '../common';
import { AppearanceSummary } from '../pitch';
import { SequenceFormSheet } from '../sequences/SequenceFormSheet';
import { ScoutingOverview } from './ScoutingOverview';

interface ScoutingReportProps {
    hitter: Hitter;
    /** Oldest first; not empty. */
    appearances: readonly HitterAppearance[];
}

/** The overview above a virtualised list of appearances. A hitter who batted from both sides can be read one side at a time. */
export function ScoutingReport({ hitter, appearances }: ScoutingReportProps): ReactNode {
    const [selectedSide, setSelectedSide] = useState<Side | null>(null);
    const [draft, setDraft] = useState<SequenceDraft | null>(null);
    const sideGroups = useMemo(() => groupAppearancesBySide(appearances), [appearances]);
    const visibleAppearances = sideGroups.find(({ side }) => side === selectedSide)?.appearances ?? appearances;
    const groups = useMemo(
        () => [
            {
                title: 'Appearances',
                items: visibleAppearances.map((charted) => ({ id: charted.appearance.id, charted })).reverse(),
            },
        ],
        [visibleAppearances]
    );
    const sideOptions = [
        { value: null, label: 'Both sides' },
        ...sideGroups.map(({ side }) => ({ value: side, label: formatBattingSide(side) })),
    ];
    return (
        <>
            <CardList
                groups={groups}
                hasFab
                describeGroup={({ items }) => `${items.length}, latest first`}
                header={
                    <View style={styles.header}>
                        {sideGroups.length > 1 && (
                            <SegmentedChoice
                                label="Batting side"
                                options={sideOptions}
                                value={selectedSide}
                                onChange={setSelectedSide}
                            />
                        )}
                        <ScoutingOverview hitter={hitter} appearances={visibleAppearances} />
                    </View>
                }
                renderCard={({ charted }) => (
                    <SectionCard style={styles.appearanceCard}>
                        <AppearanceSummary charted={charted} onKeepSequence={() => setDraft(createDraftFromAppearance(charted))} />
                    </SectionCard>
                )}
            />
            {draft && <SequenceFormSheet initialValues={draft} onClose={() => setDraft(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.list },
    appearanceCard: { flexGrow: 1 },
});
