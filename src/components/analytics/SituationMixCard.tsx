import { useState, type ReactNode } from 'react';
import type { PitcherReport } from '../../reports/pitcher/pitcherReport';
import { AppText, SectionCard, SegmentedChoice, type ChoiceOption } from '../common';
import { MixBar } from '../pitching';

type MixView = 'mixesByCount' | 'mixesByPreviousPitch';

interface SituationMixCardProps {
    report: Pick<PitcherReport, MixView>;
}

const VIEW_OPTIONS: readonly ChoiceOption<MixView>[] = [
    { value: 'mixesByCount', label: 'Mix by count' },
    { value: 'mixesByPreviousPitch', label: 'After each pitch' },
];

export function SituationMixCard({ report }: SituationMixCardProps): ReactNode {
    const [view, setView] = useState<MixView>('mixesByCount');
    const mixes = report[view];
    return (
        <SectionCard title="What he throws when" testID="situation-mix-card">
            <SegmentedChoice label="Situation" options={VIEW_OPTIONS} value={view} onChange={setView} />
            {mixes.map((mix) => (
                <MixBar key={mix.label} mix={mix} />
            ))}
            {mixes.length === 0 && <AppText tone="muted">This fills in once he throws two named pitches to one hitter.</AppText>}
        </SectionCard>
    );
}
