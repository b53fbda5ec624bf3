import { Fragment, useState, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { createDraftFromAppearance, type SequenceDraft } from '../../domain/sequences';
import type { MatchupHistory } from '../../reports/matchup';
import { AppText, ExpandableList, FigureGrid, SectionCard } from '../common';
import { AppearanceSummary } from '../pitch';
import { SequenceFormSheet } from '../sequences/SequenceFormSheet';

interface MatchupHistoryCardProps {
    history: MatchupHistory;
}

export function MatchupHistoryCard({ history: { appearances, figures } }: MatchupHistoryCardProps): ReactNode {
    const [draft, setDraft] = useState<SequenceDraft | null>(null);
    return (
        <SectionCard title="History together" testID="matchup-history">
            {appearances.length > 0 ? (
                <FigureGrid figures={figures} columnCount={4} />
            ) : (
                <AppText tone="muted">{'They haven’t met yet. The plan uses what each has done against others.'}</AppText>
            )}
            <ExpandableList
                items={appearances}
                initialCount={2}
                moreLabel="Older at-bats"
                renderItem={(charted) => (
                    <Fragment key={charted.appearance.id}>
                        <Divider />
                        <AppearanceSummary charted={charted} onKeepSequence={() => setDraft(createDraftFromAppearance(charted))} />
                    </Fragment>
                )}
            />
            {draft && <SequenceFormSheet initialValues={draft} onClose={() => setDraft(null)} />}
        </SectionCard>
    );
}
