import { useState, type ReactNode } from 'react';
import type { GameReport } from '../../reports/game/gameReport';
import { ChoiceChips, Columns, EmptyState, SectionCard } from '../common';
import { InsightList, LocationCard, PitchTypesCard } from '../pitching';
import { BoxScoreCard } from './BoxScoreCard';
import { InningCards } from './InningCards';
import { PitcherSummaryCard } from './PitcherSummaryCard';

interface PitchingSectionProps extends Pick<GameReport, 'pitchers' | 'boxRows'> {
    gameId: string;
    isActive: boolean;
    /** Defaults to the starter, or to the latest pitcher of an active game. */
    initialPitcherId?: string;
}

/** The report of one pitcher at a time, chosen with chips, and the staff's box score. */
export function PitchingSection({ gameId, isActive, initialPitcherId, pitchers, boxRows }: PitchingSectionProps): ReactNode {
    const [selectedId, setSelectedId] = useState(initialPitcherId);
    const selected = pitchers.find(({ pitcher }) => pitcher.id === selectedId) ?? pitchers.at(isActive ? -1 : 0);
    if (!selected) {
        const nextStep = isActive ? 'Resume the game' : 'Reopen the game from the menu above';
        return (
            <EmptyState icon="baseball" title="No pitches charted" message={`${nextStep} and chart a pitch to fill this report.`} />
        );
    }
    const options = pitchers.map(({ pitcher }) => ({ value: pitcher.id, label: pitcher.name }));
    return (
        <>
            {options.length > 1 && (
                <ChoiceChips label="Pitcher" options={options} value={selected.pitcher.id} onChange={setSelectedId} />
            )}
            <Columns
                first={
                    <>
                        <SectionCard title="Takeaways" subtitle={selected.baselineText}>
                            <InsightList insights={selected.takeaways} testID="takeaway" />
                        </SectionCard>
                        <PitcherSummaryCard gameId={gameId} report={selected} />
                        <PitchTypesCard breakdown={selected.breakdown} />
                    </>
                }
                second={
                    <>
                        <LocationCard breakdown={selected.breakdown} />
                        {selected.line.pitchCount > 0 && <InningCards gameId={gameId} report={selected} />}
                    </>
                }
            />
            {pitchers.length > 1 && <BoxScoreCard boxRows={boxRows} />}
        </>
    );
}
